import { buildFeature, buildPositions, encodeText } from '../../../test/boundaryFiles';
import { ANTIMERIDIAN_ORIGIN, buildRing, buildSquare } from '../../../test/shapes';
import { parseBoundaryFile } from './parseBoundaryFile';

const BOUNDARY = buildSquare();
const POSITIONS = buildPositions(BOUNDARY);

const buildPolygon = (positions) => ({ type: 'Polygon', coordinates: [positions] });
const parseText = (text) => parseBoundaryFile('farm.geojson', encodeText(text));
const parseGeoJson = (geoJson) => parseText(JSON.stringify(geoJson));

function buildProjectedTriangle([x, y], crsName) {
  const polygon = buildPolygon([
    [x, y],
    [x + 300, y],
    [x, y + 300],
  ]);
  return crsName ? { ...polygon, crs: { type: 'name', properties: { name: crsName } } } : polygon;
}

test('a feature gives its name, boundary, holes and properties', async () => {
  const hole = buildSquare({ x: 1, y: 1, size: 1 });
  const properties = { Name: ' Peña  Ōtaki ', crop: 'Maize' };
  expect(await parseGeoJson(buildFeature([BOUNDARY, hole], properties))).toEqual({
    parcels: [{ name: 'Peña Ōtaki', boundary: BOUNDARY, holes: [hole], properties }],
    skippedParcels: [],
  });
});

test.each([
  ['a bare geometry', buildPolygon(POSITIONS)],
  ['an array of features', [buildFeature([BOUNDARY])]],
  ['null properties', buildFeature([BOUNDARY], null)],
  ['a feature without geometry beside it', [{ type: 'Feature', geometry: null }, buildFeature([BOUNDARY])]],
  ['an unclosed ring', buildPolygon(POSITIONS.slice(0, -1))],
  ['repeated positions', buildPolygon(POSITIONS.flatMap((position) => [position, position]))],
  ['altitudes', buildPolygon(POSITIONS.map((position, index) => [...position, 120 + index]))],
  ['quoted numbers', buildPolygon(POSITIONS.map((position) => position.map(String)))],
  ['a closed path', { type: 'LineString', coordinates: POSITIONS }],
  ['a closed and an open path', { type: 'MultiLineString', coordinates: [POSITIONS, POSITIONS.slice(1)] }],
  ['a geometry collection', { type: 'GeometryCollection', geometries: [buildPolygon(POSITIONS)] }],
  ['the crs CRS84', { ...buildPolygon(POSITIONS), crs: { properties: { name: 'urn:ogc:def:crs:OGC:1.3:CRS84' } } }],
  ['the 3D crs EPSG:4979', { ...buildPolygon(POSITIONS), crs: { properties: { name: 'EPSG:4979' } } }],
])('GeoJSON with %s gives the same boundary', async (_, geoJson) => {
  expect((await parseGeoJson(geoJson)).parcels).toMatchObject([{ boundary: BOUNDARY }]);
});

test('a byte order mark is ignored', async () => {
  expect((await parseText(`\uFEFF${JSON.stringify(buildPolygon(POSITIONS))}`)).parcels).toHaveLength(1);
});

test('a path that ends 2 m from its start is a parcel', async () => {
  const coordinates = buildPositions(buildRing('0,0 4,0 4,4 0,4 0,0.02')).slice(0, -1);
  expect((await parseGeoJson({ type: 'LineString', coordinates })).parcels).toHaveLength(1);
});

test('a path that crosses its first edge and ends 2 m from its start is trimmed', async () => {
  const coordinates = buildPositions(buildRing('0,0 4,0 4,4 0,4 0.01,-0.02')).slice(0, -1);
  expect((await parseGeoJson({ type: 'LineString', coordinates })).parcels).toMatchObject([{ boundary: BOUNDARY }]);
});

test('each part of a MultiPolygon is a parcel with the name of its feature', async () => {
  const geometry = { type: 'MultiPolygon', coordinates: [[POSITIONS], [buildPositions(buildSquare({ x: 5 }))]] };
  const { parcels } = await parseGeoJson({ type: 'Feature', properties: { name: 'North' }, geometry });
  expect(parcels).toMatchObject([{ name: 'North' }, { name: 'North' }]);
});

test('longitudes past 180 are wrapped', async () => {
  const boundary = buildSquare({ origin: ANTIMERIDIAN_ORIGIN });
  const positions = buildPositions(boundary).map(([lng, lat]) => [(lng + 360) % 360, lat]);
  expect((await parseGeoJson(buildPolygon(positions))).parcels).toMatchObject([{ boundary }]);
});

test.each([
  ['EPSG:2154', [700_000, 6_600_000], 46.5, 3],
  ['urn:ogc:def:crs:EPSG::32755', [500_000, 10_000_000], 0, 147],
  ['http://www.opengis.net/def/crs/EPSG/0/7855', [500_000, 10_000_000], 0, 147],
])('the false origin of the crs %s is reprojected', async (crsName, point, lat, lng) => {
  const { parcels } = await parseGeoJson(buildProjectedTriangle(point, crsName));
  expect(parcels[0].boundary[0]).toEqual({ lat: expect.closeTo(lat, 6), lng: expect.closeTo(lng, 6) });
});

test("a southing in South Africa's Lo19 grid is in the southern hemisphere", async () => {
  const { parcels } = await parseGeoJson(buildProjectedTriangle([20_000, 3_750_000], 'EPSG:2048'));
  expect(parcels[0].boundary[0]).toEqual({ lat: expect.closeTo(-33.88, 2), lng: expect.closeTo(18.78, 2) });
});

test.each([
  [
    'the coordinate [652000, 6862000] and no crs',
    'unknownCoordinateSystem',
    buildProjectedTriangle([652_000, 6_862_000]),
  ],
  ['an unknown EPSG code', 'unsupportedCoordinateSystem', buildProjectedTriangle([652_000, 6_862_000], 'EPSG:1')],
  ['points only', 'noPolygons', { type: 'MultiPoint', coordinates: POSITIONS }],
  ['an open path only', 'noPolygons', { type: 'LineString', coordinates: POSITIONS.slice(1) }],
  ['no features', 'noPolygons', { type: 'FeatureCollection', features: [] }],
  ['a missing level of nesting', 'damagedFile', { type: 'Polygon', coordinates: [146, -34] }],
  ['no GeoJSON members', 'unsupportedFormat', { farm: 'Riverbend' }],
])('JSON with %s is refused with %s', async (_, code, geoJson) => {
  await expect(parseGeoJson(geoJson)).rejects.toMatchObject({ code });
});

test.each(['', '{"type": "Feature'])('the text %j is refused as invalid JSON', async (text) => {
  await expect(parseText(text)).rejects.toMatchObject({ code: 'invalidJson' });
});

test('UTF-16 text is refused with its encoding as the cause', async () => {
  const bytes = Buffer.from(`\uFEFF${JSON.stringify(buildPolygon(POSITIONS))}`, 'utf16le');
  await expect(parseBoundaryFile('farm.geojson', bytes)).rejects.toMatchObject({ code: 'notUtf8' });
});
