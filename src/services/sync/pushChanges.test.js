import { buildZone } from '../../../test/builders';
import { createSyncScenario, INVALID_TEXT } from '../../../test/createSyncScenario';
import { getRecordSyncStates } from '../database/pendingChangeRepository';
import { MAX_BATCH_BYTES } from './readPushBatch';

const listBatches = (api) => api.getCalls('/sync/push').map(({ body }) => body.changes);
const listBatchSizes = (api) => listBatches(api).map((changes) => changes.length);

async function createScenarioWithQueuedEvents(eventCount, overrides) {
  const scenario = await createSyncScenario();
  for (let index = 0; index < eventCount; index += 1) {
    await scenario.device.saveRecord('irrigationEvent', scenario.buildZoneEvent(overrides));
  }
  return scenario;
}

describe('batches', () => {
  test('hold parent tables first, in queue order within a table', async () => {
    const { api, device, event, zone } = await createSyncScenario();
    await device.saveRecord('irrigationEvent', event);
    await device.saveRecord('zone', zone);
    await device.deleteRecord('irrigationEvent', event.id);

    await device.runSync();

    expect(listBatches(api)[0].map(({ table, op }) => `${op} ${table}`)).toEqual([
      'upsert zone',
      'upsert irrigationEvent',
      'delete irrigationEvent',
    ]);
  });

  test('hold at most 500 changes', async () => {
    const { api, device } = await createScenarioWithQueuedEvents(501);
    await device.runSync();
    expect(listBatchSizes(api)).toEqual([500, 1]);
  });

  test('are limited by their size in UTF-8 bytes', async () => {
    const { api, device } = await createScenarioWithQueuedEvents(3, { notes: 'é'.repeat(MAX_BATCH_BYTES / 5) });
    await device.runSync();
    expect(listBatchSizes(api)).toEqual([2, 1]);
  });

  test('hold one change when it alone exceeds the size limit', async () => {
    const { api, device } = await createScenarioWithQueuedEvents(2, { notes: 'x'.repeat(MAX_BATCH_BYTES) });
    await device.runSync();
    expect(listBatchSizes(api)).toEqual([1, 1]);
  });

  test('are halved after a 413', async () => {
    const { api, device } = await createScenarioWithQueuedEvents(4);
    api.refuseRequests(413, '/sync/push', 1);
    await device.runSync();
    expect(listBatchSizes(api)).toEqual([4, 2, 2]);
  });
});

test.each([400, 413])('a push refused with %i is thrown after the pull has run', async (status) => {
  const { api, device } = await createScenarioWithQueuedEvents(1);
  api.refuseRequests(status, '/sync/push');

  await expect(device.runSync()).rejects.toMatchObject({ status });
  expect(api.getCalls('/sync/pull')).toHaveLength(1);
});

test('an edit saved while its record is being pushed is not overwritten by the result', async () => {
  const { api, device, pump, beforeNextResponse } = await createSyncScenario();
  await device.saveRecord('pump', { ...pump, notes: 'first' });
  beforeNextResponse('/sync/push', async () => {
    await device.saveRecord('pump', { ...pump, notes: 'second' });
    api.dropRequests();
  });

  await expect(device.runSync()).rejects.toThrow();

  expect(await device.getRecord('pump', pump.id)).toMatchObject({ notes: 'second' });
  expect(await device.countQueuedRecords()).toBe(1);
});

describe('a rejected zone with an event', () => {
  async function createRejection() {
    const scenario = await createSyncScenario();
    const { device, buildZoneEvent } = scenario;
    const zone = await device.saveRecord('zone', buildZone({ name: INVALID_TEXT }));
    const event = await device.saveRecord('irrigationEvent', buildZoneEvent({ zoneId: zone.id }));
    await device.runSync();
    return { ...scenario, zone, event };
  }

  test('leaves the event pending', async () => {
    const { device, event } = await createRejection();
    expect(await getRecordSyncStates(device.database, 'irrigationEvent')).toEqual(new Map([[event.id, 'pending']]));
  });

  test('is left out of the next push', async () => {
    const { api, device, event } = await createRejection();
    await device.runSync();
    expect(listBatches(api).at(-1)).toMatchObject([{ id: event.id }]);
  });

  test('does not block a later event of another zone', async () => {
    const { api, device, buildZoneEvent } = await createRejection();
    const laterEvent = await device.saveRecord('irrigationEvent', buildZoneEvent());
    await device.runSync();
    expect(api.getRecords('irrigationEvent')).toContainEqual(laterEvent);
  });

  test('is no longer listed as rejected once it is edited', async () => {
    const { device, zone } = await createRejection();
    await device.saveRecord('zone', { ...zone, name: 'Creek Flat' });
    expect(await device.listRejectedChanges()).toEqual([]);
  });

  test('leaves the queue with its event once an edit is accepted', async () => {
    const { device, zone } = await createRejection();
    await device.saveRecord('zone', { ...zone, name: 'Creek Flat' });
    await device.runSync();
    expect(await device.countQueuedRecords()).toBe(0);
  });
});

test('the edit of a rejected record wins over a held version from a clock that is a day ahead', async () => {
  const { api, device, pump, openDevice } = await createSyncScenario();
  const fastDevice = await openDevice({ clockOffsetMs: 86_400_000 });
  await fastDevice.saveRecord('pump', { ...pump, notes: 'from tomorrow' });
  await fastDevice.runSync();
  await device.saveRecord('pump', { ...pump, notes: INVALID_TEXT });
  await device.runSync();

  const editedPump = await device.saveRecord('pump', { ...pump, notes: 'corrected' });
  await device.runSync();

  expect(api.getRecords('pump')).toEqual([editedPump]);
});
