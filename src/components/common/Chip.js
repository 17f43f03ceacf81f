import { StyleSheet, View } from 'react-native';
import { ELEVATION, RADIUS, SPACE } from '../../constants/metrics';
import { PALETTE } from '../../constants/palette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A pill. Give `role="radio"` to one of a set, and `isRaised` to one that stands on the grey canvas or the map. */
export function Chip({
  label,
  icon,
  trailingIcon,
  role = 'button',
  isSelected = false,
  isRaised = false,
  style,
  ...touchableProps
}) {
  const color = isSelected ? 'textInverse' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, isRaised && styles.raised, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} color={isSelected ? color : 'green'} />}
      <AppText variant={isSelected ? 'label' : 'detailStrong'} color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

export function ChipRow({ style, ...viewProps }) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: PALETTE.canvas,
  },
  raised: { backgroundColor: PALETTE.card, ...ELEVATION.card },
  selected: { backgroundColor: PALETTE.green },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
