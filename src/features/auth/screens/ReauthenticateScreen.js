import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { FormPage } from '../../../components/common/FormPage';
import { useCloseEditor } from '../../../hooks/useCloseEditor';
import { useToast } from '../../../hooks/useToast';
import { ForgotPasswordLink } from '../components/ForgotPasswordLink';
import { PasswordField } from '../components/PasswordField';
import { SubmitButton } from '../components/SubmitButton';
import { useCredentialsForm } from '../hooks/useCredentialsForm';
import { useSession } from '../hooks/useSession';

export function ReauthenticateScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { user, signIn } = useSession();
  const { showSuccess } = useToast();
  const closeEditor = useCloseEditor(false);

  const form = useCredentialsForm({ password: '' }, async ({ password }) => {
    await signIn({ email: user.email, password });
    showSuccess(t('reauthenticate.done'));
    closeEditor();
  });

  return (
    <FormPage
      title={t('reauthenticate.title')}
      onClose={navigation.goBack}
      footer={<SubmitButton form={form} label={t('signIn.action')} />}
    >
      <AppText color="textMuted">{t('reauthenticate.intro', { email: user.email })}</AppText>
      <PasswordField form={form} onSubmitEditing={form.submitForm} />
      <ForgotPasswordLink email={user.email} />
    </FormPage>
  );
}
