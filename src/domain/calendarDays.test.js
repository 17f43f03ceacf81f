import { countCalendarDays } from './calendarDays';

test.each([
  ['within one local day', '2026-01-10T00:05+10:00', '2026-01-10T23:55+10:00', 'Australia/Brisbane', 0],
  ['across a local midnight', '2026-01-10T23:55+10:00', '2026-01-11T00:05+10:00', 'Australia/Brisbane', 1],
  ['across a 23-hour day', '2026-09-26T23:30+12:00', '2026-09-28T00:10+13:00', 'Pacific/Auckland', 2],
  ['from a day without a midnight', '2026-09-06T12:00-03:00', '2026-09-07T08:00-03:00', 'America/Santiago', 1],
])('countCalendarDays %s', (_, start, end, timeZone, expected) => {
  expect(countCalendarDays(start, end, timeZone)).toBe(expected);
});
