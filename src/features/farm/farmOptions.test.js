import { getMonthOptions } from './farmOptions';

afterEach(() => jest.restoreAllMocks());

test('getMonthOptions names the months when formatToParts finds none, as on iOS', () => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockReturnValue([]);
  expect(getMonthOptions('es')[6]).toEqual({ value: 7, label: 'julio' });
});
