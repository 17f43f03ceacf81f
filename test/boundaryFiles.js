import { Buffer } from 'node:buffer';
import { zipSync } from 'fflate';

export const WGS84_PRJ =
  'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],' +
  'PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]';

const SHP_POLYGON_TYPE = 5;
const DBF_FIELD_LENGTH = 40;

export const encodeText = (text) => new Uint8Array(Buffer.from(text));

export const buildPositions = (ring) => [...ring, ring[0]].map(({ lat, lng }) => [lng, lat]);

export function buildFeature(rings, properties = {}) {
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates: rings.map(buildPositions) } };
}

export function encodeGeoJson(features, otherMembers) {
  return encodeText(JSON.stringify({ type: 'FeatureCollection', features, ...otherMembers }));
}

export function buildPlacemark(name, ring) {
  const linearRing = `<LinearRing><coordinates>${buildPositions(ring).join(' ')}</coordinates></LinearRing>`;
  return `<Placemark><name>${name}</name><Polygon><outerBoundaryIs>${linearRing}</outerBoundaryIs></Polygon></Placemark>`;
}

export function buildKmlDocument(content) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${content}</Document></kml>`;
}

/** Zips an object from path to text or bytes. */
export function encodeArchive(entries) {
  return zipSync(Object.fromEntries(Object.entries(entries).map(([path, content]) => [path, encodeText(content)])));
}

/** Encodes a .shp file with one polygon for each closed, clockwise array of `[x, y]`. */
export const encodeShp = (rings) => encodeMultiRingShp(rings.map((ring) => [ring]));

/** Encodes a .shp file with one polygon record for each array of rings. */
export function encodeMultiRingShp(polygons) {
  const records = polygons.map((rings, index) => {
    const points = rings.flat();
    const pointsOffset = 52 + 4 * rings.length;
    const record = Buffer.alloc(pointsOffset + 16 * points.length);
    record.writeInt32BE(index + 1, 0);
    record.writeInt32BE((record.length - 8) / 2, 4);
    record.writeInt32LE(SHP_POLYGON_TYPE, 8);
    record.writeInt32LE(rings.length, 44);
    record.writeInt32LE(points.length, 48);
    rings.forEach((_, ringIndex) => record.writeInt32LE(rings.slice(0, ringIndex).flat().length, 52 + 4 * ringIndex));
    points.flat().forEach((value, valueIndex) => record.writeDoubleLE(value, pointsOffset + 8 * valueIndex));
    return record;
  });
  const file = Buffer.concat([Buffer.alloc(100), ...records]);
  file.writeInt32BE(9994, 0);
  file.writeInt32BE(file.length / 2, 24);
  file.writeInt32LE(SHP_POLYGON_TYPE, 32);
  return file;
}

/** Encodes a .dbf file with the one text attribute NAME. */
export function encodeDbf(names, encoding = 'utf8') {
  const header = Buffer.alloc(65);
  header.writeUInt8(3, 0);
  header.writeUInt32LE(names.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(1 + DBF_FIELD_LENGTH, 10);
  header.write('NAME', 32);
  header.write('C', 43);
  header.writeUInt8(DBF_FIELD_LENGTH, 48);
  header.write('\r', 64);
  const records = names.map((name) => {
    const record = Buffer.alloc(1 + DBF_FIELD_LENGTH, ' ');
    record.write(name, 1, encoding);
    return record;
  });
  return Buffer.concat([header, ...records]);
}
