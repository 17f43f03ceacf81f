import { buildKmlDocument, buildPlacemark, encodeText } from '../../../test/boundaryFiles';
import { buildRing, buildSquare } from '../../../test/shapes';
import { parseBoundaryFile } from './parseBoundaryFile';

const BOUNDARY = buildSquare();
const PLACEMARK = buildPlacemark('North', BOUNDARY);
const KML = buildKmlDocument(PLACEMARK);

const GROUND_OVERLAY =
  '<GroundOverlay><LatLonBox><north>-34</north><south>-35</south><east>147</east><west>146</west></LatLonBox></GroundOverlay>';

const parseKml = (text) => parseBoundaryFile('farm.kml', encodeText(text));

test('27 polygons inside nested folders give 27 parcels', async () => {
  const placemarks = Array.from({ length: 27 }, (_, index) => buildPlacemark(index, buildSquare({ x: 5 * index })));
  const folders = placemarks.reduce((content, placemark) => `<Folder>${placemark}${content}</Folder>`, '');
  expect((await parseKml(buildKmlDocument(folders))).parcels).toHaveLength(27);
});

test.each([
  ['a byte order mark', `\uFEFF${KML}`],
  ['blank lines before the declaration', `\r\n\r\n${KML}`],
  ['spaces after commas', KML.replaceAll(',', ', ')],
  ['altitudes', KML.replace(/,-[\d.]+/g, '$&,120')],
  ['a namespace prefix', KML.replace(/<(\/?)(?=\w)/g, '<$1ns2:').replace('xmlns', 'xmlns:ns2')],
  ['an undeclared xsi prefix', KML.replace('<Document>', '<Document xsi:schemaLocation="kml22.xsd">')],
  ['a closed path', KML.replace(/<\/?(Polygon|outerBoundaryIs)>/g, '').replaceAll('LinearRing', 'LineString')],
  ['an image overlay', buildKmlDocument(GROUND_OVERLAY + PLACEMARK)],
  ['a style', KML.replace('<Polygon>', '<Style><LineStyle><color>ff0000ff</color></LineStyle></Style><Polygon>')],
])('KML with %s gives the same parcel', async (_, text) => {
  expect((await parseKml(text)).parcels).toEqual([
    { name: 'North', boundary: BOUNDARY, holes: [], properties: { name: 'North' } },
  ]);
});

test('an unescaped ampersand stays in the name', async () => {
  expect((await parseKml(KML.replace('North', 'Dam & Bore'))).parcels).toMatchObject([{ name: 'Dam & Bore' }]);
});

test('a polygon of two vertices is listed as skipped', async () => {
  const { skippedParcels } = await parseKml(buildKmlDocument(PLACEMARK + buildPlacemark('Line', buildRing('0,0 1,1'))));
  expect(skippedParcels).toEqual([{ name: 'Line', reason: 'tooFewVertices' }]);
});

test.each([
  ['empty', ''],
  ['cut after a placemark', KML.replace('</Document></kml>', '')],
  ['cut inside the coordinates', KML.slice(0, KML.indexOf('</coordinates>') - 12)],
])('a file that is %s is refused as damaged', async (_, text) => {
  await expect(parseKml(text)).rejects.toMatchObject({ code: 'damagedFile' });
});
