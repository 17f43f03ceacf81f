// Each query's data has the current season's `range`. Totals are described in domain/reports/totals.js.
import { useMemo } from 'react';
import { resolveRange } from '../../../domain/reports/ranges';
import { EMPTY_TOTALS } from '../../../domain/reports/totals';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { sumEventsByPump, sumEventsByZone } from '../../../services/database/reportQueries';
import { useFarmCalendar } from './useFarmCalendar';

function useSeasonQuery(queryKey, readTotals, options) {
  const calendar = useFarmCalendar();
  const range = useMemo(() => resolveRange({ preset: 'thisSeason' }, calendar), [calendar]);
  return useDatabaseQuery({
    queryKey: ['seasonTotals', ...queryKey, range],
    tables: ['irrigationEvent', 'zone'],
    queryFn: async (database) => ({ range, ...(await readTotals(database, range)) }),
    ...options,
  });
}

/** Queries `{ range, totals }` for one zone. */
export function useZoneSeasonTotals(zoneId) {
  return useSeasonQuery(['zone', zoneId], async (database, range) => {
    const totalsById = await sumEventsByZone(database, { ...range, zoneIds: [zoneId] });
    return { totals: totalsById.get(zoneId) ?? EMPTY_TOTALS };
  });
}

/** Queries `{ range, totalsById }`. The Map has no entry for a zone without events this season. */
export function useSeasonTotalsByZone(options) {
  const readTotals = async (database, range) => ({ totalsById: await sumEventsByZone(database, range) });
  return useSeasonQuery(['byZone'], readTotals, options);
}

/** Queries `{ range, totalsById }`. The Map has no entry for a pump without events this season. */
export function useSeasonTotalsByPump() {
  const readTotals = async (database, range) => ({ totalsById: await sumEventsByPump(database, range) });
  return useSeasonQuery(['byPump'], readTotals);
}
