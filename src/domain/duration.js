import { formatDecimalInput, parseDecimal, roundTo } from './numbers';

const MINUTES_PER_HOUR = 60;
const MS_PER_MINUTE = 60_000;
const MS_PER_HOUR = MINUTES_PER_HOUR * MS_PER_MINUTE;

const HOURS_AND_MINUTES = /^(\d{0,6}):([0-5]\d)$/;

/** Returns the hours in "1.5", "1,5" or "1:30", or `null`. */
export function parseDuration(text, decimalSeparator) {
  const match = HOURS_AND_MINUTES.exec(text.trim());
  if (!match) {
    return parseDecimal(text, decimalSeparator);
  }
  const [, hours, minutes] = match;
  return (Number(hours) * MINUTES_PER_HOUR + Number(minutes)) / MINUTES_PER_HOUR;
}

/** Returns text for the duration field: "1.5" where two decimals are exact, and otherwise "1:20". */
export function formatDurationInput(durationH, decimalSeparator) {
  if (roundTo(durationH, 2) === durationH) {
    return formatDecimalInput(durationH, decimalSeparator);
  }
  const totalMinutes = Math.round(durationH * MINUTES_PER_HOUR);
  const minutes = String(totalMinutes % MINUTES_PER_HOUR).padStart(2, '0');
  return `${Math.floor(totalMinutes / MINUTES_PER_HOUR)}:${minutes}`;
}

/** Returns the elapsed hours between two ISO instants, negative when `end` is before `start`. */
export function calculateDurationH(start, end) {
  return (Date.parse(end) - Date.parse(start)) / MS_PER_HOUR;
}

export function addHours(instant, hours) {
  return new Date(Date.parse(instant) + Math.round(hours * MS_PER_HOUR)).toISOString();
}

export function addMinutes(instant, minutes) {
  return addHours(instant, minutes / MINUTES_PER_HOUR);
}

export function truncateToMinute(instant) {
  return new Date(Math.floor(Date.parse(instant) / MS_PER_MINUTE) * MS_PER_MINUTE).toISOString();
}
