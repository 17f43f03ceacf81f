export function isValidVertex(vertex) {
  const { lat, lng } = vertex;
  return Number.isFinite(lat) && Number.isFinite(lng) && Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

export function isSameVertex(first, second) {
  return first.lat === second.lat && first.lng === second.lng;
}

/** Removes consecutive duplicate vertices, and a closing vertex that repeats the first. */
export function removeDuplicateVertices(ring) {
  const vertices = ring.filter((vertex, index) => index === 0 || !isSameVertex(vertex, ring[index - 1]));
  const isClosed = vertices.length > 1 && isSameVertex(vertices[0], vertices[vertices.length - 1]);
  return isClosed ? vertices.slice(0, -1) : vertices;
}

/** Returns the boundary followed by the holes. */
export function getRings({ boundary, holes = [] }) {
  return [boundary, ...holes];
}

/** Returns the equivalent of `lng` within 180° of `referenceLng`, so that the antimeridian is no discontinuity. */
export function unwrapLongitude(lng, referenceLng) {
  const difference = referenceLng - lng;
  return difference > 180 || difference < -180 ? lng + 360 * Math.round(difference / 360) : lng;
}

/** Returns the equivalent of `lng` from -180 to 180. */
export function wrapLongitude(lng) {
  return unwrapLongitude(lng, 0);
}
