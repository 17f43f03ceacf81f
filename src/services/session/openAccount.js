import { createApiClient } from '../api/createApiClient';
import { createAuthenticatedClient } from '../api/createAuthenticatedClient';
import { reportError } from '../crashReporting/reportError';
import { openDatabase } from '../database/openDatabase';
import { deleteUnusedPhotos } from '../photos/deleteUnusedPhotos';
import { startPhotoUploads } from '../photos/startPhotoUploads';
import { createSyncEngine } from '../sync/createSyncEngine';

/**
 * Opens the database, the API client, the sync engine and the photo files of `session`'s account. The caller starts
 * the engine. The file name comes from the session, so no account can open another's database.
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

  const { crashReporter } = adapters;
  const photoStore = adapters.photos.openStore(farmId);
  await deleteUnusedPhotos(database, photoStore).catch((error) => reportError(crashReporter, error, 'photoCleanup'));
  const stopPhotoUploads = startPhotoUploads({ database, api, photoStore, syncEngine, crashReporter });

  return {
    farmId,
    database,
    api,
    syncEngine,
    photoStore,
    renewSession(newSession) {
      syncEngine.stop();
      api.setTokens(newSession);
      syncEngine.start();
    },
    async close({ shouldDeleteData = false } = {}) {
      syncEngine.stop();
      stopPhotoUploads();
      await database.close();
      if (shouldDeleteData) {
        await adapters.sqlite.deleteDatabase(fileName);
        await photoStore.deleteAllFiles();
        await adapters.temporaryFiles.deleteAll();
      }
    },
  };
}
