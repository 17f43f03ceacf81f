import * as fc from 'fast-check';
import { formatDecimalInput, parseDecimal, parseNumberField, roundTo } from './numbers';

describe('parseDecimal', () => {
  test.each([
    ['1.5', '.', 1.5],
    ['1.250', '.', 1.25],
    ['1,250', ',', 1.25],
    ['1.', '.', 1],
    [',5', ',', 0.5],
    ['1٫250', '٫', 1.25],
  ])('reads the locale separator as a decimal separator: %j with %j', (text, separator, expected) => {
    expect(parseDecimal(text, separator)).toBe(expected);
  });

  test.each([
    ['1,250', '.', 1250],
    ['1,250,000.5', '.', 1_250_000.5],
    ['12,50,000', '.', 1_250_000],
    ['1.250,5', ',', 1250.5],
  ])('reads the other mark as grouping between valid groups: %j with %j', (text, separator, expected) => {
    expect(parseDecimal(text, separator)).toBe(expected);
  });

  test.each([
    ['1,5', '.', 1.5],
    ['0,045', '.', 0.045],
    ['1234,567', '.', 1234.567],
    ['1,2500', '.', 1.25],
    ['1.5', ',', 1.5],
    ['1.', ',', 1],
  ])('reads the other mark as a decimal separator elsewhere: %j with %j', (text, separator, expected) => {
    expect(parseDecimal(text, separator)).toBe(expected);
  });

  test.each(['1 250,5', '1\u00a0250,5', '1\u202f250.5', ' 1250,5\n'])('accepts the spaces in %j', (text) => {
    expect(parseDecimal(text, ',')).toBe(1250.5);
  });

  test('accepts the leading zeros of a meter dial', () => {
    expect(parseDecimal('00180', '.')).toBe(180);
  });

  test.each(['', ' ', '.', '3h', '$3', '-3', '1e3', '0x10', 'Infinity', '1.2.3', '1,2,3', '1.250,5', '1 30', '1:30'])(
    'returns null for %j',
    (text) => {
      expect(parseDecimal(text, '.')).toBeNull();
    },
  );

  test('returns null for a number that overflows a double', () => {
    expect(parseDecimal('9'.repeat(400), '.')).toBeNull();
  });
});

describe.each([
  ['en-AU', '.'],
  ['en-IN', '.'],
  ['es-MX', '.'],
  ['es-ES', ','],
  ['de-DE', ','],
  ['fr-FR', ','],
  ['sv-SE', ','],
])('parseDecimal in %s', (languageTag, separator) => {
  const values = fc
    .tuple(fc.integer({ min: 0, max: 999_999_999_999 }), fc.integer({ min: 1, max: 12 }), fc.nat(3))
    .map(([digits, digitCount, decimals]) => (digits % 10 ** digitCount) / 10 ** decimals);

  test('reads back any number that Intl formats, with or without grouping', () => {
    fc.assert(
      fc.property(values, fc.boolean(), (value, useGrouping) => {
        const text = new Intl.NumberFormat(languageTag, { useGrouping }).format(value);
        expect(parseDecimal(text, separator)).toBe(value);
      }),
    );
  });

  test('reads back any double that formatDecimalInput formats', () => {
    fc.assert(
      fc.property(fc.double({ min: 0, noNaN: true, noDefaultInfinity: true }), (value) => {
        expect(parseDecimal(formatDecimalInput(value, separator), separator)).toBe(value);
      }),
    );
  });

  test('never parses a prefix', () => {
    fc.assert(
      fc.property(values, fc.stringMatching(/^[a-z%/-]{1,3}\d?$/), (value, suffix) => {
        expect(parseDecimal(formatDecimalInput(value, separator) + suffix, separator)).toBeNull();
      }),
    );
  });
});

test.each([
  [' ', null],
  ['abc', NaN],
  ['1,5', 3],
])('parseNumberField converts only a number: %j gives %p', (text, expected) => {
  expect(parseNumberField(text, '.', (value) => value * 2)).toBe(expected);
});

test('formatDecimalInput returns an empty string for null', () => {
  expect(formatDecimalInput(null, '.')).toBe('');
});

test('roundTo rounds a decimal half up although its double is below the half', () => {
  expect(roundTo(1.005, 2)).toBe(1.01);
});
