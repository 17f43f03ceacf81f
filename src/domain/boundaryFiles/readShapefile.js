import { BoundaryFileError, convertErrors } from './BoundaryFileError';
import { groupRings } from './groupRings';
import { loadShpjs } from './libraries';
import { readDbf } from './readDbf';
import { decodeText } from './text';

const FILE_LENGTH_OFFSET = 24;
const SHAPE_TYPE_OFFSET = 32;
// Plain, with Z, and with M. The records of each pair of types have the same layout.
const POLYLINE_TYPES_BY_POLYGON_TYPE = { 5: 3, 15: 13, 25: 23 };

// shpjs returns the records before the cut without an error. The header gives the length in 16-bit words.
function isTruncated(shp) {
  return new DataView(shp.buffer, shp.byteOffset, shp.byteLength).getInt32(FILE_LENGTH_OFFSET) * 2 > shp.byteLength;
}

// shpjs groups a polygon's rings by direction and bounding box, which drops a counterclockwise part and can give a hole
// to the wrong part. Parsed as polylines, the rings come ungrouped.
function parseGeometries(shp) {
  const { parseShp } = loadShpjs();
  const polylineType = POLYLINE_TYPES_BY_POLYGON_TYPE[shp[SHAPE_TYPE_OFFSET]];
  if (!polylineType) {
    return parseShp(shp);
  }
  const polylineShp = new Uint8Array(shp);
  polylineShp[SHAPE_TYPE_OFFSET] = polylineType;
  return parseShp(polylineShp).map((polyline) => polyline && convertToPolygons(polyline));
}

function convertToPolygons({ type, coordinates }) {
  return { type: 'MultiPolygon', coordinates: type === 'LineString' ? [[coordinates]] : groupRings(coordinates) };
}

/**
 * Takes the bytes of each component file.
 * @returns {import('./listPolygons').Layer}
 */
export function readShapefile({ shp, dbf, prj, cpg }) {
  const crsDefinition = prj && decodeText(prj).trim();
  if (!crsDefinition) {
    throw new BoundaryFileError('missingPrj');
  }
  return convertErrors('damagedFile', () => {
    if (isTruncated(shp)) {
      throw new BoundaryFileError('damagedFile');
    }
    const records = dbf ? readDbf(dbf, cpg) : [];
    const features = parseGeometries(shp)
      .map((geometry, index) => ({ geometry, ...records[index] }))
      .filter((feature) => !feature.isDeleted);
    return { features, crsDefinition };
  });
}
