import { createSyncScenario, INVALID_TEXT } from '../../../test/createSyncScenario';
import { addPickedPhoto, getPhotoStatus, setPhotoStatus } from '../database/photoRepository';
import { getSyncState } from '../database/syncStateRepository';

const listPushedRecords = (api) =>
  api.getCalls('/sync/push').flatMap(({ body }) => body.changes.map(({ record }) => record));

test('every row is sent with its existing updatedAt, deleted ones too', async () => {
  const { api, device, event } = await createSyncScenario();
  await device.deleteRecord('irrigationEvent', event.id);
  await device.runSync();
  const expectedRecords = Object.values(await device.readAllRecords()).flat();
  api.clearCalls();

  await device.resendEverything();
  await device.runSync();

  expect(listPushedRecords(api)).toEqual(expectedRecords);
});

test('a table of more than one page is queued completely', async () => {
  const { api, device, buildZoneEvent } = await createSyncScenario();
  api.putRecords({ irrigationEvent: Array.from({ length: 1000 }, () => buildZoneEvent()) });
  await device.runSync();

  await device.resendEverything();

  expect(await device.countQueuedRecords()).toBe(1004);
});

test('an uploaded photo becomes pending again', async () => {
  const { device } = await createSyncScenario();
  await device.database.runTransaction(async (transaction) => {
    await addPickedPhoto(transaction, 'photo-1');
    await setPhotoStatus(transaction, 'photo-1', 'uploaded');
  });

  await device.resendEverything();

  expect(await getPhotoStatus(device.database, 'photo-1')).toBe('pending');
});

test('superseded results raise no notice', async () => {
  const { device, otherDevice, pump } = await createSyncScenario();
  await otherDevice.saveRecord('pump', { ...pump, notes: 'newer' });
  await otherDevice.runSync();

  await device.resendEverything();
  await device.runSync();

  expect(await device.listNotices()).toEqual([]);
});

test('the last valid version of a rejected record is sent too', async () => {
  const { api, device, pump } = await createSyncScenario();
  await device.saveRecord('pump', { ...pump, notes: INVALID_TEXT });
  await device.runSync();

  await device.resendEverything();
  await device.runSync();

  expect(listPushedRecords(api)).toContainEqual(pump);
  expect(await device.listRejectedChanges()).toMatchObject([{ record: { notes: INVALID_TEXT } }]);
});

test('the cursor is cleared while the initial sync stays complete', async () => {
  const { device } = await createSyncScenario();
  await device.resendEverything();
  expect(await getSyncState(device.database)).toEqual({ lastPulledAt: null, lastSyncedAt: expect.any(String) });
});

test('a page that was in flight does not restore the cleared cursor', async () => {
  const { device, beforeNextResponse } = await createSyncScenario();
  beforeNextResponse('/sync/pull', device.resendEverything);

  await device.runSync();

  expect(await getSyncState(device.database)).toMatchObject({ lastPulledAt: null });
});

test("a row is sent again when a restored server's version of it is older", async () => {
  const { api, device, pump } = await createSyncScenario();
  const newerVersion = await device.saveRecord('pump', { ...pump, notes: 'newer' });
  await device.runSync();
  api.putRecords({ pump: [pump] });

  await device.runSync();
  await device.runSync();

  expect(api.getRecords('pump')).toEqual([newerVersion]);
});
