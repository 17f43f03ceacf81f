import { getCalendars, getLocales } from 'expo-localization';
import { localization } from './localization';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

const LOCALE = {
  languageCode: 'es',
  languageTag: 'es-ES',
  regionCode: 'ES',
  currencyCode: 'EUR',
  decimalSeparator: ',',
};
const CALENDAR = { timeZone: 'Europe/Madrid', uses24hourClock: false };

function getLocale(localeOverrides, calendarOverrides) {
  getLocales.mockReturnValue([{ ...LOCALE, ...localeOverrides }]);
  getCalendars.mockReturnValue([{ ...CALENDAR, ...calendarOverrides }]);
  return localization.getLocale();
}

test("returns the device's locale and calendar settings", () => {
  expect(getLocale()).toEqual({ ...LOCALE, timeZone: 'Europe/Madrid', uses24HourClock: false });
});

test("builds languageTag from the device's region instead of the language's", () => {
  expect(getLocale({ regionCode: 'MX' }).languageTag).toBe('es-MX');
});

test('builds a valid languageTag without a region', () => {
  expect(getLocale({ regionCode: null }).languageTag).toBe('es');
});

test('replaces null settings with defaults', () => {
  const locale = getLocale({ decimalSeparator: null }, { timeZone: null, uses24hourClock: null });
  expect(locale).toMatchObject({ decimalSeparator: '.', timeZone: 'UTC', uses24HourClock: true });
});
