import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { getLastEventsByZoneId } from '../../../services/database/eventRepository';

/** Queries a Map from zone id to the zone's last event. A zone without events has no entry. */
export function useLastEvents() {
  return useDatabaseQuery({
    queryKey: ['lastEvents'],
    tables: ['irrigationEvent', 'zone'],
    queryFn: getLastEventsByZoneId,
  });
}
