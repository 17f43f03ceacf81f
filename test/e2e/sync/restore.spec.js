import { expect, test } from '@playwright/test';
import {
  buildActiveRun,
  buildEvent,
  buildFarm,
  buildPump,
  buildWaterSource,
  buildZone,
  buildZonePump,
} from '../../builders';
import { createHeadlessAdapters } from '../../createHeadlessAdapters';
import { openTestDevice } from '../../openTestDevice';
import { startRestorableServer } from './restorableServer';
import { createServerAccount } from './serverAccount';

let server;

test.beforeAll(async () => {
  server = await startRestorableServer();
  await server.waitUntilReady();
});
test.afterAll(() => server.stop());

/** Saves and syncs one record of every table below the farm. */
async function addRecords(device, name) {
  const { id: waterSourceId } = await device.saveRecord('waterSource', buildWaterSource({ name }));
  const zone = await device.saveRecord('zone', buildZone({ name }));
  const pump = await device.saveRecord('pump', buildPump({ name, waterSourceId }));
  const parents = { zoneId: zone.id, pumpId: pump.id };
  await device.saveRecord('zonePump', buildZonePump(parents));
  await device.saveRecord('activeRun', buildActiveRun(parents));
  const event = await device.saveRecord('irrigationEvent', buildEvent(parents));
  await device.runSync();
  return { zone, event };
}

test('"Send everything again" on each device recovers every row after a restore from an older backup', async () => {
  const { apiUrl } = server;
  const backupPath = test.info().outputPath('backup.dump');
  const account = await createServerAccount(apiUrl);
  const openDevice = () => openTestDevice({ adapters: createHeadlessAdapters({ apiUrl }), session: account.session });
  const [outdatedDevice, currentDevice] = [await openDevice(), await openDevice()];
  await outdatedDevice.saveRecord('farm', buildFarm());
  const backedUp = await addRecords(outdatedDevice, 'Before the backup');
  const backedUpRecords = await account.readAllRecords();
  await server.createBackup(backupPath);

  const lost = await addRecords(outdatedDevice, 'After the backup');
  await currentDevice.runSync();
  await currentDevice.saveRecord('farm', { name: 'Renamed Farm' });
  await currentDevice.saveRecord('zone', { ...backedUp.zone, crop: 'Maize' });
  await currentDevice.deleteRecord('irrigationEvent', backedUp.event.id);
  await currentDevice.saveRecord('irrigationEvent', { ...lost.event, notes: 'Only one device has this edit' });
  await addRecords(currentDevice, 'On one device only');
  const expectedRecords = await account.readAllRecords();

  await server.restoreBackup(backupPath);
  expect(await account.readAllRecords()).toEqual(backedUpRecords);

  for (const device of [outdatedDevice, currentDevice]) {
    // An open app syncs by itself before its user reaches the button.
    await device.runSync();
    await device.resendEverything();
    await device.runSync();
  }
  await outdatedDevice.runSync();

  for (const replica of [account, outdatedDevice, currentDevice]) {
    expect(await replica.readAllRecords()).toEqual(expectedRecords);
  }
});
