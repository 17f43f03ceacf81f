import { getCurrencyExponent, isCurrencyCode, toMajorUnits, toMinorUnits } from './money';

test.each([
  ['JPY', 0],
  ['AUD', 2],
  ['KWD', 3],
])('getCurrencyExponent(%s) is %i', (currency, expected) => {
  expect(getCurrencyExponent(currency)).toBe(expected);
});

test.each([
  ['AUD', true],
  ['aud', false],
  ['ABC', false],
])('isCurrencyCode(%s) is %s', (currency, expected) => {
  expect(isCurrencyCode(currency)).toBe(expected);
});

describe.each([
  ['JPY', 1500, 1500],
  ['AUD', 19.99, 1999],
  ['KWD', 1.234, 1234],
])('%s %p', (currency, amount, minorUnits) => {
  test('toMinorUnits applies the exponent', () => {
    expect(toMinorUnits(amount, currency)).toBe(minorUnits);
  });

  test('toMajorUnits reverses it', () => {
    expect(toMajorUnits(minorUnits, currency)).toBe(amount);
  });
});

test('toMinorUnits rounds half up in decimal arithmetic', () => {
  expect(toMinorUnits(1.005, 'AUD')).toBe(101);
});

test('toMinorUnits keeps the requested decimals of a rate', () => {
  expect(toMinorUnits(0.045, 'AUD', 4)).toBe(4.5);
});
