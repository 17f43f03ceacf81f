import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { useActiveZones } from '../../zones/hooks/useZones';

/** Says why the Log lists nothing, and offers the next step. */
export function EmptyLog({ isFiltered, onClearFilters }) {
  const { t } = useTranslation('log');
  const navigation = useNavigation();
  const zonesQuery = useActiveZones();

  if (isFiltered) {
    return (
      <EmptyState
        icon="magnify"
        title={t('empty.noMatchesTitle')}
        message={t('empty.noMatchesMessage')}
        action={{ variant: 'outline', label: t('filters.clear'), onPress: onClearFilters }}
      />
    );
  }
  if (!zonesQuery.data) {
    return <QueryFallback queries={[zonesQuery]} />;
  }
  if (zonesQuery.data.length === 0) {
    return (
      <EmptyState
        icon="vector-polygon"
        title={t('empty.title')}
        message={t('empty.noZonesMessage')}
        action={{ label: t('empty.newZone'), onPress: () => navigation.navigate('ZoneEditor', {}) }}
      />
    );
  }
  return (
    <EmptyState
      icon="water-plus"
      tone="water"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('record'), onPress: () => navigation.navigate('EventEditor', {}) }}
    />
  );
}
