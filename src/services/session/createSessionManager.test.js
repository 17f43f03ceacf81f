import { buildPump } from '../../../test/builders';
import { createFakeAdapters } from '../../../test/fakes/fakeAdapters';
import { createFakeApi } from '../../../test/fakes/fakeApi';
import { saveDraft } from '../database/localValues';
import { listRecords, saveRecord } from '../database/records';
import { createSessionManager } from './createSessionManager';
import { loadSession } from './sessionStorage';

const CREDENTIALS = { email: 'pat@example.com', password: 'correct horse' };

beforeEach(() => jest.useFakeTimers());

const finishRequests = () => jest.advanceTimersByTimeAsync(0);

function createManager(adapters) {
  const callbacks = { onStart: jest.fn(), onExpire: jest.fn(), onEnd: jest.fn() };
  const getDatabase = () => callbacks.onStart.mock.lastCall[0].account.database;
  return { ...createSessionManager({ adapters, ...callbacks }), ...callbacks, getDatabase };
}

async function signUp() {
  const api = createFakeApi();
  const adapters = createFakeAdapters({ api });
  const manager = createManager(adapters);
  await manager.actions.signUp(CREDENTIALS);
  await finishRequests();
  return { api, adapters, ...manager };
}

async function signUpWithUnsentPump() {
  const scenario = await signUp();
  scenario.api.dropRequests('/sync/push');
  const pump = await scenario
    .getDatabase()
    .runTransaction((transaction) => saveRecord(transaction, 'pump', buildPump()));
  await finishRequests();
  scenario.api.clearFaults();
  return { ...scenario, pump };
}

describe('restoreSession', () => {
  test('opens the stored account without a connection', async () => {
    const { adapters, releaseAccount, pump } = await signUpWithUnsentPump();
    await releaseAccount();
    adapters.network.setOnline(false);
    const { restoreSession, getDatabase } = createManager(adapters);

    await restoreSession();

    expect(await listRecords(getDatabase(), 'pump')).toEqual([pump]);
  });

  test('ends signed out when the secure store cannot be read', async () => {
    const adapters = createFakeAdapters({ api: createFakeApi() });
    jest.spyOn(adapters.secureStore, 'getItem').mockRejectedValue(new Error('Decryption failed.'));
    const { restoreSession, onEnd } = createManager(adapters);

    await restoreSession();

    expect(onEnd).toHaveBeenCalled();
  });
});

describe('signOut', () => {
  test('revokes the refresh token', async () => {
    const { api, adapters, actions } = await signUp();
    const { refreshToken } = await loadSession(adapters.secureStore);

    await actions.signOut();
    await finishRequests();

    expect(api.getCalls('/auth/signout')).toMatchObject([{ body: { refreshToken } }]);
  });

  test('deletes the stored session without a connection', async () => {
    const { adapters, actions } = await signUp();
    adapters.network.setOnline(false);
    await actions.signOut();
    expect(await loadSession(adapters.secureStore)).toBeNull();
  });

  test('deletes a database that has no unsent work', async () => {
    const { adapters, actions } = await signUp();
    await actions.signOut();
    expect(adapters.sqlite.listFileNames()).toEqual([]);
  });

  test('deletes the copies of picked and shared files', async () => {
    const { adapters, actions } = await signUp();
    await actions.signOut();
    expect(adapters.temporaryFiles.deleteAll).toHaveBeenCalledTimes(1);
  });

  test('keeps a database that has a draft', async () => {
    const { adapters, actions, getDatabase } = await signUp();
    await getDatabase().runTransaction((transaction) => saveDraft(transaction, 'zone', {}));
    await actions.signOut();
    expect(adapters.sqlite.listFileNames()).toHaveLength(1);
  });

  test('keeps pending changes, which the next sign-in sends', async () => {
    const { api, actions, pump } = await signUpWithUnsentPump();

    await actions.signOut();
    await actions.signIn(CREDENTIALS);
    await finishRequests();

    expect(api.getRecords('pump')).toEqual([pump]);
  });

  test('hides the kept database from another account', async () => {
    const { actions, getDatabase } = await signUpWithUnsentPump();

    await actions.signOut();
    await actions.signUp({ ...CREDENTIALS, email: 'sam@example.com' });

    expect(await listRecords(getDatabase(), 'pump')).toEqual([]);
  });
});

test('signIn after expiry continues with the open database', async () => {
  const { api, actions, getDatabase, onExpire } = await signUp();
  const database = getDatabase();
  api.revokeSessions();
  await finishRequests();
  expect(onExpire).toHaveBeenCalled();

  await actions.signIn(CREDENTIALS);

  expect(getDatabase()).toBe(database);
});

test('changePassword keeps this device syncing', async () => {
  const { api, actions, pump } = await signUpWithUnsentPump();

  await actions.changePassword({ currentPassword: CREDENTIALS.password, newPassword: 'battery staple' });
  await finishRequests();

  expect(api.getRecords('pump')).toEqual([pump]);
});

test('deleteAccount deletes the database even with unsent work', async () => {
  const { adapters, actions } = await signUpWithUnsentPump();
  await actions.deleteAccount({ password: CREDENTIALS.password });
  expect(adapters.sqlite.listFileNames()).toEqual([]);
});

test('deleteAccount with a wrong password keeps the session', async () => {
  const { actions, onEnd } = await signUp();
  await expect(actions.deleteAccount({ password: 'wrong' })).rejects.toMatchObject({ status: 400 });
  expect(onEnd).not.toHaveBeenCalled();
});
