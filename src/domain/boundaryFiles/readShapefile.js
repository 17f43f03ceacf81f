import { BoundaryFileError, convertErrors } from './BoundaryFileError';
import { loadShpjs } from './libraries';
import { decodeText } from './text';

const DEFAULT_DBF_ENCODING = 'windows-1252';
const FILE_LENGTH_OFFSET = 24;

// shpjs returns the records before the cut without an error. The header gives the length in 16-bit words.
function isTruncated(shp) {
  return new DataView(shp.buffer, shp.byteOffset, shp.byteLength).getInt32(FILE_LENGTH_OFFSET) * 2 > shp.byteLength;
}

/**
 * Takes the bytes of each component file.
 * @returns {import('./listPolygons').Layer}
 */
export function readShapefile({ shp, dbf, prj, cpg = DEFAULT_DBF_ENCODING }) {
  const crsDefinition = prj && decodeText(prj).trim();
  if (!crsDefinition) {
    throw new BoundaryFileError('missingPrj');
  }
  const { combine, parseDbf, parseShp } = loadShpjs();
  return convertErrors('damagedFile', () => {
    if (isTruncated(shp)) {
      throw new BoundaryFileError('damagedFile');
    }
    // The proj4 inside shpjs lacks datum shifts, so shpjs is not given the .prj.
    const { features } = combine([parseShp(shp), dbf && parseDbf(dbf, cpg)]);
    return { features, crsDefinition };
  });
}
