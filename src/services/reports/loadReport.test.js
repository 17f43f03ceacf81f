import { buildFarm, buildPump, buildZone } from '../../../test/builders';
import { openTestDatabase } from '../../../test/openTestDatabase';
import { loadTestReport, YEAR_2025, YEAR_2026 } from '../../../test/reportFixtures';
import { buildReportRecords } from '../../../test/reportRecords';
import { calculateEventTotals } from '../../domain/eventTotals';
import { convertFlowToM3h } from '../../domain/flowUnits';
import { addLandWatered, findWateredAreaHa } from '../../domain/reports/landWatered';
import { resolveRange } from '../../domain/reports/ranges';
import { saveZone } from '../database/zoneRepository';
import { loadReport } from './loadReport';

const north = buildZone();
const south = buildZone({
  name: 'South Block',
  areaHa: 30,
  boundary: north.boundary.map(({ lat, lng }) => ({ lat: lat - 1, lng })),
});

const loadEventReport = (events, request) => loadTestReport(buildReportRecords([north, south], events), request);
const listValues = ({ rows }, field) => rows.map((row) => row[field]);

describe('figures', () => {
  test('the depth of the total is weighted by area', async () => {
    const report = await loadEventReport([{ volumeM3: 1000 }, { zoneId: south.id, volumeM3: 600 }]);

    expect([...listValues(report, 'depthMm'), report.total.depthMm]).toEqual([10, 2, 4]);
  });

  test('a zone without events in the range adds neither a row nor area', async () => {
    expect(await loadEventReport([{}])).toMatchObject({ rows: [{ name: 'North Block' }], total: { areaHa: 10 } });
  });

  test('1 L/s on 1 ha for 24 h is 8.6 mm', async () => {
    const { volumeM3 } = calculateEventTotals({ durationH: 24, flowRateM3h: convertFlowToM3h(1, 'litersPerSecond') });

    const report = await loadTestReport(buildReportRecords([buildZone({ areaHa: 1 })], [{ durationH: 24, volumeM3 }]));

    expect(report.total.depthMm.toFixed(1)).toBe('8.6');
  });

  test('a pump row has its cost per ML', async () => {
    const report = await loadEventReport([{ volumeM3: 500, cost: 6000 }], { groupBy: 'pump' });

    expect(report.rows).toMatchObject([{ name: 'Pump A', durationH: 3, volumeM3: 500, cost: 6000, costPerMl: 12_000 }]);
  });

  test.each([
    [[6000, null, null], { cost: 6000, uncostedEventCount: 2 }],
    [[null], { cost: null, costPerHa: null, uncostedEventCount: 1 }],
    [[0], { cost: 0, costPerHa: 0, uncostedEventCount: 0 }],
  ])('the costs %j total %j', async (costs, expectedTotal) => {
    const report = await loadEventReport(costs.map((cost) => ({ cost })));

    expect(report.total).toMatchObject(expectedTotal);
  });

  test('an event whose zone has not been pulled yet counts in a row without a name or a depth', async () => {
    const report = await loadEventReport([{ zoneId: 'missing' }]);

    expect(report.rows).toMatchObject([{ name: null, volumeM3: 300, depthMm: null }]);
  });
});

describe('land watered', () => {
  test('a 30 ha zone around a 10 ha zone totals 40 ha and 10.0 mm, with 30 ha and 13.3 mm of land watered', async () => {
    const west = north.boundary[0].lng;
    const boundary = north.boundary.map(({ lat, lng }) => ({ lat, lng: west + 3 * (lng - west) }));
    const zones = [buildZone({ name: 'Whole Field', areaHa: 30, boundary }), north];
    const records = buildReportRecords(zones, [{ volumeM3: 3000 }, { zoneId: north.id, volumeM3: 1000 }]);

    const report = addLandWatered(await loadTestReport(records), findWateredAreaHa(zones));

    expect(report).toMatchObject({
      total: { areaHa: 40, depthMm: 10 },
      landWatered: { areaHa: 30, depthMm: expect.closeTo(13.33) },
    });
  });

  test('zones that do not overlap have no land watered', async () => {
    expect(addLandWatered(await loadEventReport([{}]), findWateredAreaHa([north, south])).landWatered).toBeNull();
  });
});

describe('filters', () => {
  test('1–31 January includes starts at 1 January 00:00 and 31 January 23:30, and not 1 February 00:00', async () => {
    const calendar = buildFarm({ timeZone: 'Australia/Brisbane' });
    const filters = resolveRange({ preset: 'custom', firstDay: '2026-01-01', lastDay: '2026-01-31' }, calendar);
    const volumesByStart = { '2026-01-01T00:00+10:00': 1, '2026-01-31T23:30+10:00': 20, '2026-02-01T00:00+10:00': 300 };
    const events = Object.entries(volumesByStart).map(([start, volumeM3]) => ({
      start: new Date(start).toISOString(),
      volumeM3,
    }));

    const report = await loadEventReport(events, { filters, calendar });

    expect(report.total).toMatchObject({ eventCount: 2, volumeM3: 21 });
  });

  test('an event must match the zone, crop and pump filters together', async () => {
    const pump = buildPump();
    const events = [
      { crop: 'Maize' },
      { crop: 'Maize', zoneId: south.id },
      { crop: 'Maize', pumpId: 'other' },
      { crop: null },
    ];
    const filters = { ...YEAR_2026, zoneIds: [north.id], cropKeys: ['maize'], pumpIds: [pump.id] };

    const report = await loadTestReport(buildReportRecords([north, south], events, pump), { filters });

    expect(report.total.eventCount).toBe(1);
  });
});

describe('groupings', () => {
  test('an event keeps its crop when the crop of its zone changes', async () => {
    const zone = buildZone({ crop: 'Maize' });
    const database = await openTestDatabase(buildReportRecords([zone], [{ crop: 'Maize' }]));
    await database.runTransaction((transaction) => saveZone(transaction, { ...zone, crop: 'Lucerne' }));

    const report = await loadReport(database, { groupBy: 'crop', filters: YEAR_2026 });

    expect(listValues(report, 'name')).toEqual(['Maize']);
  });

  test('a zone with two crops counts in the area of each, and once in the total', async () => {
    const report = await loadEventReport([{ crop: 'Maize' }, { crop: 'Oats' }], { groupBy: 'crop' });

    expect([...listValues(report, 'areaHa'), report.total.areaHa]).toEqual([10, 10, 10]);
  });

  test('months run from the first with events to the last, with the empty ones between', async () => {
    const events = [{ start: '2026-02-10T06:00:00.000Z' }, { start: '2026-04-10T06:00:00.000Z' }];

    expect(listValues(await loadEventReport(events, { groupBy: 'month' }), 'volumeM3')).toEqual([300, 0, 300]);
  });
});

describe('comparison', () => {
  const EARLIER_START = '2025-01-15T06:00:00.000Z';
  const loadComparison = (events, request) => loadEventReport(events, { comparisonRange: YEAR_2025, ...request });

  test.each(['zone', 'crop', 'month', 'season'])(
    'a %s row has its change in volume, depth and cost',
    async (groupBy) => {
      const report = await loadComparison([{ durationH: 3 }, { durationH: 1, start: EARLIER_START }], { groupBy });

      expect(listValues(report, 'change')).toEqual([{ volumeM3: 200, depthMm: 2, cost: 4000 }]);
    },
  );

  test('a zone with events only a year earlier is listed with its decrease', async () => {
    const report = await loadComparison([{ start: EARLIER_START }]);

    expect(report.rows).toMatchObject([
      { name: 'North Block', volumeM3: 0, change: { volumeM3: -300, depthMm: -3, cost: -6000 } },
    ]);
  });

  test('the change in cost is null when the earlier events have no cost', async () => {
    const report = await loadComparison([{}, { start: EARLIER_START, cost: null }]);

    expect(report.total.change.cost).toBeNull();
  });
});
