import { findUsualDurationsH } from './usualDurations';

test('findUsualDurationsH returns the three most frequent durations in ascending order', () => {
  expect(findUsualDurationsH([5, 5, 8, 8, 8, 8, 1.5, 1.5, 1.5, 3, 3, 3])).toEqual([1.5, 3, 8]);
});

test('findUsualDurationsH ignores a duration that occurs once', () => {
  expect(findUsualDurationsH([2.2])).toEqual([6, 12, 24]);
});

test('findUsualDurationsH completes the list with distinct defaults', () => {
  expect(findUsualDurationsH([6, 6, 3, 3])).toEqual([3, 6, 12]);
});
