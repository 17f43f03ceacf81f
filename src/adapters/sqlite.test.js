import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { sqlite } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

test("openDatabase resolves to expo-sqlite's connection to the file", async () => {
  openDatabaseAsync.mockImplementation(async (fileName) => `connection to ${fileName}`);
  expect(await sqlite.openDatabase('farm.db')).toBe('connection to farm.db');
});

test('deleteDatabase deletes the file from the default directory', async () => {
  await sqlite.deleteDatabase('farm.db');
  expect(deleteDatabaseAsync).toHaveBeenCalledWith('farm.db');
});
