import * as fc from 'fast-check';
import { addHours, calculateDurationH, formatDurationInput, parseDuration, truncateToMinute } from './duration';

const wholeMinutes = fc.integer({ min: 1, max: 240 * 60 });

test.each(['1.5', '1,5', '1:30', ' 01:30 '])('parseDuration reads %j as 1.5 h', (text) => {
  expect(parseDuration(text, '.')).toBe(1.5);
});

test('parseDuration reads minutes without hours', () => {
  expect(parseDuration(':45', '.')).toBe(0.75);
});

test.each(['', '1:', '1:5', '1:60', '1.5:30', '1:30:00', '90 min'])('parseDuration returns null for %j', (text) => {
  expect(parseDuration(text, '.')).toBeNull();
});

test.each([
  [3, '3'],
  [1.25, '1,25'],
  [65 / 60, '1:05'],
])('formatDurationInput formats %p h as %j', (durationH, expected) => {
  expect(formatDurationInput(durationH, ',')).toBe(expected);
});

test('parseDuration reads back any whole number of minutes that formatDurationInput formats', () => {
  fc.assert(
    fc.property(wholeMinutes, fc.constantFrom('.', ','), (minutes, separator) => {
      expect(parseDuration(formatDurationInput(minutes / 60, separator), separator)).toBe(minutes / 60);
    }),
  );
});

test('calculateDurationH reverses addHours for any whole number of minutes', () => {
  const start = '2026-01-15T06:00:00.000Z';
  fc.assert(
    fc.property(wholeMinutes, (minutes) => {
      expect(calculateDurationH(start, addHours(start, minutes / 60))).toBe(minutes / 60);
    }),
  );
});

test('truncateToMinute drops seconds and milliseconds', () => {
  expect(truncateToMinute('2026-01-15T06:00:59.999Z')).toBe('2026-01-15T06:00:00.000Z');
});
