import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { getLastEventEndsByZoneId } from '../../../services/database/eventRepository';

/** Queries a Map from zone id to the instant at which its last event ended, or to `null`. */
export function useLastEventEnds() {
  return useDatabaseQuery({
    queryKey: ['lastEventEnds'],
    tables: ['irrigationEvent', 'zone'],
    queryFn: getLastEventEndsByZoneId,
  });
}
