import polylabel from 'polylabel';
import { calculatePlanarArea, createLocalPlane } from './localPlane';

const RELATIVE_PRECISION = 0.02;
const MIN_PRECISION_M = 0.1;

/** Returns the `{ lat, lng }` inside `shape` that is furthest from its boundary and holes. */
export function findLabelPosition(shape) {
  const plane = createLocalPlane(shape.boundary[0]);
  const polygon = plane.projectShape(shape);
  const sizeM = Math.sqrt(Math.abs(calculatePlanarArea(polygon)));
  return plane.unprojectPoint(polylabel(polygon, Math.max(sizeM * RELATIVE_PRECISION, MIN_PRECISION_M)));
}
