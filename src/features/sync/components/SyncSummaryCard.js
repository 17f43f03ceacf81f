import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/common/Icon';
import { Surface } from '../../../components/common/Surface';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { useSyncSummary } from '../hooks/useSyncSummary';
import { CardHeader } from './CardHeader';

export function SyncSummaryCard() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const summary = useSyncSummary(useSyncStatus());

  return (
    <Surface
      aria-label={[t('title'), summary.title, ...summary.details].join('. ')}
      onPress={() => navigation.navigate('SyncStatus')}
    >
      <CardHeader {...summary} trailing={<Icon name="chevron-right" color="textMuted" />} />
    </Surface>
  );
}
