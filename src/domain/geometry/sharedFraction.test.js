import * as fc from 'fast-check';
import { buildRadialRing, buildRing, buildShape, buildSquare, FARM_ORIGIN } from '../../../test/shapes';
import { calculateAreaM2 } from './area';
import { calculateSharedFraction } from './sharedFraction';

const concentricRingArbitrary = fc
  .array(fc.integer({ min: 50, max: 500 }), { minLength: 3 })
  .map((radiiM) => buildRadialRing(radiiM.length, (index) => radiiM[index]));

function interpolateVertex(start, end, fraction) {
  return { lat: start.lat + (end.lat - start.lat) * fraction, lng: start.lng + (end.lng - start.lng) * fraction };
}

test('calculateSharedFraction is exact where edges cross between vertices', () => {
  const diamond = buildShape(buildRing('2,-1 5,2 2,5 -1,2'));
  expect(calculateSharedFraction(buildShape(buildSquare()), [diamond])).toBeCloseTo(14 / 16, 9);
});

test('calculateSharedFraction gives the same shared area from either shape', () => {
  const calculateSharedAreaM2 = (boundary, otherBoundary) =>
    calculateSharedFraction({ boundary }, [{ boundary: otherBoundary }]) * calculateAreaM2(boundary);
  fc.assert(
    fc.property(concentricRingArbitrary, concentricRingArbitrary, (first, second) => {
      expect(calculateSharedAreaM2(first, second) / calculateSharedAreaM2(second, first)).toBeCloseTo(1, 3);
    }),
  );
});

test('calculateSharedFraction is 1 for a triangle snapped to the inside of an edge', () => {
  fc.assert(
    fc.property(concentricRingArbitrary, (boundary) => {
      const snappedVertices = [0.1, 0.7].map((fraction) => interpolateVertex(boundary[0], boundary[1], fraction));
      const triangle = { boundary: [...snappedVertices, FARM_ORIGIN] };
      expect(calculateSharedFraction(triangle, [{ boundary }])).toBeCloseTo(1, 6);
    }),
  );
});
