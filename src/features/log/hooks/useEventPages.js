import { useInfiniteDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { listEventPage, PAGE_SIZE } from '../../../services/database/logQueries';

export const EVENT_TABLES = ['irrigationEvent', 'zone', 'pump'];

/** Returns the event after which the next page starts, or `undefined` when `events` is the last page. */
export const getNextCursor = (events) => events[PAGE_SIZE - 1];

/** Loads the next page of an infinite `query`. It does nothing during a refetch, which it would otherwise cancel. */
export function loadNextPage(query) {
  if (query.hasNextPage && !query.isFetching) {
    query.fetchNextPage();
  }
}

const flattenPages = ({ pages }) => pages.flat();

/**
 * Returns the infinite query of the events that match `filters` (see listEventPage), newest first. Its `data` is one
 * array of events for EventCard. Call `loadNextPage(query)` when the list nears its end.
 */
export function useEventPages(filters) {
  return useInfiniteDatabaseQuery({
    queryKey: ['eventPages', filters],
    tables: EVENT_TABLES,
    queryFn: (database, lastEvent) => listEventPage(database, filters, lastEvent),
    initialPageParam: null,
    getNextPageParam: getNextCursor,
    select: flattenPages,
  });
}
