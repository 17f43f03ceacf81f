import { reportError } from '../crashReporting/reportError';
import { CHANGES_ENQUEUED } from '../database/pendingChangeRepository';
import { getBackoffDelayMs } from './backoff';
import { startLiveUpdates } from './liveUpdates';
import { runSync } from './runSync';
import { classifySyncFailure } from './syncFailures';

// Keeps an open app current on a network that blocks the socket.
export const POLL_INTERVAL_MS = 5 * 60_000;

/** Decides when to sync. One sync runs at a time; a request that arrives during it causes one more. */
export function createSyncEngine({ adapters, database, api }) {
  const listeners = new Set();
  let state = { isOnline: true, isSyncing: false, failureKind: null, pulledRowCount: 0, clockOffsetMs: 0 };
  let isStarted = false;
  let isForeground = true;
  let unsubscribeFunctions = [];
  let stopLiveUpdates = null;
  let runningSyncs = null;
  let isSyncRequested = false;
  let failureCount = 0;
  let nextSyncTimeoutId;

  function updateState(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener(state));
  }

  function handlePage({ rowCount, clockOffsetMs }) {
    updateState({ pulledRowCount: state.pulledRowCount + rowCount, clockOffsetMs });
  }

  function handleSuccess() {
    failureCount = 0;
    updateState({ failureKind: null });
    scheduleSync(POLL_INTERVAL_MS);
  }

  function handleFailure(error) {
    // A sync that outlives stop() fails on the expired session or the closed database.
    if (!isStarted) {
      return;
    }
    const { kind, isRetryable, isReportable } = classifySyncFailure(error);
    if (isReportable && kind !== state.failureKind) {
      reportError(adapters.crashReporter, error, 'sync');
    }
    failureCount += 1;
    updateState({ failureKind: kind });
    scheduleSync(isRetryable ? getBackoffDelayMs(failureCount) : POLL_INTERVAL_MS);
  }

  async function runRequestedSyncs() {
    while (isSyncRequested) {
      isSyncRequested = false;
      clearTimeout(nextSyncTimeoutId);
      updateState({ isSyncing: true, pulledRowCount: 0 });
      await runSync({ database, api, onPage: handlePage }).then(handleSuccess, handleFailure);
    }
    runningSyncs = null;
    updateState({ isSyncing: false });
  }

  /** Syncs even when the device reports no connection. Resolves once the engine is idle; a failure is in the state. */
  async function syncNow() {
    if (isStarted) {
      isSyncRequested = true;
      runningSyncs ??= runRequestedSyncs();
    }
    await runningSyncs;
  }

  function syncIfOnline() {
    if (state.isOnline) {
      syncNow();
    }
  }

  function scheduleSync(delayMs) {
    if (isStarted) {
      nextSyncTimeoutId = setTimeout(syncIfOnline, delayMs);
    }
  }

  function updateSocket() {
    if (isStarted && isForeground && state.isOnline) {
      stopLiveUpdates ??= startLiveUpdates({ adapters, api, onChange: syncIfOnline });
    } else {
      stopLiveUpdates?.();
      stopLiveUpdates = null;
    }
  }

  function handleNetworkChange(isOnline) {
    failureCount = 0;
    updateState({ isOnline });
    updateSocket();
    syncIfOnline();
  }

  function handleAppStateChange(isNowForeground) {
    isForeground = isNowForeground;
    updateSocket();
    if (isForeground) {
      syncIfOnline();
    }
  }

  function handleDatabaseChange(changedTables) {
    if (changedTables.includes(CHANGES_ENQUEUED)) {
      syncIfOnline();
    }
  }

  return {
    syncNow,
    getState: () => state,
    isStarted: () => isStarted,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** The network adapter reports its state at once, which opens the socket and runs the first sync. */
    start() {
      isStarted = true;
      isForeground = true;
      unsubscribeFunctions = [
        database.subscribe(handleDatabaseChange),
        adapters.appState.subscribe(handleAppStateChange),
        adapters.network.subscribe(handleNetworkChange),
      ];
    },
    stop() {
      isStarted = false;
      isSyncRequested = false;
      unsubscribeFunctions.splice(0).forEach((unsubscribe) => unsubscribe());
      clearTimeout(nextSyncTimeoutId);
      updateSocket();
    },
  };
}
