import { getBackoffDelayMs } from './backoff';

afterEach(() => jest.restoreAllMocks());

test('the delay doubles with each failure up to five minutes', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  expect([1, 2, 3, 9, 2000].map(getBackoffDelayMs)).toEqual([2000, 4000, 8000, 300_000, 300_000]);
});

test('jitter shortens the delay by at most half', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  expect(getBackoffDelayMs(3)).toBe(4000);
});
