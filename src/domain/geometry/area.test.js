import * as fc from 'fast-check';
import {
  ANTIMERIDIAN_ORIGIN,
  buildRadialRing,
  buildRing,
  buildSquare,
  simpleRingArbitrary,
} from '../../../test/shapes';
import { calculateAreaHa, calculateAreaM2, calculatePerimeterM } from './area';
import { estimateAreaM2 } from './localPlane';

const RECTANGLE = [
  { lat: -19.603, lng: 147.4 },
  { lat: -19.603, lng: 147.403 },
  { lat: -19.6, lng: 147.403 },
  { lat: -19.6, lng: 147.4 },
];

test.each([
  ['counterclockwise', RECTANGLE],
  ['clockwise', [...RECTANGLE].reverse()],
])('calculateAreaHa gives the ellipsoidal 10.45 ha, not the spherical 10.48, for a %s rectangle', (_, ring) => {
  expect(calculateAreaHa(ring)).toBe(10.45);
});

test('calculateAreaM2 subtracts holes', () => {
  const netAreaM2 = calculateAreaM2(buildSquare(), [buildSquare({ x: 1, y: 1, size: 2 })]);
  expect(netAreaM2 / calculateAreaM2(buildSquare())).toBeCloseTo(0.75, 6);
});

test('calculateAreaM2 gives the same area across the antimeridian as elsewhere on that latitude', () => {
  const expectedAreaM2 = calculateAreaM2(buildSquare({ origin: { ...ANTIMERIDIAN_ORIGIN, lng: 10 } }));
  expect(calculateAreaM2(buildSquare({ origin: ANTIMERIDIAN_ORIGIN }))).toBeCloseTo(expectedAreaM2, 2);
});

test.each([0, 1, 2])('calculateAreaM2 is 0 for %i vertices', (vertexCount) => {
  expect(calculateAreaM2(buildRing('0,0 4,4').slice(0, vertexCount))).toBe(0);
});

test('calculateAreaM2 does not depend on the direction or the first vertex', () => {
  fc.assert(
    fc.property(simpleRingArbitrary, (ring) => {
      expect(calculateAreaM2([...ring.slice(1), ring[0]].reverse())).toBeCloseTo(calculateAreaM2(ring), 1);
    }),
  );
});

test('estimateAreaM2 is within 1% of the geodesic area', () => {
  fc.assert(
    fc.property(simpleRingArbitrary, (boundary) => {
      expect(Math.abs(estimateAreaM2({ boundary }) / calculateAreaM2(boundary) - 1)).toBeLessThan(0.01);
    }),
  );
});

test('calculatePerimeterM includes the closing edge', () => {
  expect(calculatePerimeterM(buildRadialRing(6, () => 100))).toBeCloseTo(600, 2);
});
