import { buildActiveRun, buildEvent, buildPump, buildZone, buildZonePump } from '../../../test/builders';
import { openTestDatabase } from '../../../test/openTestDatabase';
import { archiveRecord, deleteUnusedRecord, restoreRecord, saveNamedRecord } from './archivableRecords';
import { getRecord, listRecords } from './records';

describe.each([
  ['zone', buildZone],
  ['pump', buildPump],
])('%s', (table, buildRecord) => {
  const record = buildRecord({ name: 'Étang Nord' });
  const archivedRecord = buildRecord({ name: record.name, status: 'archived' });
  const reference = { [`${table}Id`]: record.id };

  const openDatabase = (records) => openTestDatabase({ [table]: [record], ...records });
  const runWrite = (database, write, input) =>
    database.runTransaction((transaction) => write(transaction, table, input));

  test.each(['étang nord', ' ÉTANG  NORD', 'E\u0301tang\u00a0Nord'])(
    'saving refuses the taken name %j',
    async (name) => {
      const result = runWrite(await openDatabase(), saveNamedRecord, buildRecord({ name }));
      await expect(result).rejects.toMatchObject({ code: 'nameTaken' });
    },
  );

  test.each([{ status: 'archived' }, { deleted: true }])(
    'saving accepts the name of a record with %j',
    async (state) => {
      const database = await openDatabase({ [table]: [{ ...record, ...state }] });
      const savedRecord = await runWrite(database, saveNamedRecord, buildRecord({ name: record.name }));
      expect(savedRecord.name).toBe(record.name);
    },
  );

  test("saving accepts a new spelling of the record's own name, and normalizes it", async () => {
    const savedRecord = await runWrite(await openDatabase(), saveNamedRecord, { ...record, name: ' ÉTANG  NORD ' });
    expect(savedRecord.name).toBe('ÉTANG NORD');
  });

  test('of two concurrent saves with one name, only the first succeeds', async () => {
    const database = await openDatabase();
    const saveNewRecord = () => runWrite(database, saveNamedRecord, buildRecord({ name: 'New' }));
    const results = await Promise.allSettled([saveNewRecord(), saveNewRecord()]);
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  });

  test('deleting removes only the assignments of the record', async () => {
    const otherAssignment = buildZonePump();
    const database = await openDatabase({ zonePump: [buildZonePump(reference), otherAssignment] });
    await runWrite(database, deleteUnusedRecord, record.id);
    expect(await listRecords(database, 'zonePump')).toEqual([otherAssignment]);
  });

  test('deleting refuses a record with events', async () => {
    const database = await openDatabase({ irrigationEvent: [buildEvent(reference)] });
    await expect(runWrite(database, deleteUnusedRecord, record.id)).rejects.toMatchObject({ code: 'hasEvents' });
  });

  test('deleting ignores deleted events and runs', async () => {
    const overrides = { ...reference, deleted: true };
    const database = await openDatabase({
      irrigationEvent: [buildEvent(overrides)],
      activeRun: [buildActiveRun(overrides)],
    });
    await runWrite(database, deleteUnusedRecord, record.id);
    expect(await getRecord(database, table, record.id)).toMatchObject({ deleted: true });
  });

  test.each([
    ['deleting', deleteUnusedRecord],
    ['archiving', archiveRecord],
  ])('%s refuses a record with a run', async (_, write) => {
    const database = await openDatabase({ activeRun: [buildActiveRun(reference)] });
    await expect(runWrite(database, write, record.id)).rejects.toMatchObject({ code: 'hasActiveRun' });
  });

  test('archiving keeps the assignments for a later restore', async () => {
    const assignment = buildZonePump(reference);
    const database = await openDatabase({ zonePump: [assignment] });
    await runWrite(database, archiveRecord, record.id);
    expect(await listRecords(database, 'zonePump')).toEqual([assignment]);
  });

  test('restoring refuses a name that has been taken since', async () => {
    const database = await openDatabase({ [table]: [record, archivedRecord] });
    await expect(runWrite(database, restoreRecord, archivedRecord)).rejects.toMatchObject({ code: 'nameTaken' });
  });

  test('restoring under a free name activates the record', async () => {
    const database = await openDatabase({ [table]: [record, archivedRecord] });
    const restoredRecord = await runWrite(database, restoreRecord, { id: archivedRecord.id, name: 'Old' });
    expect(restoredRecord).toMatchObject({ id: archivedRecord.id, name: 'Old', status: 'active' });
  });
});
