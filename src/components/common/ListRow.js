import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/metrics';
import { PALETTE } from '../../constants/palette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CHEVRON = <Icon name="chevron-right" color="textMuted" />;

/** A pressable row: an `icon` or a `leading` element, a label over its description, a value, and a `trailing` element. */
export function ListRow({
  icon,
  leading,
  label,
  description,
  value,
  trailing = CHEVRON,
  isDestructive = false,
  hasDivider = false,
  style,
  ...touchableProps
}) {
  const name = description ? `${label}, ${description}` : label;
  return (
    <Touchable
      aria-label={value ? `${name}: ${value}` : name}
      style={[styles.row, hasDivider && styles.divider, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'textMuted'} />}
      {leading}
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText color={isDestructive ? 'error' : 'text'}>{label}</AppText>
          {Boolean(description) && (
            <AppText variant="detail" color="textMuted">
              {description}
            </AppText>
          )}
        </View>
        {Boolean(value) && (
          <AppText variant="detail" color="textMuted" numberOfLines={1} style={styles.text}>
            {value}
          </AppText>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: PALETTE.divider },
  // A value that does not fit beside the label wraps under it.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  text: { maxWidth: '100%' },
});
