import { createSyncScenario } from '../../../test/createSyncScenario';
import { POLL_INTERVAL_MS } from './createSyncEngine';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => jest.restoreAllMocks());

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** Starts an engine whose socket never connects, so that each sync has one cause. */
async function startEngine() {
  const scenario = await createSyncScenario();
  const onExpire = jest.fn();
  const device = await scenario.openDevice({ onExpire });
  device.adapters.WebSocket = class {
    close() {}
  };
  device.syncEngine.start();
  await advanceTime();
  scenario.api.clearCalls();
  const countPulls = () => scenario.api.getCalls('/sync/pull').length;
  return { ...scenario, ...device.adapters, device, engine: device.syncEngine, onExpire, countPulls };
}

test('a save is pushed at once', async () => {
  const { api, device, pump } = await startEngine();
  const editedPump = await device.saveRecord('pump', { ...pump, notes: 'Serviced' });
  await advanceTime();
  expect(api.getRecords('pump')).toEqual([editedPump]);
});

test('a save made offline is pushed on reconnect', async () => {
  const { device, network, pump } = await startEngine();
  network.setOnline(false);
  await device.saveRecord('pump', pump);
  await advanceTime();
  expect(await device.countQueuedRecords()).toBe(1);

  network.setOnline(true);
  await advanceTime();
  expect(await device.countQueuedRecords()).toBe(0);
});

test('returning to the foreground syncs', async () => {
  const { appState, countPulls } = await startEngine();
  appState.setForeground(false);
  appState.setForeground(true);
  await advanceTime();
  expect(countPulls()).toBe(1);
});

test('an idle engine polls', async () => {
  const { countPulls } = await startEngine();
  await advanceTime(2 * POLL_INTERVAL_MS);
  expect(countPulls()).toBe(2);
});

test('requests during a sync cause one more sync after it', async () => {
  const { api, engine, countPulls } = await startEngine();
  api.delayResponses(1000);

  [1, 2, 3].forEach(() => engine.syncNow());
  await advanceTime(999);
  expect(countPulls()).toBe(1);

  await advanceTime(10_000);
  expect(countPulls()).toBe(2);
});

test.each([
  ['a dropped request', (api) => api.dropRequests()],
  ['a 429', (api) => api.refuseRequests(429)],
  ['a 503', (api) => api.refuseRequests(503)],
])('%s is retried after 2, 4 and 8 seconds', async (_name, injectFault) => {
  const { api, engine, countPulls } = await startEngine();
  injectFault(api);
  await engine.syncNow();

  await advanceTime(13_999);
  expect(countPulls()).toBe(3);
  await advanceTime(1);
  expect(countPulls()).toBe(4);
});

test.each([
  [400, 'refused'],
  [413, 'tooLarge'],
])('a %i is shown as "%s" and not retried with backoff', async (status, failureKind) => {
  const { api, device, engine, pump } = await startEngine();
  api.refuseRequests(status, '/sync/push');

  await device.saveRecord('pump', pump);
  await advanceTime(60_000);

  expect(engine.getState()).toMatchObject({ failureKind });
  expect(api.getCalls('/sync/push')).toHaveLength(1);
});

test('a successful retry clears the failure', async () => {
  const { api, engine } = await startEngine();
  api.refuseRequests(500, '/sync/pull', 1);
  await engine.syncNow();
  expect(engine.getState().failureKind).toBe('server');

  await advanceTime(2000);
  expect(engine.getState().failureKind).toBeNull();
});

test('a repeated server failure is reported once', async () => {
  const { api, engine, crashReporter } = await startEngine();
  api.refuseRequests(500);

  await engine.syncNow();
  await advanceTime(60_000);

  expect(crashReporter.recordError.mock.calls).toEqual([[new Error('sync: ApiError 500')]]);
});

test('a lost connection is not reported', async () => {
  const { api, engine, crashReporter } = await startEngine();
  api.dropRequests();
  await engine.syncNow();
  expect(crashReporter.recordError).not.toHaveBeenCalled();
});

test('closing the account during a sync leaves no report and no timer', async () => {
  const { device, engine, crashReporter, beforeNextResponse } = await startEngine();
  beforeNextResponse('/sync/pull', device.close);

  await engine.syncNow();

  expect(crashReporter.recordError).not.toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

describe('after the session has expired', () => {
  async function expireSession() {
    const scenario = await startEngine();
    scenario.api.revokeSessions();
    await scenario.device.saveRecord('pump', scenario.pump);
    await advanceTime();
    scenario.api.clearCalls();
    return scenario;
  }

  test('the queue is kept and no request is sent', async () => {
    const { api, device, onExpire } = await expireSession();

    await advanceTime(2 * POLL_INTERVAL_MS);

    expect(onExpire).toHaveBeenCalledTimes(1);
    expect(api.getCalls()).toEqual([]);
    expect(await device.countQueuedRecords()).toBe(1);
  });

  test('a renewed session sends the queue', async () => {
    const { api, device } = await expireSession();
    device.renewSession(api.createSession());
    await advanceTime();
    expect(await device.countQueuedRecords()).toBe(0);
  });
});
