import { openTestDatabase } from '../../../../test/openTestDatabase';
import { INITIAL_SCHEMA } from './initialSchema';
import { applyMigrations } from '.';

const migrateTo = (database, migration) =>
  database.runTransaction((transaction) => applyMigrations(transaction, [INITIAL_SCHEMA, migration]));

test('only the migrations after the stored version run', async () => {
  const database = await openTestDatabase();

  await migrateTo(database, 'CREATE TABLE added (id TEXT)');

  expect(await database.getFirst('PRAGMA user_version')).toEqual({ user_version: 2 });
});

test('a failed migration can be run again from its start', async () => {
  const database = await openTestDatabase();
  await expect(migrateTo(database, 'CREATE TABLE added (id TEXT); INVALID SQL')).rejects.toThrow('syntax error');

  await migrateTo(database, 'CREATE TABLE added (id TEXT)');

  expect(await database.getAll('SELECT * FROM added')).toEqual([]);
});
