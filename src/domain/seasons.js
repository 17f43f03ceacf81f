import { DateTime } from 'luxon';

/** Returns the calendar year in which the season that contains the ISO `instant` starts. */
export function getSeasonStartYear({ instant, seasonStartMonth, timeZone }) {
  const { year, month } = DateTime.fromISO(instant, { zone: timeZone });
  return month >= seasonStartMonth ? year : year - 1;
}

/** Returns `{ start, end }` as ISO instants in UTC; `end` is exclusive. */
export function getSeasonRangeByYear({ seasonStartYear, seasonStartMonth, timeZone }) {
  const getSeasonStart = (year) =>
    DateTime.fromObject({ year, month: seasonStartMonth }, { zone: timeZone }).toUTC().toISO();
  return { start: getSeasonStart(seasonStartYear), end: getSeasonStart(seasonStartYear + 1) };
}

/** Returns the range of the season that contains the ISO `instant`. */
export function getSeasonRange({ instant, seasonStartMonth, timeZone }) {
  const seasonStartYear = getSeasonStartYear({ instant, seasonStartMonth, timeZone });
  return getSeasonRangeByYear({ seasonStartYear, seasonStartMonth, timeZone });
}
