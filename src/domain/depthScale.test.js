import * as fc from 'fast-check';
import { buildDepthScale, getDepthClass, MAX_DEPTH_CLASS_COUNT } from './depthScale';

test.each([
  [0, { stepMm: 1, classCount: 0 }],
  [3, { stepMm: 1, classCount: 3 }],
  [126, { stepMm: 30, classCount: 5 }],
  [500, { stepMm: 100, classCount: 5 }],
  [501, { stepMm: 200, classCount: 3 }],
])('buildDepthScale covers %d mm with round limits', (maxDepthMm, expected) => {
  expect(buildDepthScale(maxDepthMm)).toEqual(expected);
});

test('buildDepthScale never exceeds the class limit', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e9 }), (maxDepthMicrometers) => {
      expect(buildDepthScale(maxDepthMicrometers / 1000).classCount).toBeLessThanOrEqual(MAX_DEPTH_CLASS_COUNT);
    }),
  );
});

test.each([
  [0, 0],
  [0.01, 1],
  [100, 1],
  [100.1, 2],
])('getDepthClass puts %d mm in class %d of a 100 mm scale', (depthMm, expected) => {
  expect(getDepthClass(depthMm, { stepMm: 100 })).toBe(expected);
});
