import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { normalizeName } from '../../domain/names';
import { collectErrors } from '../../domain/validation/collectErrors';
import { validateUniqueName } from '../../domain/validation/text';
import { translateErrors } from '../../i18n/translateErrors';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { FormTextField } from './FormTextField';
import { Sheet } from './Sheet';

/** Asks for a name whose key is not in the set `takenNameKeys`. `namespace` holds the string "errors.nameTaken". */
export function RenameSheet({
  namespace,
  title,
  message,
  label,
  confirmLabel,
  initialName,
  takenNameKeys,
  onSubmit,
  onClose,
}) {
  const { t } = useTranslation(namespace);
  const form = useFormik({
    initialValues: { name: initialName },
    validate: ({ name }) => translateErrors(collectErrors({ name: validateUniqueName(name, takenNameKeys) }), t),
    onSubmit({ name }) {
      onClose();
      onSubmit(normalizeName(name));
    },
  });

  return (
    <Sheet isVisible title={title} onClose={onClose}>
      {Boolean(message) && <AppText color="textMuted">{message}</AppText>}
      <FormTextField
        form={form}
        name="name"
        label={label}
        isValidatedWhileTyping
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <ActionButton label={confirmLabel} onPress={form.submitForm} />
    </Sheet>
  );
}
