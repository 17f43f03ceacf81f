import { buf as calculateCrc32 } from 'crc-32';
import { MAX_UNPACKED_BYTES, MEGABYTE } from '../limits';
import { BoundaryFileError, convertErrors } from './BoundaryFileError';
import { loadFflate } from './libraries';
import { readGeoJson } from './readGeoJson';
import { readKml } from './readKml';
import { readShapefile } from './readShapefile';

const BOUNDARY_ENTRY_PATTERN = /\.(shp|dbf|prj|cpg|kml|geojson|json)$/i;
const MACOS_METADATA_PATTERN = /(^|\/)(__MACOSX\/|\._)/;

const DIRECTORY_HEADER = { firstByte: 0x50, signature: 0x504b0102, checksumOffset: 16, length: 46 };

function unzipEntries(bytes, filter) {
  const { unzipSync } = loadFflate();
  return convertErrors('damagedArchive', () => unzipSync(bytes, { filter }));
}

// Reads the archive's directory only. fflate never writes more than an entry's declared size.
function calculateUnpackedSize(bytes) {
  let byteCount = 0;
  unzipEntries(bytes, ({ originalSize, size }) => {
    byteCount += Math.max(originalSize, size);
    return false;
  });
  return byteCount;
}

// fflate neither verifies nor exposes checksums, and most damaged entries still inflate, to wrong coordinates.
// A signature that occurs in compressed data by chance only adds an unused value.
function readChecksums(bytes) {
  const { firstByte, signature, checksumOffset, length } = DIRECTORY_HEADER;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const checksums = new Set();
  for (let offset = bytes.indexOf(firstByte); offset !== -1; offset = bytes.indexOf(firstByte, offset + 1)) {
    if (offset + length <= bytes.length && view.getUint32(offset) === signature) {
      checksums.add(view.getInt32(offset + checksumOffset, true));
    }
  }
  return checksums;
}

/** Returns a Map from lower-case path to bytes, because one shapefile's components can differ in case. */
function unpackBoundaryEntries(bytes) {
  if (calculateUnpackedSize(bytes) > MAX_UNPACKED_BYTES) {
    throw new BoundaryFileError('unpackedTooLarge', { maxMegabytes: MAX_UNPACKED_BYTES / MEGABYTE });
  }
  const isBoundaryEntry = ({ name }) => BOUNDARY_ENTRY_PATTERN.test(name) && !MACOS_METADATA_PATTERN.test(name);
  const entries = Object.entries(unzipEntries(bytes, isBoundaryEntry));
  const checksums = readChecksums(bytes);
  if (entries.some(([, entryBytes]) => !checksums.has(calculateCrc32(entryBytes)))) {
    throw new BoundaryFileError('damagedArchive');
  }
  return new Map(entries.map(([path, entryBytes]) => [path.toLowerCase(), entryBytes]));
}

/**
 * Reads every shapefile, KML file and GeoJSON file in a zip or KMZ archive.
 * @returns {import('./listPolygons').Layer[]}
 */
export function readArchive(bytes) {
  const entries = unpackBoundaryEntries(bytes);
  if (entries.size === 0) {
    throw new BoundaryFileError('emptyArchive');
  }
  const listPaths = (extension) => [...entries.keys()].filter((path) => path.endsWith(extension));
  const readShapefileEntries = (shpPath) => {
    const [shp, dbf, prj, cpg] = ['shp', 'dbf', 'prj', 'cpg'].map((extension) =>
      entries.get(shpPath.replace(/shp$/, extension)),
    );
    return readShapefile({ shp, dbf, prj, cpg });
  };

  const layers = [
    ...listPaths('.shp').map(readShapefileEntries),
    ...listPaths('.kml').map((path) => readKml(entries.get(path))),
    ...listPaths('.geojson').map((path) => readGeoJson(entries.get(path))),
  ];
  // Beside other layers, a .json file is the exporting program's metadata.
  return layers.length > 0 ? layers : listPaths('.json').map((path) => readGeoJson(entries.get(path)));
}
