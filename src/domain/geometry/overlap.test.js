import { ANTIMERIDIAN_ORIGIN, buildRing, buildShape, buildSquare } from '../../../test/shapes';
import { calculateUnionAreaHa, findOverlappingZones, hasOverlappingZones } from './overlap';

const buildSquareZone = (options) => buildShape(buildSquare(options));
const ZONE = buildSquareZone();

test.each([
  ['the same land', {}],
  ['2% of its area', { x: 3.92 }],
  ['all of a shape that is under 1% of the zone', { x: 1, y: 1, size: 0.25 }],
])('findOverlappingZones returns a zone that shares %s', (_, options) => {
  expect(findOverlappingZones(buildSquareZone(options), [ZONE])).toEqual([ZONE]);
});

test.each([
  ['nothing', { x: 9 }],
  ['an edge', { x: 4 }],
  ['0.5% of its area', { x: 3.98 }],
])('findOverlappingZones omits a zone that shares %s', (_, options) => {
  expect(findOverlappingZones(buildSquareZone(options), [ZONE])).toEqual([]);
});

test('findOverlappingZones omits a zone whose hole contains the shape', () => {
  const surroundingZone = buildShape(buildSquare({ x: -2, y: -2, size: 8 }), [ZONE.boundary]);
  expect(findOverlappingZones(ZONE, [surroundingZone])).toEqual([]);
});

test('findOverlappingZones compares shapes on either side of the antimeridian', () => {
  const zone = buildSquareZone({ origin: ANTIMERIDIAN_ORIGIN });
  expect(findOverlappingZones(buildSquareZone({ x: 3, origin: ANTIMERIDIAN_ORIGIN }), [zone])).toEqual([zone]);
});

test('findOverlappingZones returns nothing for an unfinished trace', () => {
  expect(findOverlappingZones({ boundary: [], holes: [] }, [ZONE])).toEqual([]);
});

test('hasOverlappingZones is false for zones that share a diagonal edge', () => {
  expect(hasOverlappingZones([buildShape(buildRing('0,0 4,0 4,4')), buildShape(buildRing('1,1 3,3 0,4'))])).toBe(false);
});

test('hasOverlappingZones is true when any two zones overlap', () => {
  expect(hasOverlappingZones([ZONE, buildSquareZone({ x: 9 }), buildSquareZone({ x: 2 })])).toBe(true);
});

test('calculateUnionAreaHa sums the stored areas of disjoint zones', () => {
  const zones = [
    { ...ZONE, areaHa: 10.01 },
    { ...buildSquareZone({ x: 4 }), areaHa: 10.02 },
  ];
  expect(calculateUnionAreaHa(zones)).toBe(20.03);
});

test('calculateUnionAreaHa is the stored area of a zone that contains the others', () => {
  expect(calculateUnionAreaHa([buildSquareZone({ size: 2 }), ZONE])).toBe(ZONE.areaHa);
});

test('calculateUnionAreaHa counts land under three zones once', () => {
  const zones = [0, 1, 2].map((x) => ({ ...buildSquareZone({ x }), areaHa: 16 }));
  expect(calculateUnionAreaHa(zones)).toBe(24);
});
