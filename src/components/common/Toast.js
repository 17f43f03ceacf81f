import { StyleSheet, View } from 'react-native';
import { ELEVATION, RADIUS, SIZE, SPACE } from '../../constants/metrics';
import { PALETTE } from '../../constants/palette';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Only the action takes touches; the rest of the toast lets them through to the screen under it. */
export function Toast({ message, isError, action, onDismiss }) {
  const { safeBottom } = useLayout();

  function runAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <View style={[styles.container, { bottom: safeBottom + SIZE.tabBar + SPACE.md }]}>
      <View style={[styles.toast, isError && styles.error]}>
        <View style={styles.body}>
          <Icon name={isError ? 'alert-circle-outline' : 'check-circle'} color="textInverse" />
          <AppText role="status" variant="detailStrong" color="textInverse" style={styles.message}>
            {message}
          </AppText>
        </View>
        {action && (
          <Touchable aria-label={action.label} onPress={runAction} style={styles.action}>
            <AppText variant="bodyStrong" color="editedBoundary">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: SIZE.maxSheetWidth,
    flexDirection: 'row',
    borderRadius: RADIUS.card,
    backgroundColor: PALETTE.inverse,
    pointerEvents: 'box-none',
    ...ELEVATION.floating,
  },
  error: { backgroundColor: PALETTE.error },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.lg },
});
