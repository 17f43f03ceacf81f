import { orient2d } from 'robust-predicates';
import { unwrapLongitude } from './ring';

/** Tests by ray casting. The result is unspecified for a point on an edge of `ring`. */
function containsPoint(ring, point, getX, getY) {
  const y = getY(point);
  const crossedEdges = ring.filter((start, index) => {
    const end = ring[(index + 1) % ring.length];
    if (getY(start) > y === getY(end) > y) {
      return false;
    }
    const side = orient2d(getX(start), getY(start), getX(end), getY(end), getX(point), y);
    return getY(end) > getY(start) ? side < 0 : side > 0;
  });
  return crossedEdges.length % 2 === 1;
}

export function isInsideRing(vertex, ring) {
  const getX = ({ lng }) => unwrapLongitude(lng, ring[0].lng);
  const getY = ({ lat }) => lat;
  return containsPoint(ring, vertex, getX, getY);
}

/** Takes `[x, y]` points. */
export function isInsidePlanarRing(point, points) {
  const getX = (coordinates) => coordinates[0];
  const getY = (coordinates) => coordinates[1];
  return containsPoint(points, point, getX, getY);
}
