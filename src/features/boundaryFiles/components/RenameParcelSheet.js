import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/common/ActionButton';
import { FormTextField } from '../../../components/common/FormTextField';
import { Sheet } from '../../../components/common/Sheet';
import { getNameKey, normalizeName } from '../../../domain/names';
import { collectErrors } from '../../../domain/validation/collectErrors';
import { validateRequiredName } from '../../../domain/validation/text';
import { translateErrors } from '../../../i18n/translateErrors';

function validateName(name, takenNameKeys) {
  return validateRequiredName(name) ?? (takenNameKeys.has(getNameKey(name)) ? { code: 'nameTaken' } : null);
}

export function RenameParcelSheet({ initialName, takenNameKeys, onSubmit, onClose }) {
  const { t } = useTranslation('boundaryFiles');
  const form = useFormik({
    initialValues: { name: initialName },
    validate: ({ name }) => translateErrors(collectErrors({ name: validateName(name, takenNameKeys) }), t),
    onSubmit({ name }) {
      onSubmit(normalizeName(name));
      onClose();
    },
  });

  return (
    <Sheet isVisible title={t('rename.title')} onClose={onClose}>
      <FormTextField
        form={form}
        name="name"
        label={t('rename.label')}
        isValidatedWhileTyping
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <ActionButton label={t('actions.done')} onPress={form.submitForm} />
    </Sheet>
  );
}
