import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { AccountContext } from '../../../hooks/useAccount';
import { useAdapters } from '../../../hooks/useAdapters';
import { connectQueryClient } from '../../../services/queryClient';
import { createSessionManager } from '../../../services/session/createSessionManager';
import { SessionActionsContext } from '../hooks/useSession';
import { sessionEnded, sessionExpired, sessionStarted } from '../slice/sessionSlice';

/** Restores the stored session, and provides useSession and the account behind useDatabase and useApi. */
export function SessionProvider({ children }) {
  const adapters = useAdapters();
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const [account, setAccount] = useState(null);
  const [manager] = useState(() =>
    createSessionManager({
      adapters,
      onStart({ account: openedAccount, user }) {
        setAccount(openedAccount);
        dispatch(sessionStarted(user));
      },
      onExpire: () => dispatch(sessionExpired()),
      onEnd() {
        setAccount(null);
        dispatch(sessionEnded());
        queryClient.clear();
      },
    }),
  );

  useEffect(() => {
    manager.restoreSession();
    return () => {
      manager.releaseAccount();
    };
  }, [manager]);

  useEffect(() => (account ? connectQueryClient(queryClient, account) : undefined), [queryClient, account]);

  return (
    <SessionActionsContext value={manager.actions}>
      <AccountContext value={account}>{children}</AccountContext>
    </SessionActionsContext>
  );
}
