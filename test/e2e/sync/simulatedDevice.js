import { createHeadlessAdapters } from '../../createHeadlessAdapters';
import { createFakeSqlite } from '../../fakes/fakeSqlite';
import { openTestDevice } from '../../openTestDevice';

/** A device with the app's sync engine and SQLite, whose syncs can be given faults. */
export async function openSimulatedDevice({ apiUrl, session, getNowMs }) {
  const sqlite = createFakeSqlite();
  let faults = {};
  let writeCount = 0;
  let hasCrashed = false;

  async function fetchWithFaults(request) {
    if (faults.shouldDrop?.()) {
      throw new TypeError('The request was dropped.');
    }
    const response = await fetch(request);
    const body = await response.arrayBuffer();
    await faults.beforeResponse?.();
    if (faults.shouldDrop?.()) {
      throw new TypeError('The response was dropped.');
    }
    return new Response(body, response);
  }

  // A crash fails one write, which rolls back the open transaction as a killed process would.
  async function openDatabaseWithFaults(fileName) {
    const connection = await sqlite.openDatabase(fileName);
    async function runAsync(...parameters) {
      writeCount += 1;
      if (writeCount === faults.crashWriteNumber) {
        hasCrashed = true;
        device.app.syncEngine.stop();
        throw new Error('The app was killed.');
      }
      return connection.runAsync(...parameters);
    }
    return { ...connection, runAsync };
  }

  const adapters = createHeadlessAdapters({
    apiUrl,
    fetch: fetchWithFaults,
    sqlite: { openDatabase: openDatabaseWithFaults },
  });

  const device = {
    /** The running app, as returned by openTestDevice. A restart replaces it. */
    app: await openTestDevice({ adapters, session, getNowMs }),
    getNowMs,
    reportedErrors: adapters.crashReporter.reportedErrors,
    /** @param {{ shouldDrop?: () => boolean, beforeResponse?: () => Promise<void>, crashWriteNumber?: number }} */
    async runSync(syncFaults = {}) {
      [faults, writeCount, hasCrashed] = [syncFaults, 0, false];
      await device.app.syncEngine.syncNow();
      faults = {};
      if (hasCrashed) {
        device.app = await device.app.restart();
        device.app.syncEngine.start();
      }
    },
  };
  device.app.syncEngine.start();
  return device;
}
