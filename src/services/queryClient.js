import { QueryClient } from '@tanstack/react-query';

export function createQueryClient() {
  // Local reads and writes need no network, and a server call reports its own NetworkError, so nothing is paused.
  const options = { networkMode: 'always', retry: false };
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

/** Refetches the queries whose `meta.tables` include one of `changedTables`. */
export async function refreshTableQueries(queryClient, changedTables) {
  const predicate = (query) => changedTables.some((table) => query.meta?.tables?.includes(table));
  // An unobserved result is removed, so that a form never opens with outdated values.
  queryClient.removeQueries({ predicate: (query) => predicate(query) && query.getObserversCount() === 0 });
  // Invalidation alone would reuse a first fetch that is in flight and may have read the table before the change.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}
