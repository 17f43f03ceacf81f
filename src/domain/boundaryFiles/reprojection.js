import proj4 from 'proj4';
import { BoundaryFileError, convertErrors } from './BoundaryFileError';

const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;

/** Returns a function from `[x, y]` in the system `definition` (WKT or proj4 text) to WGS84 `[lng, lat]`. */
export function createTransform(definition) {
  const projection = convertErrors('unsupportedCoordinateSystem', () => new proj4.Proj(definition));

  // proj4 applies no shift to a datum that it does not know, which misplaces fields on older datums by 100 m or more.
  const hasWgs84Ellipsoid = Math.abs(projection.a - WGS84_SEMI_MAJOR_AXIS_M) < 1;
  if (!hasWgs84Ellipsoid && !projection.datum_params) {
    throw new BoundaryFileError('unsupportedCoordinateSystem');
  }
  const converter = proj4(projection, proj4.WGS84);
  return (point) => convertErrors('unsupportedCoordinateSystem', () => converter.forward(point));
}
