import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { getLogEvent } from '../../../services/database/logQueries';
import { EVENT_TABLES } from './useEventPages';

export function useLogEvent(eventId) {
  return useDatabaseQuery({
    queryKey: ['logEvent', eventId],
    tables: EVENT_TABLES,
    queryFn: (database) => getLogEvent(database, eventId),
  });
}
