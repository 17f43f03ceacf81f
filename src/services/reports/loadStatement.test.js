import { buildEvent, buildPump, buildWaterSource } from '../../../test/builders';
import { openTestDatabase } from '../../../test/openTestDatabase';
import { resolveRange } from '../../domain/reports/ranges';
import { loadStatement } from './loadStatement';

const calendar = { seasonStartMonth: 7, timeZone: 'Australia/Brisbane' };

const waterSource = buildWaterSource({
  allocations: [
    { seasonStartYear: 2025, volumeM3: 1000 },
    { seasonStartYear: 2026, volumeM3: 5000 },
  ],
});
const pump = buildPump({ waterSourceId: waterSource.id });
const secondPump = buildPump({ waterSourceId: waterSource.id });

/** Each of `events` is 300 m³ from `pump` at the Brisbane time `localStart`, unless it says otherwise. */
async function loadEventStatement(events, [firstDay, lastDay], request) {
  const irrigationEvent = events.map(({ localStart, ...overrides }) =>
    buildEvent({ pumpId: pump.id, start: new Date(`${localStart}+10:00`).toISOString(), ...overrides }),
  );
  const database = await openTestDatabase({ waterSource: [waterSource], pump: [pump, secondPump], irrigationEvent });
  const range = resolveRange({ preset: 'custom', firstDay, lastDay }, calendar);
  return loadStatement(database, { waterSource, range, unit: 'day', calendar, ...request });
}

const listValues = ({ rows }, field) => rows.map((row) => row[field]);

test('a day without events is a row of 0', async () => {
  const statement = await loadEventStatement([{ localStart: '2026-01-02T06:00' }], ['2026-01-01', '2026-01-03']);

  expect(listValues(statement, 'volumeM3')).toEqual([0, 300, 0]);
});

test('an event that runs past midnight counts on the day it starts', async () => {
  const statement = await loadEventStatement([{ localStart: '2026-01-01T23:30' }], ['2026-01-01', '2026-01-02']);

  expect(listValues(statement, 'volumeM3')).toEqual([300, 0]);
});

test('metered and calculated volumes are apart', async () => {
  const events = [
    { localStart: '2026-01-01T06:00' },
    { localStart: '2026-01-01T12:00', volumeSource: 'meter', volumeM3: 280.1 },
  ];

  const statement = await loadEventStatement(events, ['2026-01-01', '2026-01-01']);

  expect(statement.total).toMatchObject({ meteredM3: 280.1, calculatedM3: 300, volumeM3: 580.1 });
});

test('the running total includes the part of the season before the range', async () => {
  const events = [
    { localStart: '2025-06-30T06:00' },
    { localStart: '2025-08-01T06:00' },
    { localStart: '2026-01-02T06:00' },
  ];

  const statement = await loadEventStatement(events, ['2026-01-01', '2026-01-02']);

  expect(statement.rows).toMatchObject([
    { runningTotalM3: 300, remainingM3: 700 },
    { runningTotalM3: 600, remainingM3: 400 },
  ]);
});

test('a week that spans two seasons is split, and each part counts against its own allocation', async () => {
  const events = [{ localStart: '2026-06-30T06:00' }, { localStart: '2026-07-01T06:00' }];

  const statement = await loadEventStatement(events, ['2026-06-29', '2026-07-05'], { unit: 'week' });

  expect(listValues(statement, 'remainingM3')).toEqual([700, 4700]);
});

test('a statement for one pump has its own volume, and the remainder after every pump of the source', async () => {
  const events = [{ localStart: '2026-01-01T06:00' }, { localStart: '2026-01-01T06:00', pumpId: secondPump.id }];

  const statement = await loadEventStatement(events, ['2026-01-01', '2026-01-01'], { pump });

  expect(statement.total).toMatchObject({ volumeM3: 300, runningTotalM3: 300, remainingM3: 400 });
});

test('a statement for a pump without a water source has no allocation columns', async () => {
  const statement = await loadEventStatement([], ['2026-01-01', '2026-01-01'], { pump, waterSource: null });

  expect(statement.columns.at(-1)).toBe('runningTotalM3');
});

test('the total of two seasons has their volume, and no running total, allocation or remainder', async () => {
  const events = [{ localStart: '2026-06-30T06:00' }, { localStart: '2026-07-01T06:00' }];

  const { total } = await loadEventStatement(events, ['2026-06-30', '2026-07-01']);

  expect(total).toMatchObject({ volumeM3: 600, runningTotalM3: null, allocationM3: null, remainingM3: null });
});
