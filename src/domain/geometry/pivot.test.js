import * as fc from 'fast-check';
import { FARM_ORIGIN, vertexArbitrary } from '../../../test/shapes';
import { calculateAreaM2 } from './area';
import { buildPivotRing } from './pivot';
import { hasSelfIntersection } from './selfIntersection';

const PIVOT = { center: FARM_ORIGIN, radiusM: 400 };

const pivotArbitrary = fc
  .record({
    center: vertexArbitrary,
    radiusM: fc.integer({ min: 20, max: 2000 }),
    startBearing: fc.integer({ min: 0, max: 359 }),
    sweepDegrees: fc.integer({ min: 1, max: 360 }),
  })
  .map((pivot) => ({ ...pivot, endBearing: (pivot.startBearing + pivot.sweepDegrees) % 360 }));

test('buildPivotRing is within 0.1% of the true area of any circle or sector', () => {
  fc.assert(
    fc.property(pivotArbitrary, (pivot) => {
      const trueAreaM2 = (Math.PI * pivot.radiusM ** 2 * pivot.sweepDegrees) / 360;
      expect(Math.abs(calculateAreaM2(buildPivotRing(pivot)) / trueAreaM2 - 1)).toBeLessThan(0.001);
    }),
  );
});

test('buildPivotRing never crosses itself', () => {
  fc.assert(fc.property(pivotArbitrary, (pivot) => expect(hasSelfIntersection(buildPivotRing(pivot))).toBe(false)));
});

test.each([
  ['no bearings', {}],
  ['one bearing', { startBearing: 90 }],
  ['equal bearings', { startBearing: 90, endBearing: 90 }],
  ['the bearings 0 and 360', { startBearing: 0, endBearing: 360 }],
])('buildPivotRing gives a full circle of 82 vertices for %s', (_, bearings) => {
  expect(buildPivotRing({ ...PIVOT, ...bearings })).toHaveLength(82);
});

test('buildPivotRing sweeps clockwise through north from 280° to 80°', () => {
  const [, ...arc] = buildPivotRing({ ...PIVOT, startBearing: 280, endBearing: 80 });
  expect(arc.filter((vertex) => vertex.lat <= FARM_ORIGIN.lat)).toEqual([]);
});
