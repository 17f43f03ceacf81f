import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { getSyncState } from '../../../services/database/syncStateRepository';

/** Returns the query of the instant at which the last complete pull ended. Its data is `null` before the first. */
export function useLastSyncedAt() {
  return useDatabaseQuery({
    queryKey: ['lastSyncedAt'],
    tables: ['syncState'],
    queryFn: async (database) => (await getSyncState(database)).lastSyncedAt,
  });
}
