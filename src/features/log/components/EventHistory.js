import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../../../components/common/LoadingState';
import { Notice } from '../../../components/common/Notice';
import { NetworkError } from '../../../services/api/errors';
import { useSession } from '../../auth/hooks/useSession';
import { useSyncEngineState } from '../../sync/hooks/useSyncEngineState';
import { useEventRevisions } from '../hooks/useEventRevisions';
import { useEventSyncState } from '../hooks/useEventSyncState';
import { HistoryList } from './HistoryList';

/** The event's history from the server, or the reason why it cannot be shown. */
export function EventHistory({ event }) {
  const { t } = useTranslation('log');
  const navigation = useNavigation();
  const { isExpired } = useSession();
  const { isOnline } = useSyncEngineState();
  const syncState = useEventSyncState(event.id);
  const { data: revisions, error, refetch } = useEventRevisions(event.id, { isEnabled: isOnline && !isExpired });

  if (!isOnline) {
    return <Notice icon="cloud-off-outline" message={t('history.offline')} />;
  }
  if (isExpired) {
    const action = { label: t('history.signIn'), onPress: () => navigation.navigate('Reauthenticate') };
    return <Notice message={t('history.expired')} action={action} />;
  }
  if (error) {
    const message = t(error instanceof NetworkError ? 'history.offline' : 'history.failed');
    return <Notice message={message} action={{ label: t('actions.retry'), onPress: () => refetch() }} />;
  }
  if (!revisions) {
    return <LoadingState />;
  }
  if (revisions.length === 0) {
    return <Notice tone="water" message={t('history.empty')} />;
  }
  return (
    <>
      {Boolean(syncState) && <Notice tone="water" message={t('history.unsentChanges')} />}
      <HistoryList event={event} revisions={revisions} />
    </>
  );
}
