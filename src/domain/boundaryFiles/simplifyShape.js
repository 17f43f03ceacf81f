import { createLocalPlane, estimateAreaM2 } from '../geometry/localPlane';
import { hasSelfIntersection } from '../geometry/selfIntersection';
import { MAX_HOLE_VERTEX_COUNT, MAX_VERTEX_COUNT, MIN_VERTEX_COUNT } from '../limits';
import { loadSimplify } from './libraries';

const MAX_AREA_ERROR = 0.001;
const INITIAL_TOLERANCE_M = 0.01;
const TOLERANCE_GROWTH_FACTOR = 1.25;

function simplifyRing(ring, maxVertexCount) {
  if (ring.length <= maxVertexCount) {
    return ring;
  }
  const simplify = loadSimplify();
  const { projectVertex } = createLocalPlane(ring[0]);
  let points = ring.map((vertex) => {
    const [x, y] = projectVertex(vertex);
    return { x, y, vertex };
  });
  for (let toleranceM = INITIAL_TOLERANCE_M; points.length > maxVertexCount; toleranceM *= TOLERANCE_GROWTH_FACTOR) {
    points = simplify(points, toleranceM, true);
  }
  return points.map((point) => point.vertex);
}

function simplifyHoles(holes) {
  if (holes.flat().length <= MAX_HOLE_VERTEX_COUNT) {
    return holes;
  }
  const maxVertexCount = Math.max(Math.floor(MAX_HOLE_VERTEX_COUNT / holes.length), MIN_VERTEX_COUNT);
  return holes.map((hole) => simplifyRing(hole, maxVertexCount));
}

/**
 * Removes vertices until `shape` fits the vertex limits.
 * Returns `shape` unchanged if that would alter its area by over 0.1% or make its boundary cross itself.
 */
export function simplifyShape(shape) {
  const simplifiedShape = {
    boundary: simplifyRing(shape.boundary, MAX_VERTEX_COUNT),
    holes: simplifyHoles(shape.holes),
  };
  if (simplifiedShape.boundary === shape.boundary && simplifiedShape.holes === shape.holes) {
    return shape;
  }
  const areaError = Math.abs(estimateAreaM2(simplifiedShape) / estimateAreaM2(shape) - 1);
  const hasNewCrossing = hasSelfIntersection(simplifiedShape.boundary) && !hasSelfIntersection(shape.boundary);
  return areaError <= MAX_AREA_ERROR && !hasNewCrossing ? simplifiedShape : shape;
}
