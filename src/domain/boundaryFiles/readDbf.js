import { loadShpjs } from './libraries';

const HEADER_LENGTH_OFFSET = 8;
const RECORD_LENGTH_OFFSET = 10;
const DELETION_FLAG = '*'.charCodeAt(0);
const DEFAULT_ENCODING = 'windows-1252';

// QGIS can write "System", and ArcGIS writes ISO-8859-2 as "88592".
function parseEncoding(cpg) {
  const name = new TextDecoder().decode(cpg).trim();
  return /^system$/i.test(name) ? DEFAULT_ENCODING : name.replace(/^(ISO.?)?8859-?/i, 'ISO-8859-');
}

/** Returns `{ properties, isDeleted }` for each record of a shapefile's attribute table. `cpg` is optional. */
export function readDbf(dbf, cpg) {
  const view = new DataView(dbf.buffer, dbf.byteOffset, dbf.byteLength);
  const headerLength = view.getUint16(HEADER_LENGTH_OFFSET, true);
  const recordLength = view.getUint16(RECORD_LENGTH_OFFSET, true);
  const records = loadShpjs().parseDbf(dbf, cpg ? parseEncoding(cpg) : DEFAULT_ENCODING);
  return records.map((properties, index) => ({
    properties,
    isDeleted: dbf[headerLength + index * recordLength] === DELETION_FLAG,
  }));
}
