// SQL fragments for queries in which irrigation_event has the alias "event".
import { getNameKey, listSearchTerms } from '../../domain/names';

/** An event with no water source, or a deleted one, counts towards its pump's current one. The query must join `pump`. */
export const EVENT_WATER_SOURCE_ID = `CASE
  WHEN event.water_source_id IN (SELECT id FROM water_source WHERE deleted = 0) THEN event.water_source_id
  ELSE pump.water_source_id END`;

const SEARCH_CONDITION = `(
  instr(event.search_key, ?)
  OR event.zone_id IN (SELECT id FROM zone WHERE instr(search_key, ?))
  OR event.pump_id IN (SELECT id FROM pump WHERE instr(search_key, ?)))`;

function buildListCondition(column, values = []) {
  return values.length > 0 && { sql: `${column} IN (${values.map(() => '?').join(', ')})`, params: values };
}

/** Returns `{ sql, params }` for the filters that the Log and the reports share (see listEventPage). */
export function buildWhereClause(
  { isDeleted, zoneIds, pumpIds, cropKeys, recordedBy, start, end, search = '' },
  lastEvent,
) {
  const conditions = [
    // A literal, because SQLite matches a partial index before it binds parameters.
    { sql: isDeleted ? 'event.deleted = 1' : 'event.deleted = 0', params: [] },
    buildListCondition('event.zone_id', zoneIds),
    buildListCondition('event.pump_id', pumpIds),
    buildListCondition('event.crop_key', cropKeys),
    buildListCondition('event.recorded_by_key', recordedBy?.map(getNameKey)),
    start && { sql: 'event.start_at >= ?', params: [start] },
    end && { sql: 'event.start_at < ?', params: [end] },
    ...listSearchTerms(search).map((term) => ({ sql: SEARCH_CONDITION, params: [term, term, term] })),
    lastEvent && { sql: '(event.start_at, event.id) < (?, ?)', params: [lastEvent.start, lastEvent.id] },
  ].filter(Boolean);
  return { sql: conditions.map(({ sql }) => sql).join(' AND '), params: conditions.flatMap(({ params }) => params) };
}

/** Returns a FROM clause that pairs each event with the range of `periods` in which it starts; `period.key` is its index. */
export function buildPeriodJoin(periods) {
  // CROSS JOIN makes the periods the outer loop, so that each is one range scan. Without INDEXED BY, a pump filter
  // makes SQLite read all of that pump's events for each period.
  return {
    sql: `json_each(?) AS period CROSS JOIN irrigation_event AS event INDEXED BY irrigation_event_period_totals
      ON event.start_at >= period.value ->> 'start' AND event.start_at < period.value ->> 'end'`,
    params: [JSON.stringify(periods)],
  };
}
