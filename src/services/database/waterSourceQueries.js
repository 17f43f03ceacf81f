import { calculateUsage, findAllocationM3 } from '../../domain/reports/allocations';
import { getSeasonRangeByYear } from '../../domain/seasons';
import { buildPeriodJoin, EVENT_WATER_SOURCE_ID } from './eventConditions';
import { listWaterSources } from './waterSourceRepository';

/**
 * Lists `{ waterSource, range, usedM3, allocationM3, remainingM3, level }` for each water source in one season.
 *
 * @param season `{ seasonStartYear, seasonStartMonth, timeZone }`
 * @param excludedEventId An event to leave out, because the caller adds its edited volume.
 */
export async function listSeasonUsage(reader, season, excludedEventId = null) {
  const waterSources = await listWaterSources(reader);
  if (waterSources.length === 0) {
    return [];
  }
  const { start, end } = getSeasonRangeByYear(season);
  const rows = await reader.getAll(
    `SELECT ${EVENT_WATER_SOURCE_ID} AS waterSourceId, total(event.volume_m3) AS volumeM3
     FROM irrigation_event AS event LEFT JOIN pump ON pump.id = event.pump_id
     WHERE event.deleted = 0 AND event.start_at >= ? AND event.start_at < ?
       AND event.rowid IS NOT (SELECT rowid FROM irrigation_event WHERE id = ?)
     GROUP BY waterSourceId`,
    [start, end, excludedEventId],
  );
  const volumesById = new Map(rows.map((row) => [row.waterSourceId, row.volumeM3]));
  return waterSources.map((waterSource) => {
    const allocationM3 = findAllocationM3(waterSource.allocations, season.seasonStartYear);
    return {
      waterSource,
      range: { start, end },
      ...calculateUsage(volumesById.get(waterSource.id) ?? 0, allocationM3),
    };
  });
}

/**
 * Returns `{ period, eventCount, volumeM3, meteredM3 }` for each of `periods`, empty ones included. It counts the events
 * of `pumpId` when that is given, and otherwise those of `waterSourceId`.
 */
export async function sumPeriodVolumes(reader, { pumpId, waterSourceId }, periods) {
  const from = buildPeriodJoin(periods);
  const rows = await reader.getAll(
    `SELECT period.key AS periodIndex, count(*) AS eventCount, round(total(event.volume_m3), 3) AS volumeM3,
       round(total(event.volume_m3) FILTER (WHERE event.volume_source = 'meter'), 3) AS meteredM3
     FROM ${from.sql} LEFT JOIN pump ON pump.id = event.pump_id
     WHERE event.deleted = 0 AND ${pumpId ? 'event.pump_id' : EVENT_WATER_SOURCE_ID} = ?
     GROUP BY periodIndex`,
    [...from.params, pumpId ?? waterSourceId],
  );
  const volumesByIndex = new Map(rows.map(({ periodIndex, ...volumes }) => [periodIndex, volumes]));
  return periods.map((period, index) => ({
    period,
    ...(volumesByIndex.get(index) ?? { eventCount: 0, volumeM3: 0, meteredM3: 0 }),
  }));
}
