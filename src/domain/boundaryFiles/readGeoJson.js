import { BoundaryFileError, convertErrors } from './BoundaryFileError';
import { findCrsDefinition } from './coordinateSystems';
import { decodeText } from './text';

function listFeatures(geoJson) {
  if (Array.isArray(geoJson)) {
    return geoJson.flatMap(listFeatures);
  }
  if (geoJson?.type === 'FeatureCollection') {
    return geoJson.features;
  }
  if (geoJson?.type === 'Feature') {
    return [geoJson];
  }
  if (geoJson?.coordinates || geoJson?.geometries) {
    return [{ geometry: geoJson }];
  }
  throw new BoundaryFileError('unsupportedFormat');
}

/** @returns {import('./listPolygons').Layer} */
export function readGeoJson(bytes) {
  const geoJson = convertErrors('invalidJson', () => JSON.parse(decodeText(bytes)));
  return { features: listFeatures(geoJson), crsDefinition: findCrsDefinition(geoJson.crs) };
}
