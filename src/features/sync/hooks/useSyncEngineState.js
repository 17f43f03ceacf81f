import { skipToken, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../../hooks/useAccount';
import { getSyncEngineQueryKey } from '../../../services/queryClient';

/** Returns the sync engine's state, which is empty while nobody is signed in, and its `syncNow` function. */
export function useSyncEngineState() {
  const account = useAccount();
  const { data: state } = useQuery({
    queryKey: getSyncEngineQueryKey(account),
    queryFn: skipToken,
    initialData: account?.syncEngine.getState,
  });
  return { ...state, syncNow: account?.syncEngine.syncNow };
}
