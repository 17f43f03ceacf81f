import { DatabaseSync } from 'node:sqlite';

// expo-sqlite binds booleans as integers and undefined as NULL; node:sqlite refuses both.
const convertValue = (value) => (typeof value === 'boolean' ? Number(value) : (value ?? null));

function convertParams(params = []) {
  if (Array.isArray(params)) {
    return params.map(convertValue);
  }
  return [Object.fromEntries(Object.entries(params).map(([name, value]) => [name, convertValue(value)]))];
}

/** Wraps a node:sqlite database in the asynchronous methods of an expo-sqlite connection. */
export function createConnection(nodeDatabase, onClose) {
  let isClosed = false;

  function getOpenDatabase() {
    if (isClosed) {
      throw new Error('The SQLite connection is closed.');
    }
    return nodeDatabase;
  }

  const executeStatement = (method, sql, params) =>
    getOpenDatabase()
      .prepare(sql)
      [method](...convertParams(params));

  // Results are copied because node:sqlite returns objects without a prototype, created outside Jest's realm.
  return {
    execAsync: async (sql) => getOpenDatabase().exec(sql),
    getAllAsync: async (sql, params) => Array.from(executeStatement('all', sql, params), (row) => ({ ...row })),
    async getFirstAsync(sql, params) {
      const row = executeStatement('get', sql, params);
      return row ? { ...row } : null;
    },
    async runAsync(sql, params) {
      const { changes, lastInsertRowid } = executeStatement('run', sql, params);
      return { changes, lastInsertRowId: lastInsertRowid };
    },
    async withTransactionAsync(task) {
      getOpenDatabase().exec('BEGIN');
      try {
        await task();
        nodeDatabase.exec('COMMIT');
      } catch (error) {
        nodeDatabase.exec('ROLLBACK');
        throw error;
      }
    },
    async closeAsync() {
      isClosed = true;
      onClose?.();
    },
  };
}

/** Returns a sqlite adapter on in-memory databases, each of which survives until it is deleted. */
export function createFakeSqlite() {
  const databasesByFileName = new Map();

  return {
    async openDatabase(fileName) {
      if (!databasesByFileName.has(fileName)) {
        databasesByFileName.set(fileName, new DatabaseSync(':memory:'));
      }
      return createConnection(databasesByFileName.get(fileName));
    },
    async deleteDatabase(fileName) {
      databasesByFileName.get(fileName).close();
      databasesByFileName.delete(fileName);
    },
    listFileNames: () => [...databasesByFileName.keys()],
  };
}
