import * as fc from 'fast-check';
import { listAxisTicks } from './chartAxis';

test('listAxisTicks returns round values', () => {
  expect(listAxisTicks(15_120)).toEqual([0, 4000, 8000, 12_000, 16_000]);
});

test('the largest value reaches between half and all of the axis', () => {
  fc.assert(
    fc.property(fc.double({ min: 0.001, max: 1e12, noNaN: true }), (maxValue) => {
      const fraction = maxValue / listAxisTicks(maxValue).at(-1);
      expect(fraction).toBeGreaterThan(0.5);
      expect(fraction).toBeLessThanOrEqual(1);
    }),
  );
});
