import { Mutex } from 'async-mutex';
import { createApiClient } from '../api/createApiClient';
import { reportError } from '../crashReporting/reportError';
import { hasUnsentWork } from '../database/unsentWork';
import { openAccount } from './openAccount';
import { deleteSession, loadSession, saveSession } from './sessionStorage';

/** Owns the stored session and the open account, and announces them through `onStart`, `onExpire` and `onEnd`. */
export function createSessionManager({ adapters, onStart, onExpire, onEnd }) {
  const publicClient = createApiClient(adapters);
  // Keeps a sign-in from opening a database that a sign-out is still deleting.
  const mutex = new Mutex();
  let account = null;

  async function activateSession(session) {
    if (account?.farmId === session.farmId) {
      account.renewSession(session);
    } else {
      await closeAccount({ keepUnsentWork: true });
      account = await openAccount({ adapters, session, onExpire });
      account.syncEngine.start();
    }
    onStart({ account, user: session.user });
  }

  async function closeAccount({ keepUnsentWork }) {
    if (account) {
      const { database, close } = account;
      account = null;
      onEnd();
      await close({ shouldDeleteData: !(keepUnsentWork && (await hasUnsentWork(database))) });
    }
  }

  async function requestSession(client, path, body) {
    const session = await client.sendRequest('POST', path, { body });
    await mutex.runExclusive(async () => {
      await saveSession(adapters.secureStore, session);
      await activateSession(session);
    });
  }

  function endSession(options) {
    return mutex.runExclusive(async () => {
      await deleteSession(adapters.secureStore);
      await closeAccount(options);
    });
  }

  async function restoreSession() {
    try {
      const session = await loadSession(adapters.secureStore);
      if (session) {
        await activateSession(session);
        return;
      }
    } catch (error) {
      reportError(adapters.crashReporter, error, 'restoreSession');
    }
    onEnd();
  }

  async function releaseAccount() {
    await account?.close();
    account = null;
  }

  // Each action that has a `body` sends it as it is, and throws an ApiError or a NetworkError.
  const actions = {
    signUp: (body) => requestSession(publicClient, '/auth/signup', body),
    signIn: (body) => requestSession(publicClient, '/auth/signin', body),
    requestPasswordReset: (body) => publicClient.sendRequest('POST', '/auth/password-reset', { body }),
    confirmPasswordReset: (body) => requestSession(publicClient, '/auth/password-reset/confirm', body),
    changePassword: (body) => requestSession(account.api, '/auth/password-change', body),
    async deleteAccount(body) {
      await account.api.sendRequest('POST', '/auth/delete-account', { body });
      await endSession({ keepUnsentWork: false });
    },
    async signOut() {
      const api = account?.api;
      await endSession({ keepUnsentWork: true });
      // Sign-out must work offline. A token that cannot be revoked is no longer on the device.
      api?.revokeRefreshToken().catch(() => {});
    },
    hasUnsentWork: () => hasUnsentWork(account.database),
  };

  return {
    actions,
    restoreSession: () => mutex.runExclusive(restoreSession),
    /** Stops syncing and closes the database, but keeps the stored session and all data. */
    releaseAccount: () => mutex.runExclusive(releaseAccount),
  };
}
