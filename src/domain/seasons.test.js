import * as fc from 'fast-check';
import { getSeasonRange, getSeasonStartYear } from './seasons';

const BRISBANE_FARM = { seasonStartMonth: 7, timeZone: 'Australia/Brisbane' };

test("getSeasonRange spans 12 months from midnight in the farm's time zone", () => {
  expect(getSeasonRange({ ...BRISBANE_FARM, instant: '2027-01-08T00:00:00.000Z' })).toEqual({
    start: '2026-06-30T14:00:00.000Z',
    end: '2027-06-30T14:00:00.000Z',
  });
});

test.each([
  ['2026-06-30T13:59:59.999Z', 2025],
  ['2026-06-30T14:00:00.000Z', 2026],
])('getSeasonStartYear changes at local midnight: %s is in %i', (instant, expected) => {
  expect(getSeasonStartYear({ ...BRISBANE_FARM, instant })).toBe(expected);
});

describe('for any instant, month and time zone', () => {
  // Daylight saving skipped midnight on 1 October 2023 in Asunción.
  const inputs = fc.record({
    instant: fc
      .date({ min: new Date('2022-01-01'), max: new Date('2028-01-01'), noInvalidDate: true })
      .map((date) => date.toISOString()),
    seasonStartMonth: fc.integer({ min: 1, max: 12 }),
    timeZone: fc.constantFrom('UTC', 'Pacific/Auckland', 'America/Los_Angeles', 'America/Asuncion', 'Asia/Kathmandu'),
  });

  test('the season contains the instant', () => {
    fc.assert(
      fc.property(inputs, (input) => {
        const { start, end } = getSeasonRange(input);
        expect(start <= input.instant && input.instant < end).toBe(true);
      }),
    );
  });

  test('the next season starts where the season ends', () => {
    fc.assert(
      fc.property(inputs, (input) => {
        const { end } = getSeasonRange(input);
        expect(getSeasonRange({ ...input, instant: end }).start).toBe(end);
      }),
    );
  });
});
