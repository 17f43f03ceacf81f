import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useDatabase } from './useDatabase';
import { useIsTabHidden } from './useIsTabHidden';

function useQueryOptions({ queryKey, tables, queryFn, enabled = true, ...options }) {
  const database = useDatabase();
  const isTabHidden = useIsTabHidden();
  return {
    queryKey: ['database', database?.context.farmId, ...queryKey],
    queryFn: database ? ({ pageParam }) => queryFn(database, pageParam) : skipToken,
    meta: { tables },
    staleTime: Infinity,
    // A hidden tab stays mounted. Its queries wait until it is selected, so that they delay no save and no sync.
    enabled: enabled && !isTabHidden,
    ...options,
  };
}

/** Runs `queryFn(database)`, and runs it again whenever a save or a pull changes one of `tables`. */
export function useDatabaseQuery(options) {
  return useQuery(useQueryOptions(options));
}

/** The paged form of useDatabaseQuery: `queryFn(database, pageParam)` returns one page. */
export function useInfiniteDatabaseQuery(options) {
  return useInfiniteQuery(useQueryOptions(options));
}
