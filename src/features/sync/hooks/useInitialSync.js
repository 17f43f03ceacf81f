import { useSession } from '../../auth/hooks/useSession';
import { useLastSyncedAt } from './useLastSyncedAt';
import { useSyncEngineState } from './useSyncEngineState';

/** Tells whether this device has ever completed a pull for the account, and how the first one is progressing. */
export function useInitialSync() {
  const { isExpired } = useSession();
  const { data: lastSyncedAt, isPending } = useLastSyncedAt();
  const { isOnline, isSyncing, failureKind, pulledRowCount = 0, syncNow } = useSyncEngineState();

  return {
    isLoading: isPending,
    isComplete: Boolean(lastSyncedAt),
    pulledRowCount,
    hasFailed: !isSyncing && (isOnline === false || Boolean(failureKind) || isExpired),
    retry: syncNow,
  };
}
