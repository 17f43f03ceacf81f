import { FixedOffsetZone, IANAZone } from 'luxon';

const MS_PER_MINUTE = 60_000;
const MS_PER_WEEK = 7 * 24 * 60 * MS_PER_MINUTE;
const DATE_AND_TIME_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

/**
 * Returns a function that formats an ISO instant in `timeZone`, as "2026-07-01T06:00:00+10:00". Looking up an offset
 * goes through Intl and is slow, so it is done once for each week, and for each instant only in a week that changes it.
 */
export function createTimestampFormatter(timeZone) {
  const zone = IANAZone.create(timeZone);
  const offsetsByWeekIndex = new Map();

  function getWeekStartOffset(weekIndex) {
    if (!offsetsByWeekIndex.has(weekIndex)) {
      offsetsByWeekIndex.set(weekIndex, zone.offset(weekIndex * MS_PER_WEEK));
    }
    return offsetsByWeekIndex.get(weekIndex);
  }

  function getOffsetMinutes(epochMs) {
    const weekIndex = Math.floor(epochMs / MS_PER_WEEK);
    const offsetMinutes = getWeekStartOffset(weekIndex);
    return offsetMinutes === getWeekStartOffset(weekIndex + 1) ? offsetMinutes : zone.offset(epochMs);
  }

  return function formatTimestamp(instant) {
    const epochMs = Date.parse(instant);
    const offsetMinutes = getOffsetMinutes(epochMs);
    const localTime = new Date(epochMs + offsetMinutes * MS_PER_MINUTE).toISOString().slice(0, DATE_AND_TIME_LENGTH);
    return localTime + FixedOffsetZone.instance(offsetMinutes).formatOffset(epochMs, 'short');
  };
}
