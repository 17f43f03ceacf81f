import polylabel from 'polylabel';
import { createLocalPlane, estimateAreaM2 } from './localPlane';

const RELATIVE_PRECISION = 0.02;
const MIN_PRECISION_M = 0.1;

/** Returns the `{ lat, lng }` inside `shape` that is furthest from its boundary and holes. */
export function findLabelPosition(shape) {
  const plane = createLocalPlane(shape.boundary[0]);
  const sizeM = Math.sqrt(Math.abs(estimateAreaM2(shape)));
  const precisionM = Math.max(sizeM * RELATIVE_PRECISION, MIN_PRECISION_M);
  return plane.unprojectPoint(polylabel(plane.projectShape(shape), precisionM));
}
