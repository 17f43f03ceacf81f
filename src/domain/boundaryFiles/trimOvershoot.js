import { calculateDistanceM } from '../geometry/pivot';
import { hasSelfIntersection } from '../geometry/selfIntersection';
import { MIN_VERTEX_COUNT } from '../limits';
import { MAX_CLOSING_GAP_M } from './listPolygons';

/**
 * A boundary that was walked or driven often passes its start, and so crosses itself. Returns `ring` without the last
 * vertices that lie within MAX_CLOSING_GAP_M of its first, if that removes the crossing, and otherwise unchanged.
 */
export function trimOvershoot(ring) {
  if (!hasSelfIntersection(ring)) {
    return ring;
  }
  const lastIndex = ring.findLastIndex((vertex) => calculateDistanceM(vertex, ring[0]) > MAX_CLOSING_GAP_M);
  const trimmedRing = ring.slice(0, lastIndex + 1);
  return trimmedRing.length < MIN_VERTEX_COUNT || hasSelfIntersection(trimmedRing) ? ring : trimmedRing;
}
