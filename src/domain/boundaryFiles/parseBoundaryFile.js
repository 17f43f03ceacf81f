import { MAX_BOUNDARY_FILE_BYTES, MAX_PARCEL_COUNT, MEGABYTE, MIN_VERTEX_COUNT } from '../limits';
import { validateShape } from '../validation/shape';
import { readName } from './attributes';
import { BoundaryFileError, convertErrors } from './BoundaryFileError';
import { convertPolygon, listPolygons } from './listPolygons';
import { mapWithProgress } from './mapWithProgress';
import { readArchive } from './readArchive';
import { readGeoJson } from './readGeoJson';
import { readKml } from './readKml';
import { separateHoles } from './separateHoles';
import { simplifyShape } from './simplifyShape';
import { trimOvershoot } from './trimOvershoot';

// Matches the last known extension, because mail and browsers append to a name: "farm.kml.xml", "farm.kmz (1)".
const EXTENSION_PATTERN = /^.*\.(geojson|json|kml|kmz|zip|shp|shx|dbf|prj)\b/;

const HOLE_CONTACT_CODES = ['holeOutsideBoundary', 'holesOverlap'];

export function assertFileSize(byteCount) {
  if (byteCount > MAX_BOUNDARY_FILE_BYTES) {
    throw new BoundaryFileError('fileTooLarge', { maxMegabytes: MAX_BOUNDARY_FILE_BYTES / MEGABYTE });
  }
}

function readLayers(fileName, bytes) {
  switch (EXTENSION_PATTERN.exec(fileName.toLowerCase())?.[1]) {
    case 'geojson':
    case 'json':
      return [readGeoJson(bytes)];
    case 'kml':
      return [readKml(bytes)];
    case 'kmz':
    case 'zip':
      return readArchive(bytes);
    case 'shp':
    case 'shx':
    case 'dbf':
    case 'prj':
      throw new BoundaryFileError('unzippedShapefile');
    default:
      throw new BoundaryFileError('unsupportedFormat');
  }
}

function repairShape({ boundary, holes }) {
  const shape = simplifyShape({
    boundary: trimOvershoot(boundary),
    holes: holes.filter((hole) => hole.length >= MIN_VERTEX_COUNT),
  });
  const errors = validateShape(shape);
  if (!HOLE_CONTACT_CODES.includes(errors.holes?.code)) {
    return { shape, errors };
  }
  const separatedShape = separateHoles(shape);
  return { shape: separatedShape, errors: validateShape(separatedShape) };
}

/** Returns a parcel, or `{ name, reason }` where the reason is an error code of `validateShape`. */
function buildParcel(polygon) {
  const name = readName(polygon.properties);
  const convertedShape = convertErrors('damagedFile', () => convertPolygon(polygon));
  if (!convertedShape) {
    return { name, reason: 'invalidCoordinates' };
  }
  const { shape, errors } = repairShape(convertedShape);
  const error = errors.boundary ?? errors.holes;
  return error ? { name, reason: error.code } : { name, ...shape, properties: polygon.properties };
}

/**
 * Reads a GeoJSON, KML, KMZ or zipped shapefile into WGS84 parcels that are valid as zones. `name` may be null.
 * Throws a BoundaryFileError if the file as a whole cannot be used. For `onProgress`, see `mapWithProgress`.
 */
export async function parseBoundaryFile(fileName, bytes, { onProgress } = {}) {
  assertFileSize(bytes.length);
  const layers = readLayers(fileName, bytes);
  const polygons = convertErrors('damagedFile', () => layers.flatMap(listPolygons));
  if (polygons.length === 0) {
    throw new BoundaryFileError('noPolygons');
  }
  if (polygons.length > MAX_PARCEL_COUNT) {
    throw new BoundaryFileError('tooManyParcels', { parcelCount: polygons.length, maxCount: MAX_PARCEL_COUNT });
  }

  const results = await mapWithProgress(polygons, buildParcel, onProgress);
  if (results.every((result) => result.reason === 'invalidCoordinates')) {
    throw new BoundaryFileError('unknownCoordinateSystem');
  }
  return {
    parcels: results.filter((result) => !result.reason),
    skippedParcels: results.filter((result) => result.reason),
  };
}
