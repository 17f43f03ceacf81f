import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/common/ActionButton';
import { FormTextField } from '../../../components/common/FormTextField';
import { ListRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import { normalizeName } from '../../../domain/names';
import { collectErrors } from '../../../domain/validation/collectErrors';
import { validateOptionalName } from '../../../domain/validation/text';
import { usePreference } from '../../../hooks/usePreference';
import { useToast } from '../../../hooks/useToast';
import { translateErrors } from '../../../i18n/translateErrors';

export function DeviceUserRow() {
  const { t } = useTranslation('settings');
  const { showSuccess } = useToast();
  const { value, save } = usePreference('deviceUserName');
  const [isOpen, setIsOpen] = useState(false);

  const form = useFormik({
    initialValues: { name: value ?? '' },
    enableReinitialize: true,
    validate: ({ name }) => translateErrors(collectErrors({ name: validateOptionalName(name) }), t),
    async onSubmit({ name }) {
      setIsOpen(false);
      save(normalizeName(name) || null, { onSuccess: () => showSuccess(t('deviceUser.saved')) });
    },
  });

  return (
    <>
      <ListRow
        hasDivider
        icon="account-outline"
        label={t('deviceUser.title')}
        value={value ?? t('notSet')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={t('deviceUser.title')} onClose={() => setIsOpen(false)}>
        <FormTextField
          form={form}
          name="name"
          label={t('deviceUser.name')}
          hint={t('deviceUser.hint')}
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={form.submitForm}
        />
        <ActionButton label={t('actions.save')} onPress={form.submitForm} />
      </Sheet>
    </>
  );
}
