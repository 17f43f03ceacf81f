import timeZoneNames from '@vvo/tzdb/time-zones-names.json';
import { data as currencies } from 'currency-codes';
import { DateTime } from 'luxon';

// ISO 4217 also lists funds, metals, units of account and test codes.
const NON_CURRENCY_CODES = new Set(
  'BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(' '),
);

/** Lists `currentCurrency` first. */
export function getCurrencyOptions(currentCurrency) {
  return [
    ...currencies.filter(({ code }) => code === currentCurrency),
    ...currencies.filter(({ code }) => code !== currentCurrency && !NON_CURRENCY_CODES.has(code)),
  ].map(({ code, currency }) => ({ value: code, label: `${code} · ${currency}` }));
}

export function formatTimeZone(timeZone) {
  return timeZone.replaceAll('_', ' ');
}

/** Lists `firstTimeZones` before the rest. A device may report a name that the list lacks, such as "UTC". */
export function getTimeZoneOptions(firstTimeZones) {
  return [...new Set([...firstTimeZones, ...timeZoneNames])].map((value) => ({ value, label: formatTimeZone(value) }));
}

export function getMonthOptions(language) {
  // Luxon's Info.months uses formatToParts, which finds no month in a stand-alone month name on iOS.
  const dates = Array.from({ length: 12 }, (_, index) =>
    DateTime.fromObject({ month: index + 1 }, { locale: language }),
  );
  return dates.map((date) => ({ value: date.month, label: date.toLocaleString({ month: 'long' }) }));
}
