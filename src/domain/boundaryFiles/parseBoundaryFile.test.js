import { buildFeature, encodeGeoJson } from '../../../test/boundaryFiles';
import { buildRadialRing, buildRing, buildSquare } from '../../../test/shapes';
import { calculateAreaM2 } from '../geometry/area';
import { MAX_BOUNDARY_FILE_BYTES } from '../limits';
import { parseBoundaryFile } from './parseBoundaryFile';

const FIELD = buildFeature([buildSquare()], { name: 'North' });

const parseFeatures = (features, options) => parseBoundaryFile('farm.geojson', encodeGeoJson(features), options);

async function parseRings(rings) {
  const { parcels } = await parseFeatures([buildFeature(rings)]);
  return parcels[0];
}

describe('file names', () => {
  test.each(['FARM.GEOJSON', 'farm.json', 'farm.geojson.txt', 'farm.geojson (1)', 'farm.shp.geojson'])(
    '%s is read as GeoJSON',
    async (fileName) => {
      expect((await parseBoundaryFile(fileName, encodeGeoJson([FIELD]))).parcels).toHaveLength(1);
    },
  );

  test.each([
    ['farm.pdf', 'unsupportedFormat'],
    ['farm.shp', 'unzippedShapefile'],
  ])('%s is refused with %s', async (fileName, code) => {
    await expect(parseBoundaryFile(fileName, new Uint8Array(8))).rejects.toMatchObject({ code });
  });
});

describe('limits', () => {
  test('a file of over 10 MB is refused', async () => {
    await expect(parseBoundaryFile('farm.zip', new Uint8Array(MAX_BOUNDARY_FILE_BYTES + 1))).rejects.toMatchObject({
      code: 'fileTooLarge',
      params: { maxMegabytes: 10 },
    });
  });

  test('2,000 parcels are read', async () => {
    expect((await parseFeatures(Array(2000).fill(FIELD))).parcels).toHaveLength(2000);
  });

  test('2,001 parcels are refused', async () => {
    await expect(parseFeatures(Array(2001).fill(FIELD))).rejects.toMatchObject({
      code: 'tooManyParcels',
      params: { parcelCount: 2001, maxCount: 2000 },
    });
  });
});

describe('repairs', () => {
  const detailedRing = buildRadialRing(3000, (index) => 400 + 20 * Math.sin(index / 20));

  test('a boundary of 500 vertices is unchanged', async () => {
    const boundary = buildRadialRing(500);
    expect((await parseRings([boundary])).boundary).toEqual(boundary);
  });

  test('a boundary of 3,000 vertices is simplified to at most 500', async () => {
    expect((await parseRings([detailedRing])).boundary.length).toBeLessThanOrEqual(500);
  });

  test('a simplified boundary keeps its area within 0.1%', async () => {
    const { boundary } = await parseRings([detailedRing]);
    expect(Math.abs(calculateAreaM2(boundary) / calculateAreaM2(detailedRing) - 1)).toBeLessThan(0.001);
  });

  test('holes are simplified to at most 2,000 vertices', async () => {
    const { holes } = await parseRings([buildRadialRing(8, () => 900), detailedRing]);
    expect(holes[0].length).toBeLessThanOrEqual(2000);
  });

  test.each([
    ['an edge of the boundary', ['2,0 3,1 1,1']],
    ['a vertex of the boundary', ['0,0 2,1 1,2']],
    ['another hole', ['1,1 2,2 1,3', '3,1 3,3 2,2']],
  ])('a hole that touches %s keeps its area', async (_, holePoints) => {
    const holes = holePoints.map((points) => buildRing(points));
    const parcel = await parseRings([buildSquare(), ...holes]);
    expect(calculateAreaM2(parcel.boundary, parcel.holes)).toBeCloseTo(calculateAreaM2(buildSquare(), holes), 1);
  });

  test('a hole of two vertices is dropped', async () => {
    expect((await parseRings([buildSquare(), buildRing('1,1 2,2')])).holes).toEqual([]);
  });
});

test.each([
  ['selfIntersection', [buildRing('0,0 4,4 4,0 0,4')]],
  ['tooFewVertices', [buildRing('0,0 4,4')]],
  ['areaTooSmall', [buildSquare({ size: 0.05 })]],
  ['holeOutsideBoundary', [buildSquare(), buildRing('2,1 6,2 2,3')]],
  ['invalidCoordinates', [[...buildSquare(), { lat: 95, lng: 146 }]]],
  ['tooManyVertices', [buildRadialRing(1200, (index) => (index % 3 === 0 ? 420 : 400))]],
])('a polygon is skipped with the reason %s while the others are read', async (reason, rings) => {
  expect(await parseFeatures([buildFeature(rings, { name: 'South' }), FIELD])).toMatchObject({
    parcels: [{ name: 'North' }],
    skippedParcels: [{ name: 'South', reason }],
  });
});

test('onProgress receives the fraction of polygons read', async () => {
  const onProgress = jest.fn();
  await parseFeatures([FIELD, FIELD], { onProgress });
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});
