import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { SPACE } from '../../../constants/metrics';

export function ForgotPasswordLink({ email }) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  return (
    <ActionButton
      variant="link"
      label={t('signIn.forgotPassword')}
      onPress={() => navigation.navigate('PasswordReset', { email })}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-end', marginVertical: -SPACE.md },
});
