import { loadShpjs } from './libraries';

const HEADER_LENGTH_OFFSET = 8;
const RECORD_LENGTH_OFFSET = 10;
const DELETION_FLAG = '*'.charCodeAt(0);
const REPLACEMENT_CHARACTER = '\uFFFD';

// ArcGIS writes ISO-8859-2 as "88592".
function parseEncoding(cpg) {
  return new TextDecoder().decode(cpg).replace(/^(ISO.?)?8859-?/i, 'ISO-8859-');
}

// shpjs decodes as UTF-8 when the .cpg is missing or names an unknown encoding, such as QGIS's "System".
function parseRecords(dbf, cpg) {
  const { parseDbf } = loadShpjs();
  const encoding = cpg ? parseEncoding(cpg) : '';
  const records = parseDbf(dbf, encoding);
  const isMisdecoded = !/utf-?8/i.test(encoding) && JSON.stringify(records).includes(REPLACEMENT_CHARACTER);
  return isMisdecoded ? parseDbf(dbf, 'windows-1252') : records;
}

/** Returns `{ properties, isDeleted }` for each record of a shapefile's attribute table. `cpg` is optional. */
export function readDbf(dbf, cpg) {
  const view = new DataView(dbf.buffer, dbf.byteOffset, dbf.byteLength);
  const headerLength = view.getUint16(HEADER_LENGTH_OFFSET, true);
  const recordLength = view.getUint16(RECORD_LENGTH_OFFSET, true);
  return parseRecords(dbf, cpg).map((properties, index) => ({
    properties,
    isDeleted: dbf[headerLength + index * recordLength] === DELETION_FLAG,
  }));
}
