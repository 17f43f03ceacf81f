import { DateTime } from 'luxon';
import { getSeasonRange } from '../seasons';

function getPeriodEnd(instant, unit, { seasonStartMonth, timeZone }) {
  if (unit === 'season') {
    return getSeasonRange({ instant, seasonStartMonth, timeZone }).end;
  }
  const nextPeriod = DateTime.fromISO(instant, { zone: timeZone }).plus({ [unit]: 1 });
  return nextPeriod.startOf(unit).toUTC().toISO();
}

/**
 * Splits `range` into consecutive ranges at each boundary of `unit`: "day", "week" (from Monday), "month" or "season".
 * The first and the last are partial where `range` starts or ends inside a period.
 */
export function splitRange(range, unit, farm) {
  const periods = [];
  let { start } = range;
  while (start < range.end) {
    const periodEnd = getPeriodEnd(start, unit, farm);
    periods.push({ start, end: periodEnd < range.end ? periodEnd : range.end });
    start = periodEnd;
  }
  return periods;
}

/** Says whether a "month" period of splitRange has all of its month's days. */
export function isWholeMonth({ start, end }, timeZone) {
  return [start, end].every((instant) => DateTime.fromISO(instant, { zone: timeZone }).day === 1);
}
