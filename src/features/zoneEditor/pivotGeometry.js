import { createLocalPlane } from '../../domain/geometry/localPlane';
import { calculateDistanceM, findDestination } from '../../domain/geometry/pivot';

export const MIN_RADIUS_M = 10;
export const MAX_RADIUS_M = 3000;

const FULL_CIRCLE_HANDLE_BEARING = 90;

export const isPartCircle = (pivot) => pivot.startBearing !== null;

/** Rounds to whole meters within the limits. */
export const constrainRadius = (radiusM) => Math.min(Math.max(Math.round(radiusM), MIN_RADIUS_M), MAX_RADIUS_M);

/** Returns the coordinate of each of the pivot's handles, keyed by the parameter that it changes. */
export function getPivotHandleCoordinates(pivot) {
  const { center, radiusM, startBearing, endBearing } = pivot;
  const findOnCircle = (bearing) => findDestination(center, bearing, radiusM);
  if (!isPartCircle(pivot)) {
    return { center, radiusM: findOnCircle(FULL_CIRCLE_HANDLE_BEARING) };
  }
  return {
    center,
    radiusM: findOnCircle((startBearing + endBearing) / 2 + (endBearing > startBearing ? 0 : 180)),
    startBearing: findOnCircle(startBearing),
    endBearing: findOnCircle(endBearing),
  };
}

/** Returns the value that `parameter` takes when its handle is dragged to `coordinate`. */
export function measurePivotParameter({ center }, parameter, coordinate) {
  if (parameter === 'center') {
    return coordinate;
  }
  if (parameter === 'radiusM') {
    return constrainRadius(calculateDistanceM(center, coordinate));
  }
  const [eastM, northM] = createLocalPlane(center).projectVertex(coordinate);
  return Math.round((Math.atan2(eastM, northM) * 180) / Math.PI + 360) % 360;
}
