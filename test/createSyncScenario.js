import { buildEvent, buildFarm, buildPump, buildZone } from './builders';
import { createFakeAdapters } from './fakes/fakeAdapters';
import { createFakeApi } from './fakes/fakeApi';
import { openTestDevice } from './openTestDevice';

/** The fake API of a scenario rejects a record that has this as its name or its notes. */
export const INVALID_TEXT = 'invalid';
export const INVALID_TEXT_ERRORS = [{ field: 'notes', code: 'max_length', message: 'Too long.' }];

/** Returns a fake API whose account has a farm, a zone, a pump and an event, and two devices that have pulled them. */
export async function createSyncScenario() {
  const [zone, pump] = [buildZone(), buildPump()];
  const buildZoneEvent = (overrides) => buildEvent({ zoneId: zone.id, pumpId: pump.id, ...overrides });
  const event = buildZoneEvent();
  const api = createFakeApi();
  api.createAccount({ records: { farm: [buildFarm()], zone: [zone], pump: [pump], irrigationEvent: [event] } });
  api.rejectRecords((_table, { name, notes }) => [name, notes].includes(INVALID_TEXT) && INVALID_TEXT_ERRORS);

  const responseHooks = [];

  /** Runs `callback` once: after the server has answered the next request to `path`, before the device knows. */
  const beforeNextResponse = (path, callback) => responseHooks.push({ path, callback });

  async function fetch(request) {
    const response = await api.fetch(request);
    if (responseHooks.length > 0 && request.url.includes(responseHooks[0].path)) {
      await responseHooks.shift().callback();
    }
    return response;
  }

  async function openDevice({ clockOffsetMs = 0, isSynced = true, onExpire } = {}) {
    const device = await openTestDevice({
      adapters: createFakeAdapters({ api: { ...api, fetch } }),
      session: api.createSession(),
      getNowMs: () => Date.now() + clockOffsetMs,
      onExpire,
    });
    if (isSynced) {
      await device.runSync();
    }
    return device;
  }

  const [device, otherDevice] = [await openDevice(), await openDevice()];
  api.clearCalls();
  return { api, device, otherDevice, zone, pump, event, buildZoneEvent, openDevice, beforeNextResponse };
}
