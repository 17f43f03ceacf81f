import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE } from '../../constants/metrics';

/** The left column of the tablet layout. It does not reach the screen's right edge, so it has no right inset. */
export function SidePanel({ children }) {
  const insets = useSafeAreaInsets();
  const panelInsets = useMemo(() => ({ ...insets, right: 0 }), [insets]);
  return (
    <View style={styles.panel}>
      <SafeAreaInsetsContext value={panelInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { width: SIZE.sidePanel },
});
