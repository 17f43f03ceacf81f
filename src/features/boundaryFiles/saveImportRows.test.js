import { buildZone } from '../../../test/builders';
import { openTestDatabase } from '../../../test/openTestDatabase';
import { listZones } from '../../services/database/zoneRepository';
import { saveImportRows } from './saveImportRows';

const ROWS = Array.from({ length: 250 }, (_, index) => buildZone({ name: `Block ${index + 1}` }));

const runImport = (database, rows) => database.runTransaction((transaction) => saveImportRows(transaction, { rows }));

test('saves every row of several batches', async () => {
  const database = await openTestDatabase();
  await runImport(database, ROWS);
  expect((await listZones(database)).map(({ name }) => name)).toEqual(ROWS.map(({ name }) => name));
});

test('writes with two statements a batch', async () => {
  const database = await openTestDatabase();
  await database.runTransaction(async (transaction) => {
    const run = jest.spyOn(transaction, 'run');
    await saveImportRows(transaction, { rows: ROWS });
    expect(run).toHaveBeenCalledTimes(6);
  });
});

test("saves nothing when a stored zone has the last row's name", async () => {
  const database = await openTestDatabase({ zone: [buildZone({ name: 'BLOCK 250' })] });
  await expect(runImport(database, ROWS)).rejects.toMatchObject({ code: 'nameTaken' });
  expect(await listZones(database)).toHaveLength(1);
});

test('refuses two active rows with one name key', async () => {
  const rows = [buildZone({ name: 'Étang' }), buildZone({ name: 'étang' })];
  await expect(runImport(await openTestDatabase(), rows)).rejects.toMatchObject({ code: 'nameTaken' });
});

test("saves an archived row under an active zone's name", async () => {
  const database = await openTestDatabase({ zone: [buildZone()] });
  await runImport(database, [buildZone({ status: 'archived' })]);
  expect(await listZones(database)).toHaveLength(2);
});
