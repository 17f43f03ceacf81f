import { createSyncScenario } from '../../../test/createSyncScenario';

const ABNORMAL_CLOSE_CODE = 1006;

beforeEach(() => jest.useFakeTimers());

async function connectDevice() {
  const scenario = await createSyncScenario();
  scenario.device.syncEngine.start();
  await jest.advanceTimersByTimeAsync(0);
  return scenario;
}

test('the socket address holds no token', async () => {
  const { api, device } = await createSyncScenario();
  device.adapters.WebSocket = jest.fn(() => new api.WebSocket());
  device.syncEngine.start();
  expect(device.adapters.WebSocket).toHaveBeenCalledWith('wss://rillbook.test/sync/socket');
});

test("another device's push is pulled at once", async () => {
  const { device, otherDevice, buildZoneEvent } = await connectDevice();
  const event = await otherDevice.saveRecord('irrigationEvent', buildZoneEvent());

  await otherDevice.runSync();
  await jest.advanceTimersByTimeAsync(0);

  expect(await device.getRecord('irrigationEvent', event.id)).toEqual(event);
});

test('a change made while the socket was down is pulled after it reconnects', async () => {
  const { api, device, buildZoneEvent } = await connectDevice();
  const event = buildZoneEvent();
  api.getSockets()[0].close(ABNORMAL_CLOSE_CODE);
  api.putRecords({ irrigationEvent: [event] });

  await jest.advanceTimersByTimeAsync(2000);

  expect(await device.getRecord('irrigationEvent', event.id)).toEqual(event);
});

test('the socket reconnects with a refreshed token after its token expires', async () => {
  const { api } = await connectDevice();
  api.expireAccessTokens();
  await jest.advanceTimersByTimeAsync(2000);
  expect(api.getSockets()).toHaveLength(1);
});

test('a revoked session ends the reconnection attempts', async () => {
  const { api } = await connectDevice();
  api.revokeSessions();
  await jest.advanceTimersByTimeAsync(0);
  expect(jest.getTimerCount()).toBe(0);
});

test('the socket stays closed while the app is in the background', async () => {
  const { api, device } = await connectDevice();
  device.adapters.appState.setForeground(false);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(api.getSockets()).toEqual([]);
});
