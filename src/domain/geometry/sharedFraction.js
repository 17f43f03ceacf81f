import { getBounds } from './bounds';
import { buildEdges, findIntersectingPairs } from './edgeIntersections';
import { getRings } from './ring';

// Polygon clipping libraries throw on some nearly collinear edges, which snapping to a neighbor produces.
// Only an area is needed, so this sums horizontal strips instead. No edge starts, ends or crosses another within a
// strip, which makes the width at its middle, times its height, exact.

const getMinY = (edge) => Math.min(edge.y1, edge.y2);
const getMaxY = (edge) => Math.max(edge.y1, edge.y2);

function findCrossingY([first, second]) {
  const getOffset = (x, y) => (second.x2 - second.x1) * (y - second.y1) - (second.y2 - second.y1) * (x - second.x1);
  const startOffset = getOffset(first.x1, first.y1);
  const endOffset = getOffset(first.x2, first.y2);
  const fraction = startOffset === endOffset ? 0 : startOffset / (startOffset - endOffset);
  return first.y1 + fraction * (first.y2 - first.y1);
}

/** Returns the strips between `minY` and `maxY`, each with the edges that span it. */
function splitIntoStrips(edges, minY, maxY) {
  const edgesInRange = edges.filter((edge) => getMaxY(edge) >= minY && getMinY(edge) <= maxY);
  const allYs = [...edgesInRange.map((edge) => edge.y1), ...findIntersectingPairs(edgesInRange).map(findCrossingY)];
  const ys = [...new Set(allYs)].filter((y) => y >= minY && y <= maxY).sort((first, second) => first - second);
  const pendingEdges = edgesInRange.sort((first, second) => getMinY(second) - getMinY(first));

  let activeEdges = [];
  return ys.slice(0, -1).map((bottomY, index) => {
    const startedEdges = [];
    while (pendingEdges.length > 0 && getMinY(pendingEdges[pendingEdges.length - 1]) <= bottomY) {
      startedEdges.push(pendingEdges.pop());
    }
    activeEdges = activeEdges.concat(startedEdges).filter((edge) => getMaxY(edge) > bottomY);
    return { bottomY, topY: ys[index + 1], edges: activeEdges };
  });
}

/** Returns the area of the strip that is in shape 0, and the part of that which is also in another shape. */
function measureStrip({ bottomY, topY, edges }) {
  const middleY = (bottomY + topY) / 2;
  const crossings = edges
    .map(({ x1, y1, x2, y2, groupIndex }) => ({ x: x1 + ((middleY - y1) * (x2 - x1)) / (y2 - y1), groupIndex }))
    .sort((first, second) => first.x - second.x);

  const enclosingGroups = new Set();
  const areas = { ownArea: 0, sharedArea: 0 };
  crossings.forEach(({ x, groupIndex }, index) => {
    if (enclosingGroups.has(0)) {
      const area = (x - crossings[index - 1].x) * (topY - bottomY);
      areas.ownArea += area;
      areas.sharedArea += enclosingGroups.size > 1 ? area : 0;
    }
    if (enclosingGroups.has(groupIndex)) {
      enclosingGroups.delete(groupIndex);
    } else {
      enclosingGroups.add(groupIndex);
    }
  });
  return areas;
}

/** Returns the fraction of the area of `shape`, from 0 to 1, that lies in at least one of `otherShapes`. */
export function calculateSharedFraction(shape, otherShapes) {
  if (otherShapes.length === 0) {
    return 0;
  }
  const referenceLng = shape.boundary[0].lng;
  const edges = [shape, ...otherShapes].flatMap((currentShape, shapeIndex) =>
    getRings(currentShape).flatMap((ring) => buildEdges(ring, shapeIndex, referenceLng)),
  );
  const { south, north } = getBounds(shape.boundary);
  const stripAreas = splitIntoStrips(edges, south, north).map(measureStrip);
  const ownArea = stripAreas.reduce((sum, areas) => sum + areas.ownArea, 0);
  const sharedArea = stripAreas.reduce((sum, areas) => sum + areas.sharedArea, 0);
  return ownArea > 0 ? sharedArea / ownArea : 0;
}
