import { orient2d } from 'robust-predicates';
import { findNearbyEdgePairs } from './nearbyEdges';
import { unwrapLongitude } from './ring';

// Edges are straight in longitude (x) and latitude (y), and orientation tests are exact. The server tests the same way.
// This runs on every drag step in an interpreter, hence the indexed loops and flat objects.

/** Returns the edges of nonzero length. Each has the `index` of its first vertex and the caller's `groupIndex`. */
export function buildEdges(ring, groupIndex, referenceLng) {
  const edges = [];
  for (let index = 0; index < ring.length; index += 1) {
    const start = ring[index];
    const end = ring[(index + 1) % ring.length];
    const x1 = unwrapLongitude(start.lng, referenceLng);
    const x2 = unwrapLongitude(end.lng, referenceLng);
    const y1 = start.lat;
    const y2 = end.lat;
    if (x1 !== x2 || y1 !== y2) {
      edges.push({ x1, y1, x2, y2, groupIndex, index, nextEdge: null });
    }
  }
  for (let index = 0; index < edges.length; index += 1) {
    edges[index].nextEdge = edges[(index + 1) % edges.length];
  }
  return edges;
}

function isDoubledBack({ x1, y1, x2, y2, nextEdge }) {
  const dotProduct = (x2 - x1) * (nextEdge.x2 - x2) + (y2 - y1) * (nextEdge.y2 - y2);
  return dotProduct < 0 && orient2d(x1, y1, x2, y2, nextEdge.x2, nextEdge.y2) === 0;
}

function isOnOneSide(edge, { x1, y1, x2, y2 }) {
  const startSide = orient2d(x1, y1, x2, y2, edge.x1, edge.y1);
  const endSide = orient2d(x1, y1, x2, y2, edge.x2, edge.y2);
  return (startSide > 0 && endSide > 0) || (startSide < 0 && endSide < 0);
}

function areRangesDisjoint(firstStart, firstEnd, secondStart, secondEnd) {
  return (
    Math.max(firstStart, firstEnd) < Math.min(secondStart, secondEnd) ||
    Math.max(secondStart, secondEnd) < Math.min(firstStart, firstEnd)
  );
}

function areEdgesIntersecting(first, second) {
  if (first.nextEdge === second) {
    return isDoubledBack(first);
  }
  if (second.nextEdge === first) {
    return isDoubledBack(second);
  }
  const isSeparated =
    areRangesDisjoint(first.x1, first.x2, second.x1, second.x2) ||
    areRangesDisjoint(first.y1, first.y2, second.y1, second.y2) ||
    isOnOneSide(first, second) ||
    isOnOneSide(second, first);
  return !isSeparated;
}

/**
 * Returns each pair of `edges` that cross, touch or overlap, apart from the vertex that joins adjacent edges.
 * The two edges of a pair are in the order of `edges`.
 */
export function findIntersectingPairs(edges) {
  return findNearbyEdgePairs(edges, areEdgesIntersecting);
}

/** Returns the intersecting pairs among the edges of `rings`. An edge's `groupIndex` is the index of its ring. */
export function findRingIntersections(rings) {
  const edgesByRing = rings.map((ring, ringIndex) => buildEdges(ring, ringIndex, rings[0][0].lng));
  return findIntersectingPairs(edgesByRing.flat());
}
