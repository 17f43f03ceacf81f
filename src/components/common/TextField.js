import { Field } from './Field';
import { InputBox } from './InputBox';

export function TextField({ label, isLabelHidden = false, isOptional, hint, error, style, ...inputProps }) {
  return (
    <Field label={isLabelHidden ? null : label} isOptional={isOptional} hint={hint} error={error} style={style}>
      <InputBox aria-label={label} isInvalid={Boolean(error)} {...inputProps} />
    </Field>
  );
}
