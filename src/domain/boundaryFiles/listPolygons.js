import { calculateDistanceM } from '../geometry/pivot';
import { isValidVertex, removeDuplicateVertices, wrapLongitude } from '../geometry/ring';
import { loadReprojection } from './libraries';

/**
 * @typedef {object} Layer
 * @property {object[]} features GeoJSON features
 * @property {string | null} crsDefinition WKT or proj4 text; null for WGS84 longitude and latitude
 */

// A path that was walked with a GPS, or drawn by hand, never ends exactly at its start.
export const MAX_CLOSING_GAP_M = 5;

const INVALID_VERTEX = { lat: NaN, lng: NaN };

function parseCoordinate(value) {
  return typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
}

function createPositionConverter(crsDefinition) {
  const transform = crsDefinition ? loadReprojection().createTransform(crsDefinition) : (point) => point;
  return (position) => {
    const point = [parseCoordinate(position[0]), parseCoordinate(position[1])];
    if (!point.every(Number.isFinite)) {
      return INVALID_VERTEX;
    }
    const [lng, lat] = transform(point);
    // Some files continue past 180° to cross the antimeridian.
    return { lat, lng: Math.abs(lng) <= 360 ? wrapLongitude(lng) : lng };
  };
}

function isClosedPath(positions, convertPosition) {
  if (positions.length < 4) {
    return false;
  }
  const [start, end] = [positions[0], positions[positions.length - 1]];
  const isExactlyClosed = start[0] === end[0] && start[1] === end[1];
  return isExactlyClosed || calculateDistanceM(convertPosition(start), convertPosition(end)) <= MAX_CLOSING_GAP_M;
}

/** Returns the rings of each polygon and closed path in `geometry`. */
function listParts(geometry, convertPosition) {
  const listClosedPaths = (paths) => paths.filter((path) => isClosedPath(path, convertPosition)).map((path) => [path]);
  switch (geometry?.type) {
    case 'Polygon':
      return [geometry.coordinates];
    case 'MultiPolygon':
      return geometry.coordinates;
    case 'LineString':
      return listClosedPaths([geometry.coordinates]);
    case 'MultiLineString':
      return listClosedPaths(geometry.coordinates);
    case 'GeometryCollection':
      return geometry.geometries.flatMap((member) => listParts(member, convertPosition));
    default:
      return [];
  }
}

/**
 * Lists a layer's polygons without converting their coordinates, so that too many are refused at once.
 * @param {Layer} layer
 */
export function listPolygons({ features, crsDefinition }) {
  const convertPosition = createPositionConverter(crsDefinition);
  return features.flatMap(({ geometry, properties }) =>
    listParts(geometry, convertPosition).map((rings) => ({ rings, properties: properties ?? {}, convertPosition })),
  );
}

/** Converts a polygon from `listPolygons` into a WGS84 shape. Returns null if a position is not on the globe. */
export function convertPolygon({ rings, convertPosition }) {
  const vertexRings = rings.map((ring) => removeDuplicateVertices(ring.map(convertPosition)));
  const [boundary = [], ...holes] = vertexRings;
  return vertexRings.every((ring) => ring.every(isValidVertex)) ? { boundary, holes } : null;
}
