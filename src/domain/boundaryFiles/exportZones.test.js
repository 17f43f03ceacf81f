import * as fc from 'fast-check';
import { encodeText } from '../../../test/boundaryFiles';
import { buildZone } from '../../../test/builders';
import { buildShape, buildSquare, simpleRingArbitrary } from '../../../test/shapes';
import { buildCandidates } from './candidates';
import { buildGeoJson, buildKml } from './exportZones';
import { buildImportRows, buildZoneFromRow } from './importRows';
import { parseBoundaryFile } from './parseBoundaryFile';

const CLOCKWISE_HOLE = buildSquare({ x: 1, y: 1, size: 1 }).reverse();

describe.each([
  ['zones.geojson', buildGeoJson],
  ['zones.kml', buildKml],
])('importing the export %s', (fileName, buildText) => {
  async function exportAndImport(zones) {
    const { parcels } = await parseBoundaryFile(fileName, encodeText(buildText(zones, 'Smith & Sons')));
    const candidates = await buildCandidates(parcels, []);
    const selectedIds = new Set(candidates.map((candidate) => candidate.id));
    const choices = { selectedIds, editedNames: {}, nameAttribute: 'name', cropAttribute: 'crop' };
    return buildImportRows({ candidates, zones: [], choices, getDefaultName: String }).map(buildZoneFromRow);
  }

  test.each([
    ['no optional fields', {}],
    ['a crop, field labels and notes', { crop: 'Maize', fieldLabels: ['7A', '7B, east'], notes: ' Wet\r\ncorner\n' }],
    ['a hole', buildShape(buildSquare(), [CLOCKWISE_HOLE])],
    ['markup in its text', { name: 'Top, 6" <main> & bore', crop: '</value>]]>', notes: '<b>&amp;</b>' }],
    ['accents and an emoji', { name: 'Peña Ōtaki 🌽' }],
    ['a numeric name', { name: '007' }],
  ])('gives the same zone when it has %s', async (_, overrides) => {
    const zone = buildZone({ ...buildShape(buildSquare()), ...overrides });
    expect(await exportAndImport([zone])).toEqual([buildZoneFromRow(zone)]);
  });

  test('keeps an archived zone archived, with the name of its successor', async () => {
    expect(await exportAndImport([buildZone({ status: 'archived' }), buildZone()])).toMatchObject([
      { name: 'North Block', status: 'archived' },
      { name: 'North Block', status: 'active' },
    ]);
  });

  test('gives the exact vertices of any clockwise boundary, counterclockwise from the same first vertex', async () => {
    await fc.assert(
      fc.asyncProperty(simpleRingArbitrary, async (boundary) => {
        const [zone] = await exportAndImport([buildZone({ boundary })]);
        expect(zone.boundary).toEqual([boundary[0], ...boundary.slice(1).reverse()]);
      }),
    );
  });
});

test('buildKml omits characters that XML cannot hold', () => {
  expect(buildKml([buildZone({ notes: 'Wet\u000b corner' })], 'Riverbend')).toContain('Wet corner');
});
