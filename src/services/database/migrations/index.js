import { restoreSuspendedIndexes } from '../suspendedIndexes';
import { INITIAL_SCHEMA } from './initialSchema';

// The SQL at index n takes a database from version n to n + 1. Append only: a released migration never changes.
const MIGRATIONS = [INITIAL_SCHEMA];

export async function applyMigrations(transaction, migrations = MIGRATIONS) {
  const { user_version: currentVersion } = await transaction.getFirst('PRAGMA user_version');
  if (currentVersion > 0) {
    // A migration must find the complete schema, even after an interrupted first sync.
    await restoreSuspendedIndexes(transaction);
  }
  for (let version = currentVersion; version < migrations.length; version += 1) {
    await transaction.runScript(migrations[version]);
    await transaction.runScript(`PRAGMA user_version = ${version + 1}`);
  }
}
