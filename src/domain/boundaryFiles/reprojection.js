import proj4 from 'proj4';
import { BoundaryFileError, convertErrors } from './BoundaryFileError';

const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;
// The datums of Greece and Israel have WGS84's ellipsoid, but not its origin.
const SHIFTED_DATUM_CODES = ['ggrs_1987', 'isr93'];

/** Returns a function from `[x, y]` in the system `definition` (WKT or proj4 text) to WGS84 `[lng, lat]`. */
export function createTransform(definition) {
  const projection = convertErrors('unsupportedCoordinateSystem', () => new proj4.Proj(definition));

  // proj4 applies no shift to a datum that it does not know, which misplaces fields on older datums by 100 m or more.
  const hasWgs84Ellipsoid = Math.abs(projection.a - WGS84_SEMI_MAJOR_AXIS_M) < 1;
  const needsShift = !hasWgs84Ellipsoid || SHIFTED_DATUM_CODES.includes(projection.datumCode);
  if (needsShift && !projection.datum_params) {
    throw new BoundaryFileError('unsupportedCoordinateSystem');
  }
  const converter = proj4(projection, proj4.WGS84);
  // South Africa's grids count west and south. Other declared axes are ignored, because files put the easting first.
  const shouldEnforceAxis = projection.axis === 'wsu';
  return (point) => convertErrors('unsupportedCoordinateSystem', () => converter.forward(point, shouldEnforceAxis));
}
