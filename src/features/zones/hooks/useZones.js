import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { getRecord } from '../../../services/database/records';
import { listZones } from '../../../services/database/zoneRepository';

const ZONES_QUERY = { queryKey: ['zones'], tables: ['zone'], queryFn: listZones };

const selectActiveZones = (zones) => zones.filter((zone) => zone.status === 'active');
const selectArchivedZones = (zones) => zones.filter((zone) => zone.status === 'archived');

/** Queries the undeleted zones, archived ones included, sorted by name. */
export function useZones() {
  return useDatabaseQuery(ZONES_QUERY);
}

export function useActiveZones() {
  return useDatabaseQuery({ ...ZONES_QUERY, select: selectActiveZones });
}

export function useArchivedZones() {
  return useDatabaseQuery({ ...ZONES_QUERY, select: selectArchivedZones });
}

/** Queries one zone. The data is `null` when `zoneId` is absent, unknown or deleted. */
export function useZone(zoneId = null) {
  return useDatabaseQuery({
    queryKey: ['zone', zoneId],
    tables: ['zone'],
    queryFn: async (database) => {
      const zone = await getRecord(database, 'zone', zoneId);
      return zone && !zone.deleted ? zone : null;
    },
  });
}
