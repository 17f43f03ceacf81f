import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';

/** Says why the Log lists nothing, and offers the next step. */
export function EmptyLog({ isFiltered, onClearFilters }) {
  const { t } = useTranslation('log');
  const navigation = useNavigation();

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
