import { createFakeSqlite } from '../../../test/fakes/fakeSqlite';
import { openTestDatabase } from '../../../test/openTestDatabase';
import { getDraft, saveDraft } from './localValues';
import { openDatabase } from './openDatabase';

async function saveDraftAndFail(transaction) {
  await saveDraft(transaction, 'failed', 1);
  throw new Error('Failure after a write.');
}

test('runTransaction resolves to the result of its callback', async () => {
  const database = await openTestDatabase();
  expect(await database.runTransaction(async () => 7)).toBe(7);
});

test('a failed transaction does not roll back a concurrent one', async () => {
  const database = await openTestDatabase();

  await Promise.allSettled([
    database.runTransaction(saveDraftAndFail),
    database.runTransaction((transaction) => saveDraft(transaction, 'committed', 2)),
  ]);

  expect(await database.getAll('SELECT key FROM draft')).toEqual([{ key: 'committed' }]);
});

test('a read does not see an uncommitted write', async () => {
  const database = await openTestDatabase();
  let concurrentRead;

  const failure = database.runTransaction(async (transaction) => {
    await saveDraft(transaction, 'key', 1);
    concurrentRead = getDraft(database, 'key');
    await saveDraftAndFail(transaction);
  });

  await expect(failure).rejects.toThrow('Failure after a write.');
  expect(await concurrentRead).toBeNull();
});

test('subscribers receive the changed tables after a commit', async () => {
  const database = await openTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  await database.runTransaction((transaction) => saveDraft(transaction, 'key', 1));

  expect(listener.mock.calls).toEqual([[['draft']]]);
});

test('subscribers are not called after a rollback', async () => {
  const database = await openTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  await expect(database.runTransaction(saveDraftAndFail)).rejects.toThrow();

  expect(listener).not.toHaveBeenCalled();
});

test('a reopened database keeps its rows', async () => {
  const sqlite = createFakeSqlite();
  const database = await openDatabase(sqlite, 'farm.db');
  await database.runTransaction((transaction) => saveDraft(transaction, 'key', { vertexCount: 3 }));
  await database.close();

  expect(await getDraft(await openDatabase(sqlite, 'farm.db'), 'key')).toEqual({ vertexCount: 3 });
});
