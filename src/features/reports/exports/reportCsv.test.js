import Papa from 'papaparse';
import { buildFarm, buildZone } from '../../../../test/builders';
import { createTextContext, loadTestReport, YEAR_2025 } from '../../../../test/reportFixtures';
import { buildReportRecords } from '../../../../test/reportRecords';
import { buildReportCsv } from './reportCsv';

async function exportZone({ zone, events = [{}], request, ...contextOptions }) {
  const report = await loadTestReport(buildReportRecords([buildZone(zone)], events), request);
  return buildReportCsv(report, createTextContext(contextOptions));
}

const parseFirstRow = (csv) => Papa.parse(csv, { header: true }).data[0];

test('the zone "Peña Ōtaki" is UTF-8 after a byte order mark', async () => {
  const bytes = Buffer.from(await exportZone({ zone: { name: 'Peña Ōtaki' } }));

  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(bytes.toString('utf8')).toContain('\r\nPeña Ōtaki,');
});

test('a zone name with a comma, a quotation mark and an ampersand is one unchanged cell', async () => {
  const name = 'Top, 6" main & bore';

  expect(parseFirstRow(await exportZone({ zone: { name } }))).toMatchObject({ Zone: name, 'Area (ha)': '10.00' });
});

test('22.5 ha on a French device is 22,50 between semicolons', async () => {
  const locale = { languageTag: 'fr-FR', regionCode: 'FR', decimalSeparator: ',' };

  expect(await exportZone({ zone: { areaHa: 22.5 }, locale })).toContain('North Block;22,50;1;');
});

test('a zone named =SUM(A1) stays text', async () => {
  expect(parseFirstRow(await exportZone({ zone: { name: '=SUM(A1)' } })).Zone).toBe("'=SUM(A1)");
});

test('an archived zone is marked', async () => {
  expect(parseFirstRow(await exportZone({ zone: { status: 'archived' } })).Zone).toBe('North Block (archived)');
});

test.each([
  ['JPY', '12345', '1235'],
  ['AUD', '123.45', '12.35'],
  ['KWD', '12.345', '1.235'],
])('12,345 minor units of %s are %s, and %s for each of 10 ha', async (currency, cost, costPerHa) => {
  const csv = await exportZone({ events: [{ cost: 12_345 }], farm: buildFarm({ currency }) });

  expect(parseFirstRow(csv)).toMatchObject({ [`Cost (${currency})`]: cost, [`Cost/ha (${currency})`]: costPerHa });
});

test('events without a cost leave the cost empty and are counted', async () => {
  const csv = await exportZone({ events: [{ cost: null }, { cost: null }] });

  expect(parseFirstRow(csv)).toMatchObject({ 'Cost (USD)': '', 'Events without a cost': '2' });
});

test('a comparison adds the earlier figures and their changes as numbers', async () => {
  const events = [{ durationH: 1 }, { durationH: 3, start: '2025-01-15T06:00:00.000Z' }];

  expect(parseFirstRow(await exportZone({ events, request: { comparisonRange: YEAR_2025 } }))).toMatchObject({
    'Volume (m³), 2025-01-01 to 2025-12-31': '300',
    'Volume (m³), change': '-200',
    'Depth (mm), change': '-2.0',
    'Cost (USD), change': '-40.00',
  });
});

test('350 m³ on 10 ha is 0.035 ML/ha, which rounds up to 0.04', async () => {
  expect(parseFirstRow(await exportZone({ events: [{ volumeM3: 350 }] }))['ML/ha']).toBe('0.04');
});

test('two depths that both print as 3.0 mm have a change of 0.0', async () => {
  const events = [{ volumeM3: 304 }, { volumeM3: 296, start: '2025-01-15T06:00:00.000Z' }];

  const row = parseFirstRow(await exportZone({ events, request: { comparisonRange: YEAR_2025 } }));

  expect(row['Depth (mm), change']).toBe('0.0');
});

test.each([
  ['2026-01-01', '2026-02-01', 'Jan 2026'],
  ['2026-01-10', '2026-02-01', '10 Jan 2026 – 31 Jan 2026'],
  ['2026-01-01', '2026-01-21', '1 Jan 2026 – 20 Jan 2026'],
])('the month row from %s until %s is named "%s"', async (startDate, endDate, expectedName) => {
  const filters = { start: `${startDate}T00:00:00.000Z`, end: `${endDate}T00:00:00.000Z` };

  expect(parseFirstRow(await exportZone({ request: { groupBy: 'month', filters } })).Month).toBe(expectedName);
});
