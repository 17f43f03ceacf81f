import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useDatabase } from './useDatabase';

function useQueryOptions({ queryKey, tables, queryFn, ...options }) {
  const database = useDatabase();
  return {
    queryKey: ['database', database?.context.farmId, ...queryKey],
    queryFn: database ? ({ pageParam }) => queryFn(database, pageParam) : skipToken,
    meta: { tables },
    staleTime: Infinity,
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
