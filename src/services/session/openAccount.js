import { createApiClient } from '../api/createApiClient';
import { createAuthenticatedClient } from '../api/createAuthenticatedClient';
import { openDatabase } from '../database/openDatabase';
import { createSyncEngine } from '../sync/createSyncEngine';

/**
 * Opens the database, the API client and the sync engine of `session`'s account. The caller starts the engine.
 * The file name comes from the session, so no account can open another's database.
 */
export async function openAccount({ adapters, session, onExpire, getNowMs = () => Date.now() }) {
  const { farmId, user } = session;
  const fileName = `farm-${farmId}.db`;
  const context = { farmId, userId: user.id, randomUUID: adapters.randomUUID, getNowMs };
  const database = await openDatabase(adapters.sqlite, fileName, context);

  const api = createAuthenticatedClient({
    client: createApiClient(adapters),
    session,
    onExpire() {
      if (syncEngine.isStarted()) {
        syncEngine.stop();
        onExpire();
      }
    },
  });
  const syncEngine = createSyncEngine({ adapters, database, api });

  return {
    farmId,
    database,
    api,
    syncEngine,
    renewSession(newSession) {
      syncEngine.stop();
      api.setTokens(newSession);
      syncEngine.start();
    },
    async close({ shouldDeleteData = false } = {}) {
      syncEngine.stop();
      await database.close();
      if (shouldDeleteData) {
        await adapters.sqlite.deleteDatabase(fileName);
      }
    },
  };
}
