import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { useSession } from '../../auth/hooks/useSession';
import { useSignOutPrompt } from '../../auth/hooks/useSignOutPrompt';
import { SettingsSection } from './SettingsSection';

export function AccountSection() {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { user } = useSession();
  const promptSignOut = useSignOutPrompt();

  return (
    <SettingsSection title={t('settings:sections.account')} detail={user.email}>
      <ListRow
        hasDivider
        icon="lock-outline"
        label={t('changePassword.title')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <ListRow hasDivider icon="logout" label={t('signOut.action')} onPress={promptSignOut} />
      <ListRow
        isDestructive
        icon="trash-can-outline"
        label={t('deleteAccount.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </SettingsSection>
  );
}
