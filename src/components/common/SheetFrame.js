import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/metrics';
import { PALETTE } from '../../constants/palette';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** A titled panel over a scrim: at the bottom of a phone's screen, in the middle of a tablet's. */
export function SheetFrame({ title, onClose, children }) {
  const { t } = useTranslation();
  const { isTablet, insets, safeBottom } = useLayout();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, isTablet && styles.centered, { paddingTop: insets.top + SPACE.xxl }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View style={[styles.panel, isTablet ? styles.floatingPanel : { paddingBottom: safeBottom }]}>
        <View style={styles.header}>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
        </View>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: PALETTE.scrim },
  centered: { justifyContent: 'center' },
  panel: {
    width: '100%',
    maxWidth: SIZE.maxSheetWidth,
    flexShrink: 1,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    paddingTop: SPACE.md,
    borderTopLeftRadius: RADIUS.canvas,
    borderTopRightRadius: RADIUS.canvas,
    backgroundColor: PALETTE.card,
  },
  floatingPanel: { marginBottom: SPACE.xxl, paddingBottom: SPACE.xl, borderRadius: RADIUS.canvas },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.md },
  title: { flex: 1 },
});
