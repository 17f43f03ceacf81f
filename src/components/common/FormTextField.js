import { TextField } from './TextField';

/**
 * A TextField bound to the field `name` of the Formik object `form`. Its error shows after a submit, or once the user
 * has typed in the field and left it (at once with `isValidatedWhileTyping`).
 */
export function FormTextField({ form, name, isValidatedWhileTyping = false, ...fieldProps }) {
  const { value, error, touched } = form.getFieldMeta(name);
  const isErrorVisible = form.submitCount > 0 || (value !== '' && (touched || isValidatedWhileTyping));
  return (
    <TextField
      value={value}
      error={isErrorVisible ? error : undefined}
      onChangeText={(text) => form.setFieldValue(name, text)}
      onBlur={() => form.setFieldTouched(name, true, false)}
      {...fieldProps}
    />
  );
}
