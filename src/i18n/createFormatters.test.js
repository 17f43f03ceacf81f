import { createFormatters } from './createFormatters';
import { createI18n } from './createI18n';

function buildFormatters({ languageTag = 'en-GB', currency = 'GBP', timeZone = 'Australia/Brisbane' } = {}) {
  const [languageCode, regionCode] = languageTag.split('-');
  const locale = { languageTag, regionCode, uses24HourClock: true };
  return createFormatters({ locale, currency, timeZone, i18n: createI18n(languageCode) });
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-07-01T02:00:00Z') }));

test.each([
  ['JPY', '1,234'],
  ['AUD', '12.34'],
  ['KWD', '1.234'],
])('formatMoneyNumber applies the exponent of %s', (currency, expected) => {
  expect(buildFormatters({ currency }).formatMoneyNumber(1234)).toBe(expected);
});

test('formatMoney shows a missing amount as a dash', () => {
  expect(buildFormatters().formatMoney(null)).toBe('–');
});

test('formatMoneyRate keeps fractions of a minor unit', () => {
  expect(buildFormatters().formatMoneyRate(4.5)).toBe('£0.045');
});

test("formatArea follows the device's region", () => {
  expect(buildFormatters({ languageTag: 'de-DE' }).formatArea(1022.5)).toBe('1.022,50\u00a0ha');
});

test("formatDayAndTime uses the farm's time zone", () => {
  expect(buildFormatters().formatDayAndTime('2026-06-30T20:00:00.000Z')).toBe('Today 06:00');
});

test('formatDay includes the year of an old instant', () => {
  expect(buildFormatters().formatDay('2025-03-02T00:00:00.000Z')).toBe('2 Mar 2025');
});

test('formatDateRange ends on the day before the exclusive end', () => {
  const range = { start: '2026-06-30T14:00:00.000Z', end: '2027-06-30T14:00:00.000Z' };
  expect(buildFormatters().formatDateRange(range)).toBe('1 Jul 2026 – 30 Jun 2027');
});

test.each([
  [0.5, '30\u00a0min'],
  [2.25, '2\u00a0h\u00a015\u00a0min'],
  [2.9999, '3\u00a0h'],
])('formatDuration formats %d hours as %s', (durationH, expected) => {
  expect(buildFormatters().formatDuration(durationH)).toBe(expected);
});
