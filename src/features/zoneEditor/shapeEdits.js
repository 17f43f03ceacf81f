// Pure edits of the editor's shape: `{ boundary, holes, pivot, isBoundaryOpen, isLastHoleOpen }`.
// An open ring is still being traced, so a new vertex is appended to it. `pivot` holds the parameters that generated
// the boundary, until one of its vertices is edited.
// An address is `{ ringIndex, vertexIndex }`. Ring 0 is the boundary, and the holes follow.
import { buildPivotRing } from '../../domain/geometry/pivot';
import { getRings, isSameVertex } from '../../domain/geometry/ring';
import { findInsertionIndex } from '../../domain/geometry/snapping';
import { MAX_HOLE_COUNT, MAX_HOLE_VERTEX_COUNT, MAX_VERTEX_COUNT, MIN_VERTEX_COUNT } from '../../domain/limits';

export const isCompleteRing = (ring) => ring.length >= MIN_VERTEX_COUNT;

export function createShape({ boundary = [], holes = [] } = {}) {
  return { boundary, holes, pivot: null, isBoundaryOpen: !isCompleteRing(boundary), isLastHoleOpen: false };
}

export function hasSameRings(firstShape, secondShape) {
  const [firstRings, secondRings] = [firstShape, secondShape].map(getRings);
  const isSameRing = (first, second) =>
    first.length === second.length && first.every((vertex, index) => isSameVertex(vertex, second[index]));
  return (
    firstRings.length === secondRings.length && firstRings.every((ring, index) => isSameRing(ring, secondRings[index]))
  );
}

export function getVertex(shape, { ringIndex, vertexIndex }) {
  return getRings(shape)[ringIndex][vertexIndex];
}

export function getNextBoundaryAddress({ boundary, isBoundaryOpen }, coordinate) {
  return { ringIndex: 0, vertexIndex: isBoundaryOpen ? boundary.length : findInsertionIndex(boundary, coordinate) };
}

export function getNextHoleAddress({ holes, isLastHoleOpen }) {
  return isLastHoleOpen
    ? { ringIndex: holes.length, vertexIndex: holes.at(-1).length }
    : { ringIndex: holes.length + 1, vertexIndex: 0 };
}

/** Returns the error for the limit that one more vertex in the ring `ringIndex` would exceed, or null. */
export function findVertexLimitError({ boundary, holes }, ringIndex) {
  if (ringIndex === 0) {
    return boundary.length >= MAX_VERTEX_COUNT ? { code: 'tooManyVertices', maxCount: MAX_VERTEX_COUNT } : null;
  }
  if (ringIndex > MAX_HOLE_COUNT) {
    return { code: 'tooManyHoles', maxCount: MAX_HOLE_COUNT };
  }
  const isFull = holes.flat().length >= MAX_HOLE_VERTEX_COUNT;
  return isFull ? { code: 'tooManyHoleVertices', maxCount: MAX_HOLE_VERTEX_COUNT } : null;
}

/** An index past the last hole adds one, and an empty hole is removed. */
function replaceRing(shape, ringIndex, ring) {
  if (ringIndex === 0) {
    return { ...shape, boundary: ring, pivot: null, isBoundaryOpen: shape.isBoundaryOpen || !isCompleteRing(ring) };
  }
  const holes = [...shape.holes];
  holes[ringIndex - 1] = ring;
  const isLastHole = ringIndex === holes.length;
  const isOpen = ring.length > 0 && (shape.isLastHoleOpen || !isCompleteRing(ring));
  return {
    ...shape,
    holes: holes.filter((hole) => hole.length > 0),
    isLastHoleOpen: isLastHole ? isOpen : shape.isLastHoleOpen,
  };
}

function spliceRing(shape, { ringIndex, vertexIndex }, deleteCount, ...coordinates) {
  const ring = [...(getRings(shape)[ringIndex] ?? [])];
  ring.splice(vertexIndex, deleteCount, ...coordinates);
  return replaceRing(shape, ringIndex, ring);
}

export const insertVertex = (shape, address, coordinate) => spliceRing(shape, address, 0, coordinate);

export const moveVertex = (shape, address, coordinate) => spliceRing(shape, address, 1, coordinate);

/** Deleting the boundary deletes its holes too. */
export function deleteRing(shape, ringIndex) {
  return ringIndex === 0 ? createShape() : replaceRing(shape, ringIndex, []);
}

/** Only the last hole can be continued, so an earlier one is deleted when it would become incomplete. */
export function deleteVertex(shape, address) {
  const { ringIndex } = address;
  const isEarlierHole = ringIndex > 0 && ringIndex < shape.holes.length;
  const isMinimal = getRings(shape)[ringIndex].length <= MIN_VERTEX_COUNT;
  return isEarlierHole && isMinimal ? deleteRing(shape, ringIndex) : spliceRing(shape, address, 1);
}

export const canCloseLastHole = ({ holes, isLastHoleOpen }) => isLastHoleOpen && isCompleteRing(holes.at(-1));

export function closeLastHole(shape) {
  return canCloseLastHole(shape) ? { ...shape, isLastHoleOpen: false } : shape;
}

/** Merges `changes` into the pivot's parameters, and replaces the boundary with its ring. */
export function changePivot(shape, changes) {
  const pivot = { startBearing: null, endBearing: null, ...shape.pivot, ...changes };
  return { ...shape, boundary: buildPivotRing(pivot), pivot, isBoundaryOpen: false };
}
