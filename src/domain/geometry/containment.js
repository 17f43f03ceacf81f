import { orient2d } from 'robust-predicates';
import { unwrapLongitude } from './ring';

/** Tests by ray casting. The result is unspecified for a vertex on an edge of `ring`. */
export function isInsideRing(vertex, ring) {
  const getX = ({ lng }) => unwrapLongitude(lng, ring[0].lng);
  const crossedEdges = ring.filter((start, index) => {
    const end = ring[(index + 1) % ring.length];
    if (start.lat > vertex.lat === end.lat > vertex.lat) {
      return false;
    }
    const side = orient2d(getX(start), start.lat, getX(end), end.lat, getX(vertex), vertex.lat);
    return end.lat > start.lat ? side < 0 : side > 0;
  });
  return crossedEdges.length % 2 === 1;
}

/** The same test for `[x, y]` points. isInsideRing runs on each drag step, where converting its ring would be slow. */
export function isInsidePlanarRing([x, y], points) {
  const crossedEdges = points.filter((start, index) => {
    const end = points[(index + 1) % points.length];
    if (start[1] > y === end[1] > y) {
      return false;
    }
    const side = orient2d(start[0], start[1], end[0], end[1], x, y);
    return end[1] > start[1] ? side < 0 : side > 0;
  });
  return crossedEdges.length % 2 === 1;
}
