import { sortByName } from '../../domain/names';
import { buildPeriodJoin, buildWhereClause, EVENT_WATER_SOURCE_ID } from './eventConditions';
import { parseRow } from './records';

const TOTALS_COLUMNS = `
  count(*) AS eventCount,
  total(event.duration_h) AS durationH,
  round(total(event.volume_m3), 3) AS volumeM3,
  sum(event.cost) AS cost,
  count(*) - count(event.cost) AS uncostedEventCount`;

const EVENT_TABLE = { sql: 'irrigation_event AS event', params: [] };

function mapTotalsByKey(rows) {
  return new Map(rows.map(({ groupKey, ...totals }) => [groupKey, totals]));
}

/** Returns a Map from zone id to the totals and `areaHa` of each zone that has events matching `filters`. */
export async function sumEventsByZone(reader, filters) {
  const where = buildWhereClause(filters);
  const rows = await reader.getAll(
    `SELECT event.zone_id AS groupKey, ${TOTALS_COLUMNS}, (SELECT area_ha FROM zone WHERE id = event.zone_id) AS areaHa
     FROM irrigation_event AS event INDEXED BY irrigation_event_zone_totals
     WHERE ${where.sql} GROUP BY event.zone_id`,
    where.params,
  );
  return mapTotalsByKey(rows);
}

// The inner query leaves one row for each zone of a group, so that the outer query counts each zone's area once.
async function sumEventsByExpression(reader, filters, expression, from = EVENT_TABLE) {
  const where = buildWhereClause(filters);
  const rows = await reader.getAll(
    `SELECT groupKey, sum(eventCount) AS eventCount, total(durationH) AS durationH,
       round(total(volumeM3), 3) AS volumeM3, sum(cost) AS cost, sum(uncostedEventCount) AS uncostedEventCount,
       round(sum(zone.area_ha), 2) AS areaHa
     FROM (
       SELECT ${expression} AS groupKey, event.zone_id, ${TOTALS_COLUMNS}
       FROM ${from.sql} WHERE ${where.sql} GROUP BY groupKey, event.zone_id
     )
     LEFT JOIN zone ON zone.id = zone_id
     GROUP BY groupKey`,
    [...from.params, ...where.params],
  );
  return mapTotalsByKey(rows);
}

/** As sumEventsByZone, keyed by pump id. */
export function sumEventsByPump(reader, filters) {
  return sumEventsByExpression(reader, filters, 'event.pump_id');
}

/** As sumEventsByZone, keyed by the name key of the event's crop. Events without a crop have the key "". */
export function sumEventsByCrop(reader, filters) {
  return sumEventsByExpression(reader, filters, 'event.crop_key');
}

/** As sumEventsByZone, keyed by the index in `periods`, which take the place of the filters' `start` and `end`. */
export function sumEventsByPeriod(reader, { start, end, ...filters }, periods) {
  return sumEventsByExpression(reader, filters, 'period.key', buildPeriodJoin(periods));
}

/** Lists `{ key, name, status }` for each row of `table`, "zone" or "pump", without reading boundaries. */
export function listRecordGroups(reader, table) {
  return reader.getAll(`SELECT id AS key, name, status FROM ${table}`);
}

export async function listZonesById(reader, zoneIds) {
  const rows = await reader.getAll('SELECT * FROM zone WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(zoneIds),
  ]);
  return sortByName(rows.map((row) => parseRow('zone', row)));
}

/** Lists `{ key, name }` for each crop that events name, in the spelling of its latest event. No crop has a null name. */
export function listCropGroups(reader) {
  // SQLite takes the bare column rowid from the row that holds the maximum.
  return reader.getAll(
    `SELECT crop_key AS key, nullif(crop, '') AS name FROM irrigation_event
     JOIN (SELECT rowid AS latest_rowid, max(start_at) FROM irrigation_event WHERE deleted = 0 GROUP BY crop_key)
       ON irrigation_event.rowid = latest_rowid`,
  );
}

/** Lists the rowids of the events that match `filters`, oldest first. Unlike ids, they are in every index. */
export async function listEventRowIds(reader, filters) {
  const where = buildWhereClause(filters);
  const rows = await reader.getAll(
    `SELECT rowid AS rowId FROM irrigation_event AS event WHERE ${where.sql} ORDER BY start_at, rowid`,
    where.params,
  );
  return rows.map((row) => row.rowId);
}

/** Lists the events with `rowIds`, oldest first, with the names of their zone, pump and water source. */
export function listExportedEvents(reader, rowIds) {
  return reader.getAll(
    `SELECT event.id, event.start_at AS start, event.end_at AS end, event.duration_h AS durationH, event.crop,
       event.flow_rate_m3h AS flowRateM3h, event.volume_m3 AS volumeM3, event.volume_source AS volumeSource,
       event.start_meter_reading AS startMeterReading, event.end_meter_reading AS endMeterReading,
       event.meter_factor_m3 AS meterFactorM3, event.cost, event.cost_source AS costSource,
       event.recorded_by AS recordedBy, event.notes, zone.name AS zoneName, zone.status AS zoneStatus,
       zone.area_ha AS areaHa, pump.name AS pumpName, pump.status AS pumpStatus,
       water_source.name AS waterSourceName, water_source.license_number AS licenseNumber
     FROM irrigation_event AS event
     LEFT JOIN zone ON zone.id = event.zone_id
     LEFT JOIN pump ON pump.id = event.pump_id
     LEFT JOIN water_source ON water_source.id = ${EVENT_WATER_SOURCE_ID}
     WHERE event.rowid IN (SELECT value FROM json_each(?)) ORDER BY event.start_at, event.rowid`,
    [JSON.stringify(rowIds)],
  );
}
