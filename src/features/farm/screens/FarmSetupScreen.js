import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/common/ActionButton';
import { AppText } from '../../../components/common/AppText';
import { FormPage } from '../../../components/common/FormPage';
import { useSignOutPrompt } from '../../auth/hooks/useSignOutPrompt';
import { FarmFields } from '../components/FarmFields';
import { useFarmForm } from '../hooks/useFarmForm';
import { useSaveFarm } from '../hooks/useSaveFarm';

export function FarmSetupScreen() {
  const { t } = useTranslation('farm');
  const promptSignOut = useSignOutPrompt();
  const saveFarm = useSaveFarm();
  const form = useFarmForm(null, (farmFields) => saveFarm.mutate(farmFields));

  return (
    <FormPage
      title={t('setup.title')}
      action={{ icon: 'logout', label: t('auth:signOut.action'), onPress: promptSignOut }}
      footer={<ActionButton label={t('setup.action')} isBusy={saveFarm.isPending} onPress={form.submitForm} />}
    >
      <AppText color="textMuted">{t('setup.intro')}</AppText>
      <FarmFields form={form} />
    </FormPage>
  );
}
