import timeZoneNames from '@vvo/tzdb/time-zones-names.json';
import { data as currencies } from 'currency-codes';
import { DateTime } from 'luxon';

export const CURRENCY_OPTIONS = currencies.map(({ code, currency }) => ({
  value: code,
  label: `${code} · ${currency}`,
}));

export function formatTimeZone(timeZone) {
  return timeZone.replaceAll('_', ' ');
}

/** Lists `currentTimeZone` first. A device may report a name that the list lacks, such as "UTC". */
export function getTimeZoneOptions(currentTimeZone) {
  return [...new Set([currentTimeZone, ...timeZoneNames])].map((value) => ({ value, label: formatTimeZone(value) }));
}

export function getMonthOptions(language) {
  // Luxon's Info.months uses formatToParts, which finds no month in a stand-alone month name on iOS.
  const dates = Array.from({ length: 12 }, (_, index) =>
    DateTime.fromObject({ month: index + 1 }, { locale: language }),
  );
  return dates.map((date) => ({ value: date.month, label: date.toLocaleString({ month: 'long' }) }));
}
