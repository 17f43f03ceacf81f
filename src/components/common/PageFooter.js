import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/metrics';
import { PALETTE } from '../../constants/palette';
import { useLayout } from '../../hooks/useLayout';

/** Holds a page's primary action under its scrolling content, above the keyboard and the home bar. */
export function PageFooter({ children }) {
  const { bottomInset } = useLayout();
  return (
    <View style={[styles.footer, { paddingBottom: bottomInset }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignItems: 'center',
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: PALETTE.divider,
    backgroundColor: PALETTE.card,
  },
  content: { width: '100%', maxWidth: SIZE.maxFormWidth, paddingHorizontal: SPACE.lg, gap: SPACE.md },
});
