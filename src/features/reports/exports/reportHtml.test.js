import { buildFarm, buildZone } from '../../../../test/builders';
import { createTextContext, loadTestReport, YEAR_2026 } from '../../../../test/reportFixtures';
import { buildReportRecords } from '../../../../test/reportRecords';
import { addLandWatered } from '../../../domain/reports/landWatered';
import { buildReportHtml } from './reportHtml';

/** Renders one event for each of `zones`, with the report filtered to them. */
async function renderPage({ zones = [buildZone()], event, farm, wateredAreaHa } = {}) {
  const records = buildReportRecords(
    zones,
    zones.map(({ id }) => ({ zoneId: id, ...event })),
  );
  const report = await loadTestReport(records, {
    filters: { ...YEAR_2026, zoneIds: zones.map(({ id }) => id), pumpIds: [] },
  });
  const filterOptions = { zoneIds: zones.map(({ id, name }) => ({ value: id, label: name })), pumpIds: [] };
  const content = { report: addLandWatered(report, wateredAreaHa), zones, filterOptions, createdAt: YEAR_2026.end };
  return buildReportHtml(content, createTextContext({ farm }));
}

const getText = (page) => page.replace(/(<[^>]*>|\s)+/g, ' ');

test('the header names the farm, the range and the filters', async () => {
  expect(getText(await renderPage())).toContain(
    'Riverbend Farm Irrigation by zone · 1 Jan 2026 – 31 Dec 2026 Zones: North Block · All pumps',
  );
});

test('the table has every figure of a row', async () => {
  expect(getText(await renderPage())).toContain('North Block 10.00 1 3.0 300 3.0 0.03 60.00 6.00');
});

test('markup in farm and zone names stays text', async () => {
  const name = '<img src=x onerror="f()">';

  const page = await renderPage({ zones: [buildZone({ name })], farm: buildFarm({ name }) });

  expect(page).not.toContain('<img');
  expect(page).toContain('&#60;img src=x onerror=&#34;f()&#34;&#62;');
});

test.each([
  ['JPY', 'JP¥12,345 Cost'],
  ['KWD', 'KWD 12.345 Cost'],
])('a total of 12,345 minor units of %s reads %j', async (currency, expectedText) => {
  expect(getText(await renderPage({ event: { cost: 12_345 }, farm: buildFarm({ currency }) }))).toContain(expectedText);
});

test('a missing cost is a dash with a count, not 0', async () => {
  expect(getText(await renderPage({ event: { cost: null } }))).toContain('– Cost 1 event without a cost');
});

test('land watered is given with its depth', async () => {
  expect(getText(await renderPage({ wateredAreaHa: 6 }))).toContain('6.00 ha Land watered 5.0 mm');
});

describe('with 80 zones', () => {
  const zones = Array.from({ length: 80 }, (_, index) => buildZone({ name: `Block ${index}` }));

  test('every zone has an outline', async () => {
    expect((await renderPage({ zones })).match(/<path /g)).toHaveLength(80);
  });

  test('the chart keeps the largest 15 and says so', async () => {
    const page = await renderPage({ zones });

    expect(page.match(/class="bar"/g)).toHaveLength(15);
    expect(page).toContain('The largest 15 of 80');
  });
});
