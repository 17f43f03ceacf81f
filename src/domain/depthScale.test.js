import { buildDepthScale, getDepthClass } from './depthScale';

test.each([
  [0, { stepMm: 1, classCount: 0 }],
  [3, { stepMm: 1, classCount: 3 }],
  [126, { stepMm: 30, classCount: 5 }],
  [500, { stepMm: 100, classCount: 5 }],
  [501, { stepMm: 200, classCount: 3 }],
  [1e6, { stepMm: 500, classCount: 5 }],
])('buildDepthScale covers %d mm with round limits', (maxDepthMm, expected) => {
  expect(buildDepthScale(maxDepthMm)).toEqual(expected);
});

test.each([
  [0, 0],
  [0.01, 1],
  [100, 1],
  [100.1, 2],
  [1e6, 5],
])('getDepthClass puts %d mm in class %d of a 100 mm scale', (depthMm, expected) => {
  expect(getDepthClass(depthMm, { stepMm: 100 })).toBe(expected);
});
