import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../components/EmailField';
import { PasswordField } from '../components/PasswordField';
import { SubmitButton } from '../components/SubmitButton';
import { WelcomePage } from '../components/WelcomePage';
import { useCredentialsForm } from '../hooks/useCredentialsForm';
import { useSession } from '../hooks/useSession';

export function SignUpScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const { signUp } = useSession();
  const form = useCredentialsForm({ email: route.params.email, password: '' }, signUp);
  const passwordRef = useRef(null);

  return (
    <WelcomePage
      subtitle={t('signUp.intro')}
      prompt={t('signUp.signInPrompt')}
      link={{ label: t('signIn.action'), onPress: () => navigation.popTo('SignIn', { email: form.values.email }) }}
    >
      <EmailField form={form} enterKeyHint="next" onSubmitEditing={() => passwordRef.current.focus()} />
      <PasswordField isNew ref={passwordRef} form={form} enterKeyHint="go" onSubmitEditing={form.submitForm} />
      <SubmitButton form={form} label={t('signUp.action')} />
    </WelcomePage>
  );
}
