import { getCurrencyOptions, getMonthOptions } from './farmOptions';

afterEach(() => jest.restoreAllMocks());

test('getMonthOptions names the months when formatToParts finds none, as on iOS', () => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockReturnValue([]);
  expect(getMonthOptions('es')[6]).toEqual({ value: 7, label: 'julio' });
});

const listCodes = (currentCurrency) => getCurrencyOptions(currentCurrency).map(({ value }) => value);

describe('getCurrencyOptions', () => {
  test('lists the current currency once, first', () => {
    expect(listCodes('NZD').lastIndexOf('NZD')).toBe(0);
  });

  test.each(['XAU', 'XXX', 'USN'])('omits %s, which is no currency', (code) => {
    expect(listCodes('NZD')).not.toContain(code);
  });

  test('lists the CFA franc, whose code also starts with X', () => {
    expect(listCodes('NZD')).toContain('XOF');
  });
});
