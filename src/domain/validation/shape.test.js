import { ANTIMERIDIAN_ORIGIN, buildRadialRing, buildRing, buildSquare } from '../../../test/shapes';
import { validateShape } from './shape';

const BOUNDARY = buildSquare({ size: 10 });
const HOLE = buildSquare({ x: 2, y: 2 });

const buildSquareOfArea = (areaM2) => buildRadialRing(4, () => Math.sqrt(areaM2 / 2));
const buildHoles = (count) =>
  Array.from({ length: count }, (_, index) => buildSquare({ x: 1 + index / 8, y: 1, size: 0.1 }));

test.each([
  ['a triangle', { boundary: buildRing('0,0 4,0 0,4') }],
  ['500 vertices', { boundary: buildRadialRing(500) }],
  ['100.5 m²', { boundary: buildSquareOfArea(100.5) }],
  ['50 holes', { boundary: BOUNDARY, holes: buildHoles(50) }],
  ['2,000 hole vertices', { boundary: buildRadialRing(8), holes: [buildRadialRing(2000, () => 100)] }],
])('validateShape accepts %s', (_, shape) => {
  expect(validateShape(shape)).toEqual({});
});

test('validateShape accepts a hole on the other side of the antimeridian', () => {
  const origin = ANTIMERIDIAN_ORIGIN;
  const shape = { boundary: buildSquare({ size: 10, origin }), holes: [buildSquare({ x: 3, y: 3, origin })] };
  expect(validateShape(shape)).toEqual({});
});

test.each([
  ['no vertices', 'tooFewVertices', []],
  ['the vertices A, B, A', 'tooFewVertices', buildRing('0,0 4,4 0,0')],
  ['501 vertices', 'tooManyVertices', buildRadialRing(501)],
  ['a latitude of 91', 'invalidCoordinates', [...BOUNDARY, { lat: 91, lng: 146 }]],
  ['a bow tie', 'selfIntersection', buildRing('0,0 4,4 4,0 0,4')],
  ['99.5 m²', 'areaTooSmall', buildSquareOfArea(99.5)],
])('validateShape refuses a boundary of %s with %s', (_, code, boundary) => {
  expect(validateShape({ boundary })).toMatchObject({ boundary: { code } });
});

test('validateShape applies the minimum area net of holes', () => {
  const shape = { boundary: buildSquareOfArea(150), holes: [buildSquareOfArea(60)] };
  expect(validateShape(shape)).toMatchObject({ boundary: { code: 'areaTooSmall' } });
});

test.each([
  ['has two vertices', 'holeTooFewVertices', buildRing('7,7 8,8')],
  ['crosses itself', 'holeSelfIntersection', buildRing('7,7 9,9 9,7 7,9')],
  ['crosses the boundary', 'holeOutsideBoundary', buildSquare({ x: 8, y: 8 })],
  ['touches the boundary', 'holeOutsideBoundary', buildRing('8,7 10,8 8,9')],
  ['lies outside the boundary', 'holeOutsideBoundary', buildSquare({ x: 20 })],
  ['surrounds the boundary', 'holeOutsideBoundary', buildSquare({ x: -1, y: -1, size: 12 })],
  ['crosses the first', 'holesOverlap', buildRing('1,3 7,3 7,4 1,4')],
  ['lies inside the first', 'holesOverlap', buildSquare({ x: 3, y: 3, size: 1 })],
  ['surrounds the first', 'holesOverlap', buildSquare({ x: 1, y: 1, size: 7 })],
])('validateShape refuses a second hole that %s with %s', (_, code, hole) => {
  expect(validateShape({ boundary: BOUNDARY, holes: [HOLE, hole] })).toMatchObject({ holes: { code, holeIndex: 1 } });
});

test('validateShape refuses a hole whose vertices are inside but whose edge spans a notch', () => {
  const shape = { boundary: buildRing('0,0 10,0 10,10 5,3 0,10'), holes: [buildRing('1,5 5,1 9,5')] };
  expect(validateShape(shape)).toMatchObject({ holes: { code: 'holeOutsideBoundary' } });
});

test('validateShape refuses 51 holes', () => {
  expect(validateShape({ boundary: BOUNDARY, holes: buildHoles(51) })).toEqual({
    holes: { code: 'tooManyHoles', maxCount: 50 },
  });
});

test('validateShape refuses 2,001 hole vertices', () => {
  expect(validateShape({ boundary: buildRadialRing(8), holes: [buildRadialRing(2001, () => 100)] })).toEqual({
    holes: { code: 'tooManyHoleVertices', maxCount: 2000 },
  });
});
