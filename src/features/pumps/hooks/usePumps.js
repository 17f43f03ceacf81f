import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { listPumps, listZonePumps } from '../../../services/database/pumpRepository';
import { listAssignedZoneIds } from '../../../services/database/zonePumpRepository';

/** Queries the undeleted pumps, archived ones included, sorted by name. */
export function usePumps() {
  return useDatabaseQuery({ queryKey: ['pumps'], tables: ['pump'], queryFn: listPumps });
}

/** Queries the active pumps that are assigned to a zone, sorted by name. */
export function useZonePumps(zoneId = null) {
  return useDatabaseQuery({
    queryKey: ['zonePumps', zoneId],
    tables: ['pump', 'zonePump'],
    queryFn: (database) => listZonePumps(database, zoneId),
  });
}

export function useAssignedZoneIds(pumpId = null) {
  return useDatabaseQuery({
    queryKey: ['assignedZoneIds', pumpId],
    tables: ['zonePump'],
    queryFn: (database) => listAssignedZoneIds(database, pumpId),
  });
}
