// About 0.1 mm, which exceeds any rounding error of the rotation.
const BOX_MARGIN_DEGREES = 1e-9;

function findLongestEdgeAngle(edges) {
  let longestEdge = edges[0];
  let maxSquaredLength = 0;
  for (const edge of edges) {
    const squaredLength = (edge.x2 - edge.x1) ** 2 + (edge.y2 - edge.y1) ** 2;
    if (squaredLength > maxSquaredLength) {
      longestEdge = edge;
      maxSquaredLength = squaredLength;
    }
  }
  return Math.atan2(longestEdge.y2 - longestEdge.y1, longestEdge.x2 - longestEdge.x1);
}

/** The axis `u` runs along the longest edge and `v` across it, so a field's bays get narrow boxes at any bearing. */
function buildEdgeBoxes(edges) {
  const angle = findLongestEdgeAngle(edges);
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return edges.map((edge) => {
    const u1 = edge.x1 * cosine + edge.y1 * sine;
    const u2 = edge.x2 * cosine + edge.y2 * sine;
    const v1 = edge.y1 * cosine - edge.x1 * sine;
    const v2 = edge.y2 * cosine - edge.x2 * sine;
    return {
      minU: u1 < u2 ? u1 : u2,
      maxU: (u1 < u2 ? u2 : u1) + BOX_MARGIN_DEGREES,
      minV: v1 < v2 ? v1 : v2,
      maxV: (v1 < v2 ? v2 : v1) + BOX_MARGIN_DEGREES,
      edgeCount: 1,
      edge,
    };
  });
}

/** Builds a binary tree whose leaves are `boxes`. Consecutive edges are close together, so no sort is needed. */
function buildBoxTree(boxes, startIndex, endIndex) {
  const edgeCount = endIndex - startIndex;
  if (edgeCount === 1) {
    return boxes[startIndex];
  }
  const middleIndex = startIndex + Math.floor(edgeCount / 2);
  const left = buildBoxTree(boxes, startIndex, middleIndex);
  const right = buildBoxTree(boxes, middleIndex, endIndex);
  return {
    minU: left.minU < right.minU ? left.minU : right.minU,
    maxU: left.maxU > right.maxU ? left.maxU : right.maxU,
    minV: left.minV < right.minV ? left.minV : right.minV,
    maxV: left.maxV > right.maxV ? left.maxV : right.maxV,
    edgeCount,
    left,
    right,
  };
}

/** Returns the pairs of `edges`, each in their order, whose bounding boxes meet and for which `isMatch` is true. */
export function findNearbyEdgePairs(edges, isMatch) {
  const pairs = [];

  function collectPairsBetween(first, second) {
    if (first.minU > second.maxU || second.minU > first.maxU || first.minV > second.maxV || second.minV > first.maxV) {
      return;
    }
    if (first.edgeCount > second.edgeCount) {
      collectPairsBetween(first.left, second);
      collectPairsBetween(first.right, second);
    } else if (second.edgeCount > 1) {
      collectPairsBetween(first, second.left);
      collectPairsBetween(first, second.right);
    } else if (isMatch(first.edge, second.edge)) {
      pairs.push([first.edge, second.edge]);
    }
  }

  function collectPairsWithin(node) {
    if (node.edgeCount > 1) {
      collectPairsWithin(node.left);
      collectPairsWithin(node.right);
      collectPairsBetween(node.left, node.right);
    }
  }

  if (edges.length > 0) {
    collectPairsWithin(buildBoxTree(buildEdgeBoxes(edges), 0, edges.length));
  }
  return pairs;
}
