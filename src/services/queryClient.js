import { QueryClient } from '@tanstack/react-query';

export function createQueryClient() {
  // Local reads and writes need no network, and a server call reports its own NetworkError, so nothing is paused.
  const options = { networkMode: 'always', retry: false };
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

export const getSyncEngineQueryKey = (account) => ['syncEngine', account?.farmId];

/** Keeps the query cache current with the account's database and sync engine. Returns a function that disconnects it. */
export function connectQueryClient(queryClient, account) {
  const publishEngineState = (state) => queryClient.setQueryData(getSyncEngineQueryKey(account), state);
  publishEngineState(account.syncEngine.getState());
  const unsubscribeFunctions = [
    account.syncEngine.subscribe(publishEngineState),
    account.database.subscribe((changedTables) => refreshTableQueries(queryClient, changedTables)),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

/** Refetches the queries whose `meta.tables` include one of `changedTables`. */
async function refreshTableQueries(queryClient, changedTables) {
  const predicate = (query) => changedTables.some((table) => query.meta?.tables?.includes(table));
  // An unobserved result is removed, so that a form never opens with outdated values.
  queryClient.removeQueries({ predicate: (query) => predicate(query) && query.getObserversCount() === 0 });
  // Invalidation alone would reuse a first fetch that is in flight and may have read the table before the change.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}
