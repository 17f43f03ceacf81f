import { areBoundsOverlapping, getBounds } from './bounds';
import { createLocalPlane } from './localPlane';
import { getRings } from './ring';

function pickNearest(candidates) {
  return candidates.reduce(
    (nearest, candidate) => (nearest && nearest.distanceM <= candidate.distanceM ? nearest : candidate),
    null,
  );
}

/** Returns the point of a segment that is nearest to the origin. */
function findNearestPoint([startX, startY], [endX, endY]) {
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const fraction = squaredLength === 0 ? 0 : -(startX * deltaX + startY * deltaY) / squaredLength;
  const clampedFraction = Math.min(Math.max(fraction, 0), 1);
  return [startX + clampedFraction * deltaX, startY + clampedFraction * deltaY];
}

/** Prepares `zones` for findSnapTarget, which runs on every drag step. */
export function buildSnapIndex(zones) {
  return zones.flatMap((zone) => getRings(zone).map((ring) => ({ zone, ring, bounds: getBounds(ring) })));
}

/**
 * Returns `{ zone, coordinate }` for the nearest vertex within `toleranceM` of `coordinate`, or else for the nearest
 * point of an edge within it, or else null.
 */
export function findSnapTarget(coordinate, snapIndex, toleranceM) {
  const { projectVertex, unprojectPoint } = createLocalPlane(coordinate);
  const searchBounds = getBounds([
    unprojectPoint([-toleranceM, -toleranceM]),
    unprojectPoint([toleranceM, toleranceM]),
  ]);
  const vertexTargets = [];
  const edgeTargets = [];

  for (const { zone, ring } of snapIndex.filter(({ bounds }) => areBoundsOverlapping(searchBounds, bounds))) {
    const points = ring.map(projectVertex);
    points.forEach((point, index) => {
      const vertexDistanceM = Math.hypot(point[0], point[1]);
      if (vertexDistanceM <= toleranceM) {
        vertexTargets.push({ zone, coordinate: ring[index], distanceM: vertexDistanceM });
      }
      const edgePoint = findNearestPoint(point, points[(index + 1) % points.length]);
      const edgeDistanceM = Math.hypot(edgePoint[0], edgePoint[1]);
      if (edgeDistanceM <= toleranceM) {
        edgeTargets.push({ zone, coordinate: unprojectPoint(edgePoint), distanceM: edgeDistanceM });
      }
    });
  }
  return pickNearest(vertexTargets) ?? pickNearest(edgeTargets);
}

/** Returns the index at which inserting `coordinate` lengthens `ring` the least. */
export function findInsertionIndex(ring, coordinate) {
  const points = ring.map(createLocalPlane(coordinate).projectVertex);
  const detours = points.map(([startX, startY], index) => {
    const [endX, endY] = points[(index + 1) % points.length];
    const distanceM = Math.hypot(startX, startY) + Math.hypot(endX, endY) - Math.hypot(endX - startX, endY - startY);
    return { index: index + 1, distanceM };
  });
  return pickNearest(detours).index;
}
