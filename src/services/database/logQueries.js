import { buildWhereClause } from './eventConditions';
import { parseRow } from './records';

export const PAGE_SIZE = 30;

// An event can be pulled before its zone or pump, so their columns may be NULL.
const SELECT_EVENTS = `
  SELECT event.*, zone.name AS zone_name, zone.area_ha, pump.name AS pump_name
  FROM irrigation_event AS event
  LEFT JOIN zone ON zone.id = event.zone_id
  LEFT JOIN pump ON pump.id = event.pump_id`;

function parseEventRow(row) {
  return { ...parseRow('irrigationEvent', row), zoneName: row.zone_name, areaHa: row.area_ha, pumpName: row.pump_name };
}

/**
 * Returns the page of events that follows `lastEvent`, newest first, each with its `zoneName`, `areaHa` and `pumpName`.
 *
 * @param filters The arrays `zoneIds`, `pumpIds`, `cropKeys` and `recordedBy`, the instants `start` and `end`
 *   (exclusive), the text `search`, and `isDeleted`. An absent or empty filter matches every event.
 */
export async function listEventPage(reader, filters, lastEvent = null) {
  const where = buildWhereClause(filters, lastEvent);
  const rows = await reader.getAll(
    `${SELECT_EVENTS} WHERE ${where.sql} ORDER BY event.start_at DESC, event.id DESC LIMIT ${PAGE_SIZE}`,
    where.params,
  );
  return rows.map(parseEventRow);
}

/** Returns an event in the form of listEventPage, deleted or not, or `null`. */
export async function getLogEvent(reader, eventId) {
  const row = await reader.getFirst(`${SELECT_EVENTS} WHERE event.id = ?`, [eventId]);
  return row && parseEventRow(row);
}

/** Returns `{ eventCount, volumeM3 }` for the events that match `filters` and follow `lastEvent`. */
export function sumEventsAfter(reader, filters, lastEvent) {
  const where = buildWhereClause(filters, lastEvent);
  return reader.getFirst(
    `SELECT count(*) AS eventCount, total(event.volume_m3) AS volumeM3 FROM irrigation_event AS event WHERE ${where.sql}`,
    where.params,
  );
}

/** Returns `{ key, name }` for each worker who recorded an event. Spellings with one name key are one worker. */
export function listWorkers(reader) {
  return reader.getAll(
    `SELECT recorded_by_key AS key, min(recorded_by) AS name FROM irrigation_event
     WHERE deleted = 0 GROUP BY recorded_by_key`,
  );
}
