import { getComparisonRange, getElapsedRange, getRangeDates, resolveRange, validateCustomRange } from './ranges';

// 1 March 2026, 06:00 in Brisbane, where UTC is still in February.
const CALENDAR = { now: '2026-02-28T20:00:00.000Z', seasonStartMonth: 7, timeZone: 'Australia/Brisbane' };

const createRange = (firstDay, lastDay, calendar = CALENDAR) =>
  resolveRange({ preset: 'custom', firstDay, lastDay }, calendar);
const getDates = (range) => getRangeDates(range, CALENDAR.timeZone);

describe('resolveRange', () => {
  test.each([
    ['thisSeason', '2025-07-01', '2026-06-30'],
    ['lastSeason', '2024-07-01', '2025-06-30'],
    ['thisMonth', '2026-03-01', '2026-03-31'],
    ['lastMonth', '2026-02-01', '2026-02-28'],
    ['last7Days', '2026-02-23', '2026-03-01'],
  ])('%s runs from %s to %s in the time zone of the farm', (preset, ...expectedDates) => {
    expect(getDates(resolveRange({ preset }, CALENDAR))).toEqual(expectedDates);
  });

  test('a custom range covers the whole of both days', () => {
    expect(createRange('2026-01-01T15:00', '2026-01-31T03:00')).toEqual({
      start: '2025-12-31T14:00:00.000Z',
      end: '2026-01-31T14:00:00.000Z',
    });
  });

  test('a day on which daylight saving skips midnight ends at the next midnight', () => {
    expect(createRange('2026-09-06T12:00', '2026-09-06T12:00', { ...CALENDAR, timeZone: 'America/Santiago' })).toEqual({
      start: '2026-09-06T04:00:00.000Z',
      end: '2026-09-07T03:00:00.000Z',
    });
  });
});

describe('getComparisonRange', () => {
  test.each([
    ['a finished range keeps its dates', '2026-03-01', ['2026-01-05', '2026-01-20'], ['2025-01-05', '2025-01-20']],
    [
      'a range in progress stops at the same day',
      '2026-03-01',
      ['2025-07-01', '2026-06-30'],
      ['2024-07-01', '2025-03-01'],
    ],
    ['28 February of a leap year is kept', '2028-02-28', ['2028-02-01', '2028-02-29'], ['2027-02-01', '2027-02-28']],
    [
      'a whole February includes the earlier leap day',
      '2029-04-01',
      ['2029-02-01', '2029-02-28'],
      ['2028-02-01', '2028-02-29'],
    ],
  ])('%s', (_, now, dates, expectedDates) => {
    expect(getDates(getComparisonRange(createRange(...dates), { ...CALENDAR, now }))).toEqual(expectedDates);
  });
});

test('getElapsedRange returns null for a range that starts tomorrow', () => {
  expect(getElapsedRange(createRange('2026-03-02', '2026-03-09'), CALENDAR)).toBeNull();
});

test.each([
  ['2026-01-10T18:00', '2026-01-10T06:00', undefined],
  ['2026-01-10', '2026-01-09', 'lastDayBeforeFirst'],
  ['2001-01-01', '2025-12-31', undefined],
  ['2001-01-01', '2026-01-01', 'rangeTooLong'],
])('validateCustomRange from %s to %s has the error code %s', (firstDay, lastDay, expectedCode) => {
  expect(validateCustomRange({ firstDay, lastDay }, 'UTC').lastDay?.code).toBe(expectedCode);
});
