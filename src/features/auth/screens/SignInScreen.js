import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../components/EmailField';
import { ForgotPasswordLink } from '../components/ForgotPasswordLink';
import { PasswordField } from '../components/PasswordField';
import { SubmitButton } from '../components/SubmitButton';
import { WelcomePage } from '../components/WelcomePage';
import { useCredentialsForm } from '../hooks/useCredentialsForm';
import { useSession } from '../hooks/useSession';

export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const { signIn } = useSession();
  const form = useCredentialsForm({ email: '', password: '' }, signIn);
  const passwordRef = useRef(null);
  const { setFieldValue } = form;

  // Sign up returns to this screen with the address that was typed there.
  useEffect(() => {
    if (route.params) {
      setFieldValue('email', route.params.email);
    }
  }, [route.params, setFieldValue]);

  return (
    <WelcomePage
      subtitle={t('tagline')}
      prompt={t('signIn.signUpPrompt')}
      link={{ label: t('signUp.link'), onPress: () => navigation.navigate('SignUp', { email: form.values.email }) }}
    >
      <EmailField form={form} enterKeyHint="next" onSubmitEditing={() => passwordRef.current.focus()} />
      <PasswordField ref={passwordRef} form={form} enterKeyHint="go" onSubmitEditing={form.submitForm} />
      <ForgotPasswordLink email={form.values.email} />
      <SubmitButton form={form} label={t('signIn.action')} />
    </WelcomePage>
  );
}
