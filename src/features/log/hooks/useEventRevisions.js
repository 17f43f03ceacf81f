import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApi } from '../../../hooks/useApi';
import { useLastSyncedAt } from '../../sync/hooks/useLastSyncedAt';

/** Queries the server's revisions of an event, and queries them again after each sync. */
export function useEventRevisions(eventId, { isEnabled }) {
  const api = useApi();
  const { data: lastSyncedAt } = useLastSyncedAt();
  const query = { table: 'irrigationEvent', id: eventId };
  return useQuery({
    queryKey: ['eventRevisions', eventId, lastSyncedAt],
    queryFn: async () => (await api.sendRequest('GET', '/sync/revisions', { params: { query } })).revisions,
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
