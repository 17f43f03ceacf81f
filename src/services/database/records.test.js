import { buildEvent, buildPump, buildZonePump, FARM_ID, USER_ID } from '../../../test/builders';
import { openTestDatabase } from '../../../test/openTestDatabase';
import { savePreference } from './localValues';
import { countQueuedRecords, listChangesOfRecord } from './pendingChangeRepository';
import { deleteRecord, getRecord, listRecords, saveRecord } from './records';

const NOW = '2026-02-01T12:00:00.000Z';
const TOMORROW = '2026-02-02T12:00:00.000Z';

const openDatabase = (records) => openTestDatabase(records, { getNowMs: () => Date.parse(NOW) });
const save = (database, ...parameters) =>
  database.runTransaction((transaction) => saveRecord(transaction, ...parameters));

describe('saveRecord', () => {
  test('fills the id, the account, the time and the defaults of a new record', async () => {
    const pump = await save(await openDatabase(), 'pump', { name: 'Pump A', flowRateM3h: 100 });
    expect(pump).toEqual(buildPump({ id: expect.any(String), costPerHour: null, updatedAt: NOW }));
  });

  test("takes a farm's id and owner from the session", async () => {
    const farm = await save(await openDatabase(), 'farm', { name: 'Riverbend', currency: 'AUD' });
    expect(farm).toMatchObject({ id: FARM_ID, ownerId: USER_ID, createdAt: NOW });
  });

  test('queues every change of a record', async () => {
    const database = await openDatabase();
    const created = await save(database, 'pump', buildPump());
    const edited = await save(database, 'pump', { ...created, notes: 'Serviced' });

    const changes = await listChangesOfRecord(database, 'pump', created.id);
    expect(changes.map(({ record }) => record)).toEqual([created, edited]);
  });

  test('counts a record with two changes once', async () => {
    const database = await openDatabase();
    await save(database, 'pump', await save(database, 'pump', buildPump()));
    expect(await countQueuedRecords(database)).toBe(1);
  });

  test("queues the device user's name with the change", async () => {
    const database = await openDatabase();
    await database.runTransaction((transaction) => savePreference(transaction, 'deviceUserName', 'Sam'));

    const { id } = await save(database, 'pump', buildPump());

    expect(await listChangesOfRecord(database, 'pump', id)).toMatchObject([{ changedBy: 'Sam' }]);
  });

  test('keeps the stored value of an omitted field', async () => {
    const pump = buildPump({ notes: 'Diesel' });
    const saved = await save(await openDatabase({ pump: [pump] }), 'pump', { id: pump.id, costPerHour: null });
    expect(saved).toEqual({ ...pump, costPerHour: null, updatedAt: NOW });
  });

  test('undeletes a record that is saved without the deleted field', async () => {
    const zonePump = buildZonePump({ deleted: true });
    const saved = await save(await openDatabase({ zonePump: [zonePump] }), 'zonePump', { id: zonePump.id });
    expect(saved.deleted).toBe(false);
  });

  test("dates a stale form's save after a stored version from a clock that is a day ahead", async () => {
    const staleVersion = buildPump();
    const database = await openDatabase({ pump: [{ ...staleVersion, updatedAt: TOMORROW }] });

    const saved = await save(database, 'pump', staleVersion);

    expect(saved.updatedAt).toBe('2026-02-02T12:00:00.001Z');
  });

  test("uses the record's updatedAt with keepUpdatedAt", async () => {
    const event = buildEvent();
    const saved = await save(await openDatabase(), 'irrigationEvent', event, { keepUpdatedAt: true });
    expect(saved.updatedAt).toBe(event.updatedAt);
  });
});

describe('deleteRecord', () => {
  async function openDatabaseAndDelete(pump) {
    const database = await openDatabase({ pump: [pump] });
    await database.runTransaction((transaction) => deleteRecord(transaction, 'pump', pump.id));
    return database;
  }

  test('keeps the whole record, marked as deleted', async () => {
    const pump = buildPump();
    const database = await openDatabaseAndDelete(pump);
    expect(await getRecord(database, 'pump', pump.id)).toEqual({ ...pump, deleted: true, updatedAt: NOW });
  });

  test('removes the record from listRecords', async () => {
    expect(await listRecords(await openDatabaseAndDelete(buildPump()), 'pump')).toEqual([]);
  });

  test('queues nothing for a record that is already deleted', async () => {
    expect(await countQueuedRecords(await openDatabaseAndDelete(buildPump({ deleted: true })))).toBe(0);
  });
});
