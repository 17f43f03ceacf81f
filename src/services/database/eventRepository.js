import { addHours } from '../../domain/duration';
import { MAX_DURATION_H } from '../../domain/limits';
import { deleteRecord, parseRow, saveRecord } from './records';

const TABLE = 'irrigationEvent';

export function saveEvent(transaction, event) {
  return saveRecord(transaction, TABLE, event);
}

export function deleteEvent(transaction, eventId) {
  return deleteRecord(transaction, TABLE, eventId);
}

/** Returns the zone's event that ended last, or `null`. */
export async function getLastEvent(reader, zoneId) {
  const row = await reader.getFirst(
    'SELECT * FROM irrigation_event WHERE zone_id = ? AND deleted = 0 ORDER BY end_at DESC, rowid DESC LIMIT 1',
    [zoneId],
  );
  return row && parseRow(TABLE, row);
}

/** Returns a Map from zone id to the latest `end` of its events, or to `null`, with one index lookup for each zone. */
export async function getLastEventEndsByZoneId(reader) {
  const rows = await reader.getAll(
    `SELECT id, (SELECT max(end_at) FROM irrigation_event WHERE zone_id = zone.id AND deleted = 0) AS lastEnd
     FROM zone WHERE deleted = 0`,
  );
  return new Map(rows.map(({ id, lastEnd }) => [id, lastEnd]));
}

/** Returns `{ reading, readAt, isOutdated }` or `null`. A reading is outdated when the pump has a later event. */
export async function getLastMeterReading(reader, pumpId) {
  const row = await reader.getFirst(
    `SELECT end_meter_reading AS reading, end_at AS readAt,
       EXISTS (
         SELECT 1 FROM irrigation_event WHERE pump_id = event.pump_id AND deleted = 0 AND end_at > event.end_at
       ) AS isOutdated
     FROM irrigation_event AS event INDEXED BY irrigation_event_with_reading
     WHERE pump_id = ? AND deleted = 0 AND end_meter_reading IS NOT NULL
     ORDER BY end_at DESC, rowid DESC LIMIT 1`,
    [pumpId],
  );
  return row && { ...row, isOutdated: Boolean(row.isOutdated) };
}

/** Returns `{ zoneName, start, end }` of another event that uses the pump between `start` and `end`, or `null`. */
export function findOverlappingEvent(reader, { id, pumpId, start, end }) {
  // The upper bound on end_at excludes no overlapping event, and keeps the index scan short for an old event.
  return reader.getFirst(
    `SELECT zone.name AS zoneName, event.start_at AS start, event.end_at AS "end"
     FROM irrigation_event AS event INDEXED BY irrigation_event_by_pump_and_end
     JOIN zone ON zone.id = event.zone_id
     WHERE event.pump_id = ? AND event.deleted = 0 AND event.end_at > ? AND event.end_at < ?
       AND event.start_at < ? AND event.id != ?
     LIMIT 1`,
    [pumpId, start, addHours(end, MAX_DURATION_H), end, id],
  );
}

/** Lists the durations of the farm's newest events, newest first. */
export async function listRecentDurationsH(reader, eventCount) {
  const rows = await reader.getAll(
    'SELECT duration_h FROM irrigation_event WHERE deleted = 0 ORDER BY start_at DESC LIMIT ?',
    [eventCount],
  );
  return rows.map((row) => row.duration_h);
}
