import { calculateDepthMm } from './depth';

test('calculateDepthMm gives 3 mm for 300 m³ on 10 ha', () => {
  expect(calculateDepthMm(300, 10)).toBe(3);
});

test('calculateDepthMm returns null for an area of 0', () => {
  expect(calculateDepthMm(300, 0)).toBeNull();
});
