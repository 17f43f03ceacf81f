import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { FormPage } from '../../../components/common/FormPage';
import { useCloseEditor } from '../../../hooks/useCloseEditor';
import { useToast } from '../../../hooks/useToast';
import { PasswordField } from '../components/PasswordField';
import { SubmitButton } from '../components/SubmitButton';
import { useCredentialsForm } from '../hooks/useCredentialsForm';
import { useSession } from '../hooks/useSession';

export function PasswordChangeScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { changePassword } = useSession();
  const { showSuccess } = useToast();
  const form = useCredentialsForm({ currentPassword: '', newPassword: '' }, submitPasswords);
  const closeEditor = useCloseEditor(form.dirty);

  async function submitPasswords(passwords) {
    await changePassword(passwords);
    showSuccess(t('changePassword.done'));
    closeEditor();
  }

  return (
    <FormPage
      title={t('changePassword.title')}
      onClose={navigation.goBack}
      footer={<SubmitButton form={form} label={t('changePassword.title')} />}
    >
      <AppText color="textMuted">{t('changePassword.intro')}</AppText>
      <PasswordField form={form} name="currentPassword" />
      <PasswordField isNew form={form} name="newPassword" onSubmitEditing={form.submitForm} />
    </FormPage>
  );
}
