import { useFarmQuery } from '../../../hooks/useFarm';
import { useSession } from '../../auth/hooks/useSession';
import { useLastSyncedAt } from './useLastSyncedAt';
import { useSyncEngineState } from './useSyncEngineState';

/** Tells whether this device has ever completed a pull for the account, and how the first one is progressing. */
export function useInitialSync() {
  const { isExpired, signOut } = useSession();
  const { data: lastSyncedAt, isPending } = useLastSyncedAt();
  const { isOnline, isSyncing, failureKind, pulledRowCount = 0, syncNow } = useSyncEngineState();
  // The farm that the last page brought may still be loading, and must not be mistaken for a missing one.
  const { data: farm, isFetching } = useFarmQuery();

  return {
    isLoading: isPending || (Boolean(lastSyncedAt) && farm === null && isFetching),
    isComplete: Boolean(lastSyncedAt),
    pulledRowCount,
    hasFailed: !isSyncing && (isOnline === false || Boolean(failureKind) || isExpired),
    // An expired session cannot pull, so its retry starts at Sign in.
    retry: isExpired ? signOut : syncNow,
  };
}
