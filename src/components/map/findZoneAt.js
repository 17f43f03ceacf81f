import { calculateAreaM2 } from '../../domain/geometry/area';
import { isInsideRing } from '../../domain/geometry/containment';

/** Returns the smallest zone that contains `coordinate`, so that a zone inside a larger one can be tapped. */
export function findZoneAt(coordinate, zones) {
  const containsCoordinate = (ring) => isInsideRing(coordinate, ring);
  const [smallestZone] = zones
    .filter(({ boundary, holes }) => containsCoordinate(boundary) && !holes.some(containsCoordinate))
    .sort((first, second) => calculateAreaM2(first.boundary) - calculateAreaM2(second.boundary));
  return smallestZone ?? null;
}
