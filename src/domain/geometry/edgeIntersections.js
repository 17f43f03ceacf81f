import { orient2d } from 'robust-predicates';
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
      const minX = x1 < x2 ? x1 : x2;
      const maxX = x1 < x2 ? x2 : x1;
      const minY = y1 < y2 ? y1 : y2;
      const maxY = y1 < y2 ? y2 : y1;
      edges.push({ minX, maxX, minY, maxY, edgeCount: 1, x1, y1, x2, y2, groupIndex, index, nextEdge: null });
    }
  }
  for (let index = 0; index < edges.length; index += 1) {
    edges[index].nextEdge = edges[(index + 1) % edges.length];
  }
  return edges;
}

/** Builds a binary tree of bounding boxes whose leaves are the edges. Consecutive edges are close, so no sort is needed. */
function buildBoxTree(edges, startIndex, endIndex) {
  const edgeCount = endIndex - startIndex;
  if (edgeCount === 1) {
    return edges[startIndex];
  }
  const middleIndex = startIndex + (edgeCount >> 1);
  const left = buildBoxTree(edges, startIndex, middleIndex);
  const right = buildBoxTree(edges, middleIndex, endIndex);
  return {
    minX: left.minX < right.minX ? left.minX : right.minX,
    maxX: left.maxX > right.maxX ? left.maxX : right.maxX,
    minY: left.minY < right.minY ? left.minY : right.minY,
    maxY: left.maxY > right.maxY ? left.maxY : right.maxY,
    edgeCount,
    left,
    right,
  };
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

/** Requires that the bounding boxes of the edges intersect, which decides the collinear case. */
function areEdgesIntersecting(first, second) {
  if (first.nextEdge === second) {
    return isDoubledBack(first);
  }
  if (second.nextEdge === first) {
    return isDoubledBack(second);
  }
  return !isOnOneSide(first, second) && !isOnOneSide(second, first);
}

function collectPairsBetween(first, second, pairs) {
  if (first.minX > second.maxX || second.minX > first.maxX || first.minY > second.maxY || second.minY > first.maxY) {
    return;
  }
  if (first.edgeCount > second.edgeCount) {
    collectPairsBetween(first.left, second, pairs);
    collectPairsBetween(first.right, second, pairs);
  } else if (second.edgeCount > 1) {
    collectPairsBetween(first, second.left, pairs);
    collectPairsBetween(first, second.right, pairs);
  } else if (areEdgesIntersecting(first, second)) {
    pairs.push([first, second]);
  }
}

function collectPairsWithin(node, pairs) {
  if (node.edgeCount > 1) {
    collectPairsWithin(node.left, pairs);
    collectPairsWithin(node.right, pairs);
    collectPairsBetween(node.left, node.right, pairs);
  }
}

/**
 * Returns each pair of `edges` that cross, touch or overlap, apart from the vertex that joins adjacent edges.
 * The two edges of a pair are in the order of `edges`.
 */
export function findIntersectingPairs(edges) {
  const pairs = [];
  if (edges.length > 0) {
    collectPairsWithin(buildBoxTree(edges, 0, edges.length), pairs);
  }
  return pairs;
}

/** Returns the intersecting pairs among the edges of `rings`. An edge's `groupIndex` is the index of its ring. */
export function findRingIntersections(rings) {
  const edgesByRing = rings.map((ring, ringIndex) => buildEdges(ring, ringIndex, rings[0][0].lng));
  return findIntersectingPairs(edgesByRing.flat());
}
