import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { createTimestampFormatter } from './localTimestamps';

test('the two occurrences of a repeated local time have different offsets', () => {
  const instants = ['2026-04-04T13:30:00.000Z', '2026-04-04T14:30:00.000Z'];

  expect(instants.map(createTimestampFormatter('Pacific/Auckland'))).toEqual([
    '2026-04-05T02:30:00+13:00',
    '2026-04-05T02:30:00+12:00',
  ]);
});

test.each(['UTC', 'America/St_Johns', 'Australia/Lord_Howe', 'Africa/Casablanca'])(
  'cached offsets agree with Luxon in %s',
  (timeZone) => {
    const formatTimestamp = createTimestampFormatter(timeZone);
    const dates = fc.date({ min: new Date('2024-01-01'), max: new Date('2027-01-01'), noInvalidDate: true });
    fc.assert(
      fc.property(dates, (date) => {
        const expectedText = DateTime.fromJSDate(date, { zone: timeZone }).toFormat("yyyy-MM-dd'T'HH:mm:ssZZ");
        expect(formatTimestamp(date.toISOString())).toBe(expectedText);
      }),
    );
  },
);
