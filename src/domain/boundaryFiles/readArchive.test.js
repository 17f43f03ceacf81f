import { zipSync } from 'fflate';
import {
  buildFeature,
  buildKmlDocument,
  buildPlacemark,
  buildPositions,
  encodeArchive,
  encodeDbf,
  encodeGeoJson,
  encodeMultiRingShp,
  encodeShp,
  encodeText,
  WGS84_PRJ,
} from '../../../test/boundaryFiles';
import { buildRing, buildSquare } from '../../../test/shapes';
import { calculateDistanceM } from '../geometry/pivot';
import { MAX_UNPACKED_BYTES } from '../limits';
import { parseBoundaryFile } from './parseBoundaryFile';

const SHP = encodeShp([buildPositions(buildSquare().reverse())]);
const SHAPEFILE = { 'farm.shp': SHP, 'farm.dbf': encodeDbf(['North']), 'farm.prj': WGS84_PRJ };

const DUTCH_GRID_PRJ =
  'PROJCS["RD_New",GEOGCS["GCS_Amersfoort",DATUM["D_Amersfoort",SPHEROID["Bessel_1841",6377397.155,299.1528128]],' +
  'PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Double_Stereographic"],' +
  'PARAMETER["False_Easting",155000.0],PARAMETER["False_Northing",463000.0],' +
  'PARAMETER["Central_Meridian",5.38763888888889],PARAMETER["Scale_Factor",0.9999079],' +
  'PARAMETER["Latitude_Of_Origin",52.1561605555556],UNIT["Meter",1.0]]';

const NAD27_PRJ =
  'GEOGCS["GCS_North_American_1927",DATUM["D_North_American_1927",SPHEROID["Clarke_1866",6378206.4,294.9786982]],' +
  'PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]';

const GREEK_PRJ = WGS84_PRJ.replace('D_WGS_1984', 'D_GGRS_1987');

const buildKml = (name) => buildKmlDocument(buildPlacemark(name, buildSquare()));
const parseArchive = (entries) => parseBoundaryFile('farm.zip', encodeArchive(entries));
const parseNames = async (entries) => (await parseArchive(entries)).parcels.map((parcel) => parcel.name);

function renameEntries(entries, getPath) {
  return Object.fromEntries(Object.entries(entries).map(([path, content]) => [getPath(path), content]));
}

test.each([
  ['a subdirectory', renameEntries(SHAPEFILE, (path) => `2026/fields/${path}`)],
  ['mixed case', renameEntries(SHAPEFILE, (path) => path.replace('farm.shp', 'FARM.SHP'))],
  ['macOS metadata', { ...SHAPEFILE, '__MACOSX/._farm.shp': 'metadata', '._farm.shp': 'metadata' }],
  ['a JSON metadata file', { ...SHAPEFILE, 'metadata.json': '{"version": 1}' }],
])('an archive with %s gives its shapefile', async (_, entries) => {
  expect(await parseNames(entries)).toEqual(['North']);
});

test('every shapefile in an archive is read', async () => {
  const otherShapefile = { 'b/farm.shp': SHP, 'b/farm.dbf': encodeDbf(['South']), 'b/farm.prj': WGS84_PRJ };
  expect(await parseNames({ ...SHAPEFILE, ...otherShapefile })).toEqual(['North', 'South']);
});

test('every KML file in a KMZ is read', async () => {
  const bytes = encodeArchive({ 'doc.kml': buildKml('North'), 'layers/South.KML': buildKml('South') });
  expect((await parseBoundaryFile('farm.kmz', bytes)).parcels).toMatchObject([{ name: 'North' }, { name: 'South' }]);
});

test('zipped GeoJSON is read', async () => {
  const geoJson = encodeGeoJson([buildFeature([buildSquare()], { name: 'North' })]);
  expect(await parseNames({ 'farm.json': geoJson })).toEqual(['North']);
});

test('a shapefile without a .dbf gives unnamed parcels', async () => {
  expect(await parseNames({ 'farm.shp': SHP, 'farm.prj': WGS84_PRJ })).toEqual([null]);
});

test.each([
  ['the .cpg UTF-8', { 'farm.dbf': encodeDbf(['Peña']), 'farm.cpg': 'UTF-8\r\n' }],
  ['the .cpg 1252', { 'farm.dbf': encodeDbf(['Peña'], 'latin1'), 'farm.cpg': '1252' }],
  ['no .cpg', { 'farm.dbf': encodeDbf(['Peña'], 'latin1') }],
  ['the .cpg System', { 'farm.dbf': encodeDbf(['Peña'], 'latin1'), 'farm.cpg': 'System' }],
])('a shapefile with %s keeps its accents', async (_, entries) => {
  expect(await parseNames({ ...SHAPEFILE, ...entries })).toEqual(['Peña']);
});

test('the .cpg 88592 means ISO-8859-2', async () => {
  const entries = { 'farm.dbf': encodeDbf(['\xA3\xB1ka'], 'latin1'), 'farm.cpg': '88592' };
  expect(await parseNames({ ...SHAPEFILE, ...entries })).toEqual(['Łąka']);
});

test('a record that the .dbf marks as deleted is ignored', async () => {
  const dbf = encodeDbf(['Old', 'North']);
  dbf.write('*', dbf.indexOf('Old') - 1);
  const shp = encodeShp([buildSquare(), buildSquare({ x: 5 })].map(buildPositions));
  expect(await parseNames({ ...SHAPEFILE, 'farm.shp': shp, 'farm.dbf': dbf })).toEqual(['North']);
});

test.each([
  ['a counterclockwise part', [['0,0 0,4 4,4 4,0'], ['6,0 8,0 8,2']]],
  ['a clockwise hole', [['0,0 0,4 4,4 4,0', '1,1 1,2 2,2']]],
  ['a hole inside the bounds of two parts', [['0,12 12,12 12,0', '7,7 8,7 8,8'], ['0,0 0,10 10,0']]],
  ['a hole that touches the boundary', [['0,0 0,4 4,4 4,0', '4,4 2,3 3,2']]],
  ['an island in a hole', [['0,0 0,9 9,9 9,0', '1,1 8,1 8,8 1,8'], ['3,3 3,5 5,5']]],
])('the rings of a record with %s are grouped by containment', async (_, parts) => {
  const shp = encodeMultiRingShp([parts.flat().map((points) => buildPositions(buildRing(points)))]);
  const { parcels } = await parseArchive({ ...SHAPEFILE, 'farm.shp': shp });
  expect(parcels.map(({ holes }) => 1 + holes.length)).toEqual(parts.map((rings) => rings.length));
});

test('the origin of the Dutch grid is shifted to its WGS84 position', async () => {
  const shp = encodeShp([
    [
      [155_000, 463_000],
      [155_000, 463_300],
      [155_300, 463_000],
      [155_000, 463_000],
    ],
  ]);
  const { parcels } = await parseArchive({ 'farm.shp': shp, 'farm.prj': DUTCH_GRID_PRJ });
  expect(calculateDistanceM(parcels[0].boundary[0], { lat: 52.1551744, lng: 5.38720621 })).toBeLessThan(1);
});

test.each([
  ['no .prj', 'missingPrj', { 'farm.shp': SHP }],
  ['an unreadable .prj', 'unsupportedCoordinateSystem', { ...SHAPEFILE, 'farm.prj': 'Local grid' }],
  ['a datum whose shift is unknown', 'unsupportedCoordinateSystem', { ...SHAPEFILE, 'farm.prj': NAD27_PRJ }],
  ["a shifted datum on WGS84's ellipsoid", 'unsupportedCoordinateSystem', { ...SHAPEFILE, 'farm.prj': GREEK_PRJ }],
  ['a truncated .shp', 'damagedFile', { ...SHAPEFILE, 'farm.shp': SHP.subarray(0, -16) }],
  ['no boundary file', 'emptyArchive', { 'readme.txt': 'Fields' }],
])('an archive with %s is refused with %s', async (_, code, entries) => {
  await expect(parseArchive(entries)).rejects.toMatchObject({ code });
});

test('a truncated archive is refused as damaged', async () => {
  const bytes = encodeArchive(SHAPEFILE).subarray(0, 200);
  await expect(parseBoundaryFile('farm.zip', bytes)).rejects.toMatchObject({ code: 'damagedArchive' });
});

test('an archive with one changed byte is refused as damaged', async () => {
  const bytes = Buffer.from(zipSync({ 'doc.kml': encodeText(buildKml('North')) }, { level: 0 }));
  bytes.write('147', bytes.indexOf('146'));
  await expect(parseBoundaryFile('farm.kmz', bytes)).rejects.toMatchObject({ code: 'damagedArchive' });
});

test('an archive whose entries total over 50 MB is refused', async () => {
  const halfOfLimit = new Uint8Array(MAX_UNPACKED_BYTES / 2);
  const bytes = encodeArchive({ 'doc.kml': buildKml('North'), 'a.kml': halfOfLimit, 'b.kml': halfOfLimit });
  await expect(parseBoundaryFile('farm.kmz', bytes)).rejects.toMatchObject({
    code: 'unpackedTooLarge',
    params: { maxMegabytes: 50 },
  });
});
