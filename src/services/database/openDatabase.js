import { Mutex } from 'async-mutex';
import { applyMigrations } from './migrations';

// SQLite's default of 2 MiB is smaller than one index over 50,000 events.
const PAGE_CACHE_KIB = 16 * 1024;

/**
 * Opens and migrates an account's database. One mutex serializes all access, because expo-sqlite runs every statement
 * of a connection inside whichever transaction is open. The mutex is not reentrant: a `runTransaction` callback must
 * use its `transaction`, never the database.
 *
 * @param {{ farmId: string, userId: string, randomUUID: () => string, getNowMs: () => number }} context The source of
 *   the values that are stamped on saved records.
 */
export async function openDatabase(sqlite, fileName, context) {
  const connection = await sqlite.openDatabase(fileName);
  const mutex = new Mutex();
  const listeners = new Set();

  const getAll = (sql, params = []) => connection.getAllAsync(sql, params);
  const getFirst = (sql, params = []) => connection.getFirstAsync(sql, params);

  async function runTransaction(callback) {
    const changedTables = new Set();
    const transaction = {
      context,
      getAll,
      getFirst,
      run: (sql, params = []) => connection.runAsync(sql, params),
      runScript: (sql) => connection.execAsync(sql),
      markChanged: (table) => changedTables.add(table),
    };
    let result;
    await mutex.runExclusive(() =>
      connection.withTransactionAsync(async () => {
        result = await callback(transaction);
      }),
    );
    if (changedTables.size > 0) {
      listeners.forEach((listener) => listener([...changedTables]));
    }
    return result;
  }

  await connection.execAsync(`PRAGMA journal_mode = WAL; PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
  await runTransaction(applyMigrations);

  return {
    context,
    getAll: (sql, params) => mutex.runExclusive(() => getAll(sql, params)),
    getFirst: (sql, params) => mutex.runExclusive(() => getFirst(sql, params)),
    runTransaction,
    /** Calls `listener` with an array of table names after each commit that changed them. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => mutex.runExclusive(() => connection.closeAsync()),
  };
}
