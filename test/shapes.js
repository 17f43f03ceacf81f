import * as fc from 'fast-check';
import { calculateAreaHa } from '../src/domain/geometry/area';
import { findDestination } from '../src/domain/geometry/pivot';
import { wrapLongitude } from '../src/domain/geometry/ring';

export const FARM_ORIGIN = { lat: -34.5, lng: 146 };

// About 100 m. A power of two keeps collinear grid points exactly collinear.
const GRID_STEP_DEGREES = 1 / 1024;

/** Two grid steps west of the antimeridian. */
export const ANTIMERIDIAN_ORIGIN = { lat: -16.75, lng: 180 - 2 * GRID_STEP_DEGREES };

/** Builds a ring from grid steps east and north of `origin`, written as in SVG: '0,0 4,0 4,4'. */
export function buildRing(points, origin = FARM_ORIGIN) {
  return points.split(' ').map((point) => {
    const [x, y] = point.split(',').map(Number);
    return { lat: origin.lat + y * GRID_STEP_DEGREES, lng: wrapLongitude(origin.lng + x * GRID_STEP_DEGREES) };
  });
}

/** Builds a counterclockwise ring, in grid steps from `origin`. */
export function buildSquare({ x = 0, y = 0, size = 4, origin } = {}) {
  return buildRing(`${x},${y} ${x + size},${y} ${x + size},${y + size} ${x},${y + size}`, origin);
}

/** Builds a ring of evenly spaced bearings, where `getRadiusM` takes a vertex's index. */
export function buildRadialRing(vertexCount, getRadiusM = () => 400, center = FARM_ORIGIN) {
  return Array.from({ length: vertexCount }, (_, index) =>
    findDestination(center, (360 * index) / vertexCount, getRadiusM(index)),
  );
}

export function buildShape(boundary, holes = []) {
  return { boundary, holes, areaHa: calculateAreaHa(boundary, holes) };
}

const generateDegrees = (limit) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1e6);

export const vertexArbitrary = fc.record({ lat: generateDegrees(70), lng: generateDegrees(180) });

/** Rings that never cross themselves, anywhere that is farmed. */
export const simpleRingArbitrary = fc
  .tuple(fc.array(fc.integer({ min: 50, max: 1000 }), { minLength: 3, maxLength: 40, size: 'max' }), vertexArbitrary)
  .map(([radiiM, center]) => buildRadialRing(radiiM.length, (index) => radiiM[index], center));
