import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/metrics';
import { PALETTE } from '../../constants/palette';
import { useLayout } from '../../hooks/useLayout';
import { PageHeader } from './PageHeader';

/**
 * The green header and the rounded canvas under it. `background` is a key of PALETTE. The header takes `title`,
 * `icon`, `onBack` or `onClose`, and `action`: `{ icon, label, onPress }`.
 */
export function Page({ background = 'canvas', children, ...headerProps }) {
  const { insets } = useLayout();
  const backgroundColor = PALETTE[background];
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { backgroundColor }]}>
      <View style={[styles.frame, { paddingLeft: insets.left, paddingRight: insets.right }]}>
        <PageHeader {...headerProps} />
        <View style={[styles.canvas, { backgroundColor }]}>{children}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  frame: { flex: 1, backgroundColor: PALETTE.green },
  canvas: { flex: 1, overflow: 'hidden', borderTopLeftRadius: RADIUS.canvas, borderTopRightRadius: RADIUS.canvas },
});
