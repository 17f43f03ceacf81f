import timeZoneNames from '@vvo/tzdb/time-zones-names.json';
import { data as currencies } from 'currency-codes';
import { Info } from 'luxon';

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
  return Info.months('long', { locale: language }).map((label, index) => ({ value: index + 1, label }));
}
