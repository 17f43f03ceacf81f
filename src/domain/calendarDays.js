import { DateTime } from 'luxon';

/** Returns the number of midnights in `timeZone` between two ISO instants. */
export function countCalendarDays(start, end, timeZone) {
  const getDayStart = (instant) => DateTime.fromISO(instant, { zone: timeZone }).startOf('day');
  // A day whose midnight is skipped by daylight saving starts at 01:00, which leaves a fraction.
  return Math.round(getDayStart(end).diff(getDayStart(start), 'days').days);
}
