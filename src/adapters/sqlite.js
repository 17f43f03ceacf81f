import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export const sqlite = {
  openDatabase: (fileName) => openDatabaseAsync(fileName),
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
