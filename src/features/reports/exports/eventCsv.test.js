import Papa from 'papaparse';
import { buildFarm, buildPump, buildWaterSource, buildZone } from '../../../../test/builders';
import { openTestDatabase } from '../../../../test/openTestDatabase';
import { createTextContext, YEAR_2026 } from '../../../../test/reportFixtures';
import { buildReportRecords } from '../../../../test/reportRecords';
import { buildEventCsv } from './eventCsv';

async function exportEvents(eventOverrides, { zones = [buildZone()], onProgress } = {}) {
  const waterSource = buildWaterSource();
  const records = buildReportRecords(zones, eventOverrides, buildPump({ waterSourceId: waterSource.id }));
  const database = await openTestDatabase({ ...records, waterSource: [waterSource] });
  const context = createTextContext({ farm: buildFarm({ timeZone: 'Australia/Brisbane' }) });
  const csv = await buildEventCsv(database, { filters: YEAR_2026, onProgress }, context);
  return Papa.parse(csv, { header: true }).data;
}

test('times are local to the farm and have their offset', async () => {
  expect(await exportEvents([{ start: '2026-06-30T20:00:00.000Z' }])).toMatchObject([
    { Date: '2026-07-01', Start: '2026-07-01T06:00:00+10:00', End: '2026-07-01T09:00:00+10:00', Hours: '3' },
  ]);
});

test('a row says how its volume and cost were reached', async () => {
  const readings = { startMeterReading: 100, endMeterReading: 128, meterFactorM3: 10 };

  expect(await exportEvents([{ ...readings, volumeM3: 280, volumeSource: 'meter' }])).toMatchObject([
    {
      'Volume (m³)': '280',
      'Volume from': 'Meter',
      'Start reading': '100',
      'End reading': '128',
      'm³ per meter count': '10',
      'Cost (USD)': '60.00',
      'Cost from': 'Pump rate',
    },
  ]);
});

test('a row names its zone, pump, water source and recorder', async () => {
  expect(await exportEvents([{ recordedBy: 'Sam' }])).toMatchObject([
    {
      Zone: 'North Block',
      Pump: 'Pump A',
      'Water source': 'River licence',
      'Licence number': 'WL-1042',
      'Recorded by': 'Sam',
    },
  ]);
});

test('notes that start like a formula stay text', async () => {
  expect(await exportEvents([{ notes: '- filter\n- riser' }])).toMatchObject([{ Notes: "'- filter\n- riser" }]);
});

test('an archived zone is marked, so that it differs from its replacement as it does in the table', async () => {
  expect(await exportEvents([{}], { zones: [buildZone({ status: 'archived' })] })).toMatchObject([
    { Zone: 'North Block (archived)' },
  ]);
});

describe('with more events than one page holds', () => {
  const events = Array.from({ length: 1001 }, () => ({}));

  test('each event has one row', async () => {
    const eventIds = (await exportEvents(events)).map((row) => row['Event ID']);

    expect([eventIds.length, new Set(eventIds).size]).toEqual([1001, 1001]);
  });

  test('progress is reported after each page', async () => {
    const onProgress = jest.fn();

    await exportEvents(events, { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });
});
