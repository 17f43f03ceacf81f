import { unwrapLongitude } from './ring';

/** Returns `{ south, west, north, east }`, or null for no vertices. `east` exceeds 180 across the antimeridian. */
export function getBounds(vertices) {
  if (vertices.length === 0) {
    return null;
  }
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const vertex of vertices) {
    const lng = unwrapLongitude(vertex.lng, vertices[0].lng);
    bounds.south = Math.min(bounds.south, vertex.lat);
    bounds.north = Math.max(bounds.north, vertex.lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.east = Math.max(bounds.east, lng);
  }
  return bounds.west < -180 ? { ...bounds, west: bounds.west + 360, east: bounds.east + 360 } : bounds;
}

/** Returns whether two bounds share more than an edge. */
export function areBoundsOverlapping(first, second) {
  if (first.south >= second.north || second.south >= first.north) {
    return false;
  }
  const lngOffset = unwrapLongitude(second.west, first.west) - second.west;
  return first.west < second.east + lngOffset && second.west + lngOffset < first.east;
}
