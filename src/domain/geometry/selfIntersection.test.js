import { kinks } from '@turf/kinks';
import * as fc from 'fast-check';
import { buildFeature } from '../../../test/boundaryFiles';
import {
  ANTIMERIDIAN_ORIGIN,
  buildRadialRing,
  buildRing,
  buildSquare,
  simpleRingArbitrary,
} from '../../../test/shapes';
import { findCrossingEdges, hasSelfIntersection } from './selfIntersection';

test.each([
  ['a bow tie', '0,0 4,4 4,0 0,4'],
  ['a closing edge that crosses', '0,0 4,0 0,4 4,4'],
  ['a vertex on another edge', '0,0 4,0 4,4 2,0 0,4'],
  ['a repeated vertex', '0,0 2,2 4,0 4,4 2,2 0,4'],
  ['an edge that doubles back', '0,0 6,0 4,0 4,4 0,4'],
  ['three collinear vertices', '0,0 0,2 0,4'],
  ['the vertices A, B, A', '0,0 4,4 0,0'],
])('hasSelfIntersection is true for %s', (_, points) => {
  expect(hasSelfIntersection(buildRing(points))).toBe(true);
});

test.each([
  ['an unfinished trace of two vertices', '0,0 4,4'],
  ['a triangle', '0,0 4,0 0,4'],
  ['a vertex in the middle of a side', '0,0 2,0 4,0 4,4'],
  ['a consecutive duplicate vertex', '0,0 4,0 4,0 4,4'],
  ['a closing vertex', '0,0 4,0 4,4 0,0'],
  ['disjoint collinear edges', '0,0 2,0 2,2 4,2 4,0 6,0 6,4 0,4'],
  ['a vertex 1 cm from an edge', '0,0 4,0 4,4 2,0.0001 0,4'],
])('hasSelfIntersection is false for %s', (_, points) => {
  expect(hasSelfIntersection(buildRing(points))).toBe(false);
});

test('hasSelfIntersection is false for a concave ring across the antimeridian', () => {
  expect(hasSelfIntersection(buildRing('0,0 4,1 3,2 4,4 0,3 1,2', ANTIMERIDIAN_ORIGIN))).toBe(false);
});

test('findCrossingEdges returns the indexes of the two edges that cross', () => {
  const [first, second, third, fourth] = buildSquare();
  expect(findCrossingEdges([first, third, second, fourth])).toEqual([0, 2]);
});

test('findCrossingEdges counts a duplicate vertex in its indexes', () => {
  expect(findCrossingEdges(buildRing('0,0 0,0 4,4 4,0 0,4'))).toEqual([1, 3]);
});

test('findCrossingEdges finds nothing in a simple ring', () => {
  fc.assert(fc.property(simpleRingArbitrary, (ring) => expect(findCrossingEdges(ring)).toEqual([])));
});

test('hasSelfIntersection agrees with @turf/kinks on vertices in general position', () => {
  const vertices = buildRadialRing(23, (index) => 100 + ((index * 137) % 400));
  fc.assert(
    fc.property(fc.shuffledSubarray(vertices, { minLength: 3, maxLength: 7 }), (ring) => {
      expect(hasSelfIntersection(ring)).toBe(kinks(buildFeature([ring])).features.length > 0);
    }),
  );
});
