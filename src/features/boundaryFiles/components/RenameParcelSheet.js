import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/common/ActionButton';
import { FormTextField } from '../../../components/common/FormTextField';
import { Sheet } from '../../../components/common/Sheet';
import { normalizeName } from '../../../domain/names';
import { collectErrors } from '../../../domain/validation/collectErrors';
import { validateUniqueName } from '../../../domain/validation/text';
import { translateErrors } from '../../../i18n/translateErrors';

export function RenameParcelSheet({ initialName, takenNameKeys, onSubmit, onClose }) {
  const { t } = useTranslation('boundaryFiles');
  const form = useFormik({
    initialValues: { name: initialName },
    validate: ({ name }) => translateErrors(collectErrors({ name: validateUniqueName(name, takenNameKeys) }), t),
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
