import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { useFarm } from '../../../hooks/useFarm';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatTimeZone } from '../../farm/farmOptions';
import { SettingsSection } from './SettingsSection';

export function FarmSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { name, currency, timeZone, defaultCostPerM3 } = useFarm();
  const { formatMoneyRate } = useFormatters();
  const defaultCost =
    defaultCostPerM3 === null ? t('notSet') : t('costPerM3', { amount: formatMoneyRate(defaultCostPerM3) });
  const openFarmEditor = () => navigation.navigate('FarmEditor');

  return (
    <SettingsSection title={t('sections.farm')}>
      <ListRow
        hasDivider
        icon="barn"
        label={t('farmDetails')}
        description={[name, currency, formatTimeZone(timeZone)].join(' · ')}
        onPress={openFarmEditor}
      />
      <ListRow hasDivider icon="cash" label={t('defaultCost')} value={defaultCost} onPress={openFarmEditor} />
      <ListRow icon="waves" label={t('waterSources')} onPress={() => navigation.navigate('WaterSources')} />
    </SettingsSection>
  );
}
