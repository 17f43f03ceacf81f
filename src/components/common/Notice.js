import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/metrics';
import { PALETTE } from '../../constants/palette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICONS_BY_TONE = {
  green: 'check-circle-outline',
  water: 'information-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** A tinted message, with an optional `action`: `{ label, onPress }`. */
export function Notice({ tone = 'warning', icon = ICONS_BY_TONE[tone], message, action, style }) {
  return (
    <View style={[styles.notice, { backgroundColor: PALETTE[`${tone}Tint`] }, style]}>
      <Icon name={icon} color={tone} size={20} />
      <AppText role="alert" aria-live="polite" variant="detailStrong" color={tone} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="label" color={tone} align="center" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, paddingVertical: SPACE.md },
  action: { maxWidth: '40%', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
