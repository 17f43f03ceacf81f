import * as fc from 'fast-check';
import * as builders from '../../../test/builders';
import { openTestDatabase } from '../../../test/openTestDatabase';
import { getRecord } from './records';
import { writeRows } from './rows';

const writeRow = (database, table, record) =>
  database.runTransaction((transaction) => writeRows(transaction, table, [record]));

test.each([
  ['farm', builders.buildFarm({ defaultCostPerM3: 4.5 })],
  ['waterSource', builders.buildWaterSource({ allocations: [{ seasonStartYear: 2026, volumeM3: 5000 }] })],
  ['zone', builders.buildZone({ fieldLabels: ['3A', '6" main'] })],
  ['pump', builders.buildPump({ name: '007' })],
  ['zonePump', builders.buildZonePump({ deleted: true })],
  ['activeRun', builders.buildActiveRun()],
  ['irrigationEvent', builders.buildEvent({ durationH: 4 / 3 })],
])('a %s is read back as it was written', async (table, record) => {
  const database = await openTestDatabase({ [table]: [record] });
  expect(await getRecord(database, table, record.id)).toStrictEqual(record);
});

test('any text and any quantity is stored exactly', async () => {
  const database = await openTestDatabase();
  const fields = fc.record({
    notes: fc.string({ unit: 'grapheme' }),
    volumeM3: fc.double({ min: 1e-6, max: 1e12, noNaN: true }),
    cost: fc.maxSafeNat(),
  });

  await fc.assert(
    fc.asyncProperty(fields.map(builders.buildEvent), async (event) => {
      await writeRow(database, 'irrigationEvent', event);
      expect(await getRecord(database, 'irrigationEvent', event.id)).toEqual(event);
    }),
  );
});

test('a zone is stored with its name key', async () => {
  const database = await openTestDatabase({ zone: [builders.buildZone({ name: 'ÉTANG  Nord' })] });
  expect(await database.getFirst('SELECT name_key FROM zone')).toEqual({ name_key: 'étang nord' });
});

test('writing an identical row notifies no subscriber', async () => {
  const event = builders.buildEvent();
  const database = await openTestDatabase({ irrigationEvent: [event] });
  const listener = jest.fn();
  database.subscribe(listener);

  await writeRow(database, 'irrigationEvent', event);

  expect(listener).not.toHaveBeenCalled();
});
