import { MIN_VERTEX_COUNT } from '../limits';
import { findRingIntersections } from './edgeIntersections';

/**
 * Returns the ascending indexes of the edges that cross, touch or double back on another.
 * Edge `i` runs from `ring[i]` to the next vertex.
 */
export function findCrossingEdges(ring) {
  if (ring.length < MIN_VERTEX_COUNT) {
    return [];
  }
  const indexes = findRingIntersections([ring]).flatMap(([first, second]) => [first.index, second.index]);
  return [...new Set(indexes)].sort((first, second) => first - second);
}

export function hasSelfIntersection(ring) {
  return findCrossingEdges(ring).length > 0;
}
