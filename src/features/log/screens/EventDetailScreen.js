import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';
import { Page } from '../../../components/common/Page';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { EventDetail } from '../components/EventDetail';
import { useLogEvent } from '../hooks/useLogEvent';

export function EventDetailScreen({ navigation, route }) {
  const { t } = useTranslation('log');
  const query = useLogEvent(route.params.eventId);

  return (
    <Page title={t('detail.title')} onBack={navigation.goBack}>
      {query.data === undefined && <QueryFallback queries={[query]} />}
      {query.data === null && <EmptyState icon="water-off" title={t('detail.missingTitle')} />}
      {query.data && <EventDetail event={query.data} onDeleted={() => navigation.goBack()} />}
    </Page>
  );
}
