import { StyleSheet, Text } from 'react-native';
import { PALETTE } from '../../constants/palette';
import { TEXT_STYLES } from '../../constants/textStyles';

/** `variant` is a key of TEXT_STYLES and `color` a key of PALETTE. `isNumeric` selects tabular figures. */
export function AppText({ variant = 'body', color = 'text', align, isNumeric = false, style, ...textProps }) {
  return (
    <Text
      style={[TEXT_STYLES[variant], { color: PALETTE[color], textAlign: align }, isNumeric && styles.numeric, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
});
