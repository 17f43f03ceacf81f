import { splitRange } from './periods';
import { getRangeDates, resolveRange } from './ranges';

const CALENDAR = { now: '2026-12-01', seasonStartMonth: 7, timeZone: 'Pacific/Auckland' };

function splitDates(firstDay, lastDay, unit) {
  return splitRange(resolveRange({ preset: 'custom', firstDay, lastDay }, CALENDAR), unit, CALENDAR);
}

test.each([
  [
    'week',
    [
      ['2026-01-01', '2026-01-04'],
      ['2026-01-05', '2026-01-11'],
      ['2026-01-12', '2026-01-13'],
    ],
  ],
  [
    'month',
    [
      ['2026-01-31', '2026-01-31'],
      ['2026-02-01', '2026-02-28'],
      ['2026-03-01', '2026-03-10'],
    ],
  ],
  [
    'season',
    [
      ['2026-01-01', '2026-06-30'],
      ['2026-07-01', '2026-12-31'],
    ],
  ],
])('splitRange by %s clips the first and the last period to the range', (unit, expectedDates) => {
  const periods = splitDates(expectedDates[0][0], expectedDates.at(-1)[1], unit);

  expect(periods.map((period) => getRangeDates(period, CALENDAR.timeZone))).toEqual(expectedDates);
});

test('splitRange gives 23 hours to the day on which daylight saving starts', () => {
  const days = splitDates('2026-09-26', '2026-09-28', 'day');

  expect(days.map(({ start, end }) => (Date.parse(end) - Date.parse(start)) / 3_600_000)).toEqual([24, 23, 24]);
});
