import { groupEventsByDay } from '../../domain/eventDays';
import { sortByName } from '../../domain/names';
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

/** Returns the page of listEventPage grouped by day. The last day's totals include its events on later pages. */
export async function listDayPage(reader, { filters, timeZone, lastEvent }) {
  const events = await listEventPage(reader, filters, lastEvent);
  const days = groupEventsByDay(events, timeZone);
  if (events.length === PAGE_SIZE) {
    const lastDay = days.at(-1);
    const where = buildWhereClause(filters, events.at(-1));
    const remainder = await reader.getFirst(
      `SELECT count(*) AS eventCount, total(event.volume_m3) AS volumeM3
       FROM irrigation_event AS event WHERE event.start_at >= ? AND ${where.sql}`,
      [lastDay.start, ...where.params],
    );
    lastDay.eventCount += remainder.eventCount;
    lastDay.volumeM3 += remainder.volumeM3;
  }
  return days;
}

/** Returns the choices of the Log's filters. Spellings with one name key are one worker; no name is the worker ''. */
export async function listFilterChoices(reader) {
  const zones = await reader.getAll('SELECT id, name, status FROM zone WHERE deleted = 0');
  const pumps = await reader.getAll('SELECT id, name, status FROM pump WHERE deleted = 0');
  const workers = await reader.getAll(
    "SELECT coalesce(min(recorded_by), '') AS name FROM irrigation_event WHERE deleted = 0 GROUP BY recorded_by_key",
  );
  return { zones: sortByName(zones), pumps: sortByName(pumps), workers: sortByName(workers) };
}

/** Returns the names of the zones, pumps and water sources with `ids`, deleted ones included, as an object by id. */
export async function getNamesById(reader, ids) {
  const rows = await reader.getAll(
    `SELECT id, name FROM (
       SELECT id, name FROM zone UNION ALL SELECT id, name FROM pump UNION ALL SELECT id, name FROM water_source
     ) WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return Object.fromEntries(rows.map(({ id, name }) => [id, name]));
}
