import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/metrics';
import { PALETTE } from '../../constants/palette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const LINK_FRAME = { minHeight: SIZE.touchTarget, paddingHorizontal: SPACE.xs };

const VARIANTS = {
  primary: { color: 'textInverse', frame: { backgroundColor: PALETTE.green } },
  water: { color: 'textInverse', frame: { backgroundColor: PALETTE.water } },
  danger: { color: 'textInverse', frame: { backgroundColor: PALETTE.error } },
  neutral: { color: 'text', frame: { backgroundColor: PALETTE.canvas } },
  outline: { color: 'green', frame: { backgroundColor: PALETTE.card, borderWidth: 1.5, borderColor: PALETTE.green } },
  link: { color: 'green', frame: LINK_FRAME, isLink: true },
  dangerLink: { color: 'error', frame: LINK_FRAME, isLink: true },
};

export function ActionButton({
  label,
  icon,
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
  style,
  ...touchableProps
}) {
  const { frame, isLink, color: enabledColor } = VARIANTS[variant];
  const color = isDisabled ? 'textMuted' : enabledColor;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[styles.button, frame, isDisabled && !isLink && styles.disabled, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={PALETTE[color]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={color} size={20} />}
      <AppText variant={isLink ? 'label' : 'bodyStrong'} color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  disabled: { backgroundColor: PALETTE.disabled, borderColor: PALETTE.disabled },
  label: { flexShrink: 1 },
});
