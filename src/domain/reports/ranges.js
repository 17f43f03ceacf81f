// A range is `{ start, end }`: ISO instants in UTC, each at a midnight in the farm's time zone, with `end` exclusive.
import { DateTime } from 'luxon';
import { getSeasonRangeByYear, getSeasonStartYear } from '../seasons';

export const RANGE_PRESETS = ['thisSeason', 'lastSeason', 'thisMonth', 'lastMonth', 'last7Days'];
const MAX_RANGE_YEARS = 25;

const getLocalDay = (instant, timeZone) => DateTime.fromISO(instant, { zone: timeZone }).startOf('day');

// Where daylight saving skips midnight a day starts at 01:00, which date arithmetic would carry to other days.
const formatDayStart = (dateTime) => dateTime.startOf('day').toUTC().toISO();

const createRange = (start, end) => ({ start: formatDayStart(start), end: formatDayStart(end) });

/** Returns the range from the day of the instant `firstDay` to the day of the instant `lastDay`, both included. */
function createDayRange({ firstDay, lastDay }, timeZone) {
  return createRange(getLocalDay(firstDay, timeZone), getLocalDay(lastDay, timeZone).plus({ days: 1 }));
}

/** Returns the last instant that is inside a range. */
export function getLastInstant({ end }) {
  return new Date(Date.parse(end) - 1).toISOString();
}

/** Returns the first and the last day of a range as ISO dates. */
export function getRangeDates(range, timeZone) {
  return [range.start, getLastInstant(range)].map((instant) =>
    DateTime.fromISO(instant, { zone: timeZone }).toISODate(),
  );
}

export function validateCustomRange({ firstDay, lastDay }, timeZone) {
  const [first, last] = [firstDay, lastDay].map((instant) => getLocalDay(instant, timeZone));
  if (last < first) {
    return { lastDay: { code: 'lastDayBeforeFirst' } };
  }
  const isTooLong = last >= first.plus({ years: MAX_RANGE_YEARS });
  return isTooLong ? { lastDay: { code: 'rangeTooLong', maxYears: MAX_RANGE_YEARS } } : {};
}

/** Returns the range of a `selection`: `{ preset }`, or `{ preset: 'custom', firstDay, lastDay }`. */
export function resolveRange(selection, { now, seasonStartMonth, timeZone }) {
  if (selection.preset === 'custom') {
    return createDayRange(selection, timeZone);
  }
  const today = getLocalDay(now, timeZone);
  const month = today.startOf('month');
  const seasonStartYear = getSeasonStartYear({ instant: now, seasonStartMonth, timeZone });
  switch (selection.preset) {
    case 'thisSeason':
      return getSeasonRangeByYear({ seasonStartYear, seasonStartMonth, timeZone });
    case 'lastSeason':
      return getSeasonRangeByYear({ seasonStartYear: seasonStartYear - 1, seasonStartMonth, timeZone });
    case 'thisMonth':
      return createRange(month, month.plus({ months: 1 }));
    case 'lastMonth':
      return createRange(month.minus({ months: 1 }), month);
    case 'last7Days':
      return createRange(today.minus({ days: 6 }), today.plus({ days: 1 }));
    default:
      throw new Error(`Unknown range preset: ${selection.preset}`);
  }
}

/** Returns `range` without the days after the day of `now`, or `null` when none remain. */
export function getElapsedRange(range, { now, timeZone }) {
  const tomorrow = formatDayStart(getLocalDay(now, timeZone).plus({ days: 1 }));
  if (range.start >= tomorrow) {
    return null;
  }
  return range.end > tomorrow ? { start: range.start, end: tomorrow } : range;
}

/** Returns the same dates a year earlier, up to the same day where `range` is in progress. */
export function getComparisonRange(range, { now, timeZone }) {
  const { start, end } = getElapsedRange(range, { now, timeZone }) ?? range;
  const endDay = getLocalDay(end, timeZone);
  // Luxon maps 29 February to 28 February, which as an exclusive end would drop that day.
  const isLeapDay = endDay.month === 2 && endDay.day === 29;
  return createRange(
    getLocalDay(start, timeZone).minus({ years: 1 }),
    endDay.minus({ years: 1 }).plus({ days: isLeapDay ? 1 : 0 }),
  );
}
