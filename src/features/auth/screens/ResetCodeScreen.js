import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/common/ActionButton';
import { FormPage } from '../../../components/common/FormPage';
import { FormTextField } from '../../../components/common/FormTextField';
import { Notice } from '../../../components/common/Notice';
import { normalizeResetCode } from '../../../domain/validation/credentials';
import { useToast } from '../../../hooks/useToast';
import { PasswordField } from '../components/PasswordField';
import { SubmitButton } from '../components/SubmitButton';
import { useCredentialsForm } from '../hooks/useCredentialsForm';
import { useSession } from '../hooks/useSession';

export function ResetCodeScreen({ navigation, route }) {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const { status, confirmPasswordReset } = useSession();
  const { showSuccess } = useToast();

  const form = useCredentialsForm({ code: '', newPassword: '' }, async ({ code, newPassword }) => {
    const wasSignedIn = status === 'signedIn';
    await confirmPasswordReset({ email, code: normalizeResetCode(code), newPassword });
    showSuccess(t('changePassword.done'));
    if (wasSignedIn) {
      navigation.popToTop();
    }
  });

  return (
    <FormPage
      title={t('reset.title')}
      onBack={navigation.goBack}
      footer={<SubmitButton form={form} label={t('reset.action')} />}
    >
      <Notice tone="water" icon="email-outline" message={t('reset.codeSent', { email })} />
      <FormTextField
        form={form}
        name="code"
        label={t('fields.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField isNew form={form} name="newPassword" onSubmitEditing={form.submitForm} />
      <ActionButton variant="link" label={t('reset.startAgain')} onPress={() => navigation.goBack()} />
    </FormPage>
  );
}
