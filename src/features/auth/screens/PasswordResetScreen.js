import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { FormPage } from '../../../components/common/FormPage';
import { EmailField } from '../components/EmailField';
import { SubmitButton } from '../components/SubmitButton';
import { useCredentialsForm } from '../hooks/useCredentialsForm';
import { useSession } from '../hooks/useSession';

export function PasswordResetScreen({ navigation, route }) {
  const { t, i18n } = useTranslation('auth');
  const { status, requestPasswordReset } = useSession();

  const form = useCredentialsForm({ email: route.params.email }, async (values) => {
    const email = values.email.trim();
    await requestPasswordReset({ email, language: i18n.resolvedLanguage });
    navigation.navigate('ResetCode', { email });
  });

  return (
    <FormPage
      title={t('reset.title')}
      onBack={navigation.goBack}
      footer={<SubmitButton form={form} label={t('reset.sendCode')} />}
    >
      <AppText color="textMuted">{t('reset.intro')}</AppText>
      <EmailField form={form} readOnly={status === 'signedIn'} onSubmitEditing={form.submitForm} />
    </FormPage>
  );
}
