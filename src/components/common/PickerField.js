import { Keyboard, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { AppText } from './AppText';
import { Field, fieldBoxStyles } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A field that shows `text` and opens a picker when pressed. */
export function PickerField({ text, icon, onPress, ...fieldProps }) {
  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={openPicker}
        style={[fieldBoxStyles.box, styles.box, Boolean(fieldProps.error) && fieldBoxStyles.invalid]}
      >
        <AppText style={styles.text}>{text}</AppText>
        {icon && <Icon name={icon} color="textMuted" />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: SPACE.md, gap: SPACE.xs },
  text: { flex: 1 },
});
