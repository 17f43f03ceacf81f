import { buildWaterSource, buildZone, buildZonePump } from '../../../test/builders';
import { createSyncScenario, INVALID_TEXT } from '../../../test/createSyncScenario';
import { previewDiscard } from './discardRecord';

test('discarding a rejected edit restores the newest server version', async () => {
  const { device, otherDevice, pump } = await createSyncScenario();
  await device.saveRecord('pump', { ...pump, notes: INVALID_TEXT });
  await device.runSync();
  const newestVersion = await otherDevice.saveRecord('pump', { ...pump, flowRateM3h: 120 });
  await otherDevice.runSync();
  await device.runSync();

  await device.discardRecord('pump', pump.id);

  expect(await device.listRecords('pump')).toEqual([newestVersion]);
});

test("discarding a synced zone's rejected edit keeps its unsent events", async () => {
  const { device, zone, buildZoneEvent } = await createSyncScenario();
  await device.saveRecord('zone', { ...zone, notes: INVALID_TEXT });
  await device.runSync();
  const event = await device.saveRecord('irrigationEvent', buildZoneEvent());

  await device.discardRecord('zone', zone.id);

  expect(await device.getRecord('irrigationEvent', event.id)).toEqual(event);
});

test('discarding a record that has no queued change does nothing', async () => {
  const { device, zone } = await createSyncScenario();
  await device.discardRecord('zone', zone.id);
  expect(await device.listRecords('zone')).toEqual([zone]);
});

describe('a rejected zone that the server never had', () => {
  async function createRejection() {
    const scenario = await createSyncScenario();
    const { device, pump, buildZoneEvent } = scenario;
    const initialRecords = await device.readAllRecords();
    const { id: zoneId } = await device.saveRecord('zone', buildZone({ name: INVALID_TEXT }));
    await device.saveRecord('zonePump', buildZonePump({ zoneId, pumpId: pump.id }));
    const newEvent = await device.saveRecord('irrigationEvent', buildZoneEvent({ zoneId }));
    await device.saveRecord('irrigationEvent', { ...newEvent, notes: 'Edited' });
    await device.runSync();
    return { ...scenario, zoneId, initialRecords };
  }

  test('is previewed with each dependent record once', async () => {
    const { device, zoneId } = await createRejection();
    expect(await previewDiscard(device.database, 'zone', zoneId)).toMatchObject({
      hasServerVersion: false,
      dependents: [{ table: 'zonePump' }, { table: 'irrigationEvent' }],
    });
  });

  test('is removed with its dependents and their changes', async () => {
    const { device, zoneId, initialRecords } = await createRejection();

    await device.discardRecord('zone', zoneId);

    expect(await device.readAllRecords()).toEqual(initialRecords);
    expect(await device.countQueuedRecords()).toBe(0);
  });

  test('returns a synced event that was moved to it offline to its former zone', async () => {
    const { device, zoneId, event } = await createRejection();
    await device.saveRecord('irrigationEvent', { ...event, zoneId });

    await device.discardRecord('zone', zoneId);

    expect(await device.listRecords('irrigationEvent')).toEqual([event]);
  });
});

test('discarding a water source that the server never had lets its pump be sent without it', async () => {
  const { api, device, pump } = await createSyncScenario();
  const { id: waterSourceId } = await device.saveRecord('waterSource', buildWaterSource({ name: INVALID_TEXT }));
  await device.saveRecord('pump', { ...pump, waterSourceId, flowRateM3h: 120 });
  await device.runSync();

  await device.discardRecord('waterSource', waterSourceId);
  await device.runSync();

  expect(api.getRecords('pump')).toMatchObject([{ waterSourceId: null, flowRateM3h: 120 }]);
});
