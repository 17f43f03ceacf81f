import { buildEvent, buildPump, buildWaterSource } from '../../../test/builders';
import { openTestDatabase } from '../../../test/openTestDatabase';
import { getRecord } from './records';
import { deleteWaterSource, saveWaterSource } from './waterSourceRepository';

const waterSource = buildWaterSource();
const ownPump = buildPump({ waterSourceId: waterSource.id });
const otherPump = buildPump({ name: 'Pump B', waterSourceId: 'other' });

const openSourceDatabase = (records) =>
  openTestDatabase({ waterSource: [waterSource], pump: [ownPump, otherPump], ...records });
const listPumps = (database) => Promise.all([ownPump, otherPump].map(({ id }) => getRecord(database, 'pump', id)));

test('saveWaterSource moves the listed pumps to the source and releases its others', async () => {
  const database = await openSourceDatabase();

  await database.runTransaction((transaction) =>
    saveWaterSource(transaction, { waterSource, pumpIds: [otherPump.id] }),
  );

  expect(await listPumps(database)).toMatchObject([{ waterSourceId: null }, { waterSourceId: waterSource.id }]);
});

test('saveWaterSource does not save a pump whose source is unchanged', async () => {
  const database = await openSourceDatabase();

  await database.runTransaction((transaction) => saveWaterSource(transaction, { waterSource, pumpIds: [ownPump.id] }));

  expect(await listPumps(database)).toEqual([ownPump, otherPump]);
});

test('deleteWaterSource releases only its own pumps', async () => {
  const database = await openSourceDatabase();

  await database.runTransaction((transaction) => deleteWaterSource(transaction, waterSource.id));

  expect(await listPumps(database)).toMatchObject([{ waterSourceId: null }, { waterSourceId: 'other' }]);
});

test('deleteWaterSource refuses a source that an event names', async () => {
  const database = await openSourceDatabase({ irrigationEvent: [buildEvent({ waterSourceId: waterSource.id })] });

  const deletion = database.runTransaction((transaction) => deleteWaterSource(transaction, waterSource.id));

  await expect(deletion).rejects.toMatchObject({ code: 'hasEvents' });
});
