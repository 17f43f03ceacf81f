import { calculateAreaM2, SQUARE_METERS_PER_HECTARE } from '../geometry/area';
import { isInsideRing } from '../geometry/containment';
import { findRingIntersections } from '../geometry/edgeIntersections';
import { estimateAreaM2 } from '../geometry/localPlane';
import { isValidVertex, removeDuplicateVertices } from '../geometry/ring';
import { hasSelfIntersection } from '../geometry/selfIntersection';
import { MAX_HOLE_COUNT, MAX_HOLE_VERTEX_COUNT, MAX_VERTEX_COUNT, MIN_AREA_HA, MIN_VERTEX_COUNT } from '../limits';

const MIN_AREA_M2 = MIN_AREA_HA * SQUARE_METERS_PER_HECTARE;

const hasInvalidVertex = (ring) => !ring.every(isValidVertex);
const hasTooFewVertices = (ring) => removeDuplicateVertices(ring).length < MIN_VERTEX_COUNT;

function validateBoundary(boundary) {
  if (boundary.length > MAX_VERTEX_COUNT) {
    return { code: 'tooManyVertices', maxCount: MAX_VERTEX_COUNT };
  }
  if (hasInvalidVertex(boundary)) {
    return { code: 'invalidCoordinates' };
  }
  if (hasTooFewVertices(boundary)) {
    return { code: 'tooFewVertices', minCount: MIN_VERTEX_COUNT };
  }
  return hasSelfIntersection(boundary) ? { code: 'selfIntersection' } : null;
}

function validateHoleLimits(holes) {
  if (holes.length > MAX_HOLE_COUNT) {
    return { code: 'tooManyHoles', maxCount: MAX_HOLE_COUNT };
  }
  if (holes.flat().length > MAX_HOLE_VERTEX_COUNT) {
    return { code: 'tooManyHoleVertices', maxCount: MAX_HOLE_VERTEX_COUNT };
  }
  return null;
}

/** Returns `error` with the `holeIndex` of the first hole for which `isInvalid` is true, or null. */
function findHoleError(holes, isInvalid, error) {
  const holeIndex = holes.findIndex(isInvalid);
  return holeIndex === -1 ? null : { ...error, holeIndex };
}

function validateHoleRings(holes) {
  return (
    findHoleError(holes, hasInvalidVertex, { code: 'invalidCoordinates' }) ??
    findHoleError(holes, hasTooFewVertices, { code: 'holeTooFewVertices', minCount: MIN_VERTEX_COUNT }) ??
    findHoleError(holes, hasSelfIntersection, { code: 'holeSelfIntersection' })
  );
}

// Of two rings whose edges do not meet, any one vertex shows whether the first lies inside the second.
function validateHolePositions(boundary, holes) {
  const ringIndexPairs = findRingIntersections([boundary, ...holes]).map((edges) =>
    edges.map((edge) => edge.groupIndex),
  );
  const isOutsideBoundary = (hole, holeIndex) =>
    ringIndexPairs.some(([first, second]) => first === 0 && second === holeIndex + 1) ||
    !isInsideRing(hole[0], boundary);
  const isOverlappingEarlierHole = (hole, holeIndex) =>
    ringIndexPairs.some(([, second]) => second === holeIndex + 1) ||
    holes.slice(0, holeIndex).some((other) => isInsideRing(hole[0], other) || isInsideRing(other[0], hole));

  return (
    findHoleError(holes, isOutsideBoundary, { code: 'holeOutsideBoundary' }) ??
    findHoleError(holes, isOverlappingEarlierHole, { code: 'holesOverlap' })
  );
}

function validateHoles(boundary, holes) {
  if (holes.length === 0) {
    return null;
  }
  return validateHoleLimits(holes) ?? validateHoleRings(holes) ?? validateHolePositions(boundary, holes);
}

// The geodesic area costs more than all other rules together, so it is calculated only near the limit.
function isAreaTooSmall(boundary, holes) {
  return estimateAreaM2({ boundary, holes }) < 2 * MIN_AREA_M2 && calculateAreaM2(boundary, holes) <= MIN_AREA_M2;
}

/**
 * Returns the first broken rule as `{ boundary: error }` or `{ holes: error }`, or `{}` for a valid shape.
 * A hole may touch neither the boundary nor another hole. An error in one hole has its `holeIndex`.
 */
export function validateShape({ boundary, holes = [] }) {
  const boundaryError = validateBoundary(boundary);
  if (boundaryError) {
    return { boundary: boundaryError };
  }
  const holesError = validateHoles(boundary, holes);
  if (holesError) {
    return { holes: holesError };
  }
  return isAreaTooSmall(boundary, holes) ? { boundary: { code: 'areaTooSmall', minAreaHa: MIN_AREA_HA } } : {};
}
