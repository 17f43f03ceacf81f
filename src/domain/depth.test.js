import { calculateDepthMm } from './depth';

test('calculateDepthMm gives 3 mm for 300 m³ on 10 ha', () => {
  expect(calculateDepthMm(300, 10)).toBe(3);
});

test('calculateDepthMm returns null for an area of 0', () => {
  expect(calculateDepthMm(300, 0)).toBeNull();
});

test('calculateDepthMm gives exactly 1.25 mm for 343 m³ on 27.44 ha, which then rounds up', () => {
  expect(calculateDepthMm(343, 27.44)).toBe(1.25);
});
