import { SIZE } from '../../constants/metrics';
import { getRings } from '../../domain/geometry/ring';
import { isCompleteRing } from './shapeEdits';

// Each handle is a native view with three gesture handlers.
const MAX_VERTEX_HANDLE_COUNT = 100;
const MIN_VERTEX_SPACING = 32;

const measureDistance = (first, second) => Math.hypot(first.x - second.x, first.y - second.y);

const isClearOf = (handles, point, spacing) => handles.every((other) => measureDistance(other.point, point) >= spacing);

function createHandle(kind, ringIndex, vertexIndex, point) {
  return { key: `${kind}-${ringIndex}-${vertexIndex}`, address: { ringIndex, vertexIndex }, point };
}

function listMidpointHandles(points, ringIndex) {
  return points.flatMap((start, index) => {
    const end = points[(index + 1) % points.length];
    const hasRoom = isCompleteRing(points) && measureDistance(start, end) >= 2 * SIZE.touchTarget;
    const point = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
    return hasRoom ? [createHandle('midpoint', ringIndex, index + 1, point)] : [];
  });
}

/**
 * Returns the handles (`{ key, address, point }`) for the visible part of `shape`. Of vertices that are too close for a
 * finger, only one gets a handle, the selected one first. A midpoint's address is the one that its new vertex takes.
 */
export function layOutHandles(shape, selectedAddress, projection) {
  const pointRings = getRings(shape).map((ring) => ring.map(projection.toPoint));
  const isVisible = ({ point }) => projection.isVisible(point);

  const candidates = pointRings
    .flatMap((points, ringIndex) => points.map((point, index) => createHandle('vertex', ringIndex, index, point)))
    .filter(isVisible);
  const selectedHandle = candidates.find(
    ({ address }) =>
      address.ringIndex === selectedAddress?.ringIndex && address.vertexIndex === selectedAddress?.vertexIndex,
  );

  const keptHandles = selectedHandle ? [selectedHandle] : [];
  for (const candidate of candidates) {
    if (keptHandles.length < MAX_VERTEX_HANDLE_COUNT && isClearOf(keptHandles, candidate.point, MIN_VERTEX_SPACING)) {
      keptHandles.push(candidate);
    }
  }

  return {
    selectedHandle,
    vertexHandles: candidates.filter((candidate) => keptHandles.includes(candidate)),
    midpointHandles: pointRings
      .flatMap(listMidpointHandles)
      .filter((handle) => isVisible(handle) && isClearOf(keptHandles, handle.point, SIZE.touchTarget)),
    hasHiddenVertices: keptHandles.length < candidates.length,
  };
}
