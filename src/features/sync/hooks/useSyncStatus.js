import { FUTURE_TOLERANCE_MS } from '../../../domain/limits';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { countQueuedRecords, listRejectedChanges } from '../../../services/database/pendingChangeRepository';
import { listNotices } from '../../../services/database/syncNoticeRepository';
import { useSession } from '../../auth/hooks/useSession';
import { usePendingPhotoCount } from '../../photos/hooks/usePhotoStatus';
import { useLastSyncedAt } from './useLastSyncedAt';
import { useSyncEngineState } from './useSyncEngineState';

const EMPTY_QUEUE = { pendingRecordCount: 0, rejectedChanges: [] };
const NO_NOTICES = [];

async function summarizeQueue(transaction) {
  const rejectedChanges = await listRejectedChanges(transaction);
  return { rejectedChanges, pendingRecordCount: (await countQueuedRecords(transaction)) - rejectedChanges.length };
}

/** `pendingCount` counts the records and photos that wait to be sent; rejected records are listed apart. */
export function useSyncStatus() {
  const { isExpired } = useSession();
  const engineState = useSyncEngineState();
  const pendingPhotoCount = usePendingPhotoCount();
  const { data: lastSyncedAt = null } = useLastSyncedAt();
  const { data: queue = EMPTY_QUEUE, isPending } = useDatabaseQuery({
    queryKey: ['queueSummary'],
    tables: ['pendingChange'],
    queryFn: (database) => database.runTransaction(summarizeQueue),
  });
  const { data: notices = NO_NOTICES } = useDatabaseQuery({
    queryKey: ['syncNotices'],
    tables: ['syncNotice'],
    queryFn: async (database) => (await listNotices(database)).filter(({ kind }) => kind !== 'stopConflict'),
  });

  return {
    ...engineState,
    pendingCount: queue.pendingRecordCount + pendingPhotoCount,
    pendingPhotoCount,
    rejectedChanges: queue.rejectedChanges,
    isLoading: isPending,
    isExpired,
    isClockWrong: Math.abs(engineState.clockOffsetMs) > FUTURE_TOLERANCE_MS,
    lastSyncedAt,
    notices,
  };
}
