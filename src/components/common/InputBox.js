import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/metrics';
import { PALETTE } from '../../constants/palette';
import { TEXT_STYLES } from '../../constants/textStyles';
import { AppText } from './AppText';
import { fieldBoxStyles } from './Field';

/** A filled text input. `unit` is text after the value; `leading` and `trailing` are elements. */
export function InputBox({ unit, leading, trailing, isInvalid = false, style, onFocus, onBlur, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[fieldBoxStyles.box, style, isFocused && fieldBoxStyles.focused, isInvalid && fieldBoxStyles.invalid]}>
      {leading}
      <TextInput
        placeholderTextColor={PALETTE.textMuted}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {Boolean(unit) && (
        <AppText variant="detail" color="textMuted" style={styles.unit}>
          {unit}
        </AppText>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACE.md,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: PALETTE.text,
  },
  multiline: { minHeight: 80, paddingVertical: SPACE.md, textAlignVertical: 'top' },
  unit: { paddingRight: SPACE.md },
});
