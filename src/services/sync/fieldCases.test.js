import { createSyncScenario, INVALID_TEXT, INVALID_TEXT_ERRORS } from '../../../test/createSyncScenario';
import { NetworkError } from '../api/errors';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-02-01T08:00:00Z') }));

test('three queued events survive a dropped request and a restart, then reach the server', async () => {
  const { api, device, event, buildZoneEvent } = await createSyncScenario();
  const events = await Promise.all([1, 2, 3].map(() => device.saveRecord('irrigationEvent', buildZoneEvent())));
  api.dropRequests('/sync/push', 1);
  await expect(device.runSync()).rejects.toThrow(NetworkError);

  const restartedDevice = await device.restart();
  expect(await restartedDevice.countQueuedRecords()).toBe(3);

  await restartedDevice.runSync();
  expect(api.getRecords('irrigationEvent')).toEqual([event, ...events]);
});

test('a record that gets a 422 is kept with its reason after a pull of its server version', async () => {
  const { device, otherDevice, event } = await createSyncScenario();
  await otherDevice.saveRecord('irrigationEvent', { ...event, volumeM3: 280 });
  await otherDevice.runSync();
  const record = await device.saveRecord('irrigationEvent', { ...event, notes: INVALID_TEXT });

  await device.runSync();

  expect(await device.getRecord('irrigationEvent', event.id)).toEqual(record);
  expect(await device.listRejectedChanges()).toMatchObject([{ record, errors: INVALID_TEXT_ERRORS }]);
});

test('three retries after lost responses create one event with one revision', async () => {
  const { api, device, event, buildZoneEvent } = await createSyncScenario();
  const newEvent = await device.saveRecord('irrigationEvent', buildZoneEvent());
  api.dropResponses('/sync/push', 3);

  for (let attempt = 0; attempt < 3; attempt += 1) {
    await expect(device.runSync()).rejects.toThrow(NetworkError);
  }
  await device.runSync();

  expect(api.getRecords('irrigationEvent')).toEqual([event, newEvent]);
  expect(api.getRevisions('irrigationEvent', newEvent.id)).toHaveLength(1);
});

test('two devices converge on the later offline edit, and the earlier edit is in the history', async () => {
  const { api, device, otherDevice, event } = await createSyncScenario();
  const earlierEdit = await device.saveRecord('irrigationEvent', { ...event, volumeM3: 280 });
  await device.runSync();
  jest.setSystemTime(new Date('2026-02-01T09:00:00Z'));
  const laterEdit = await otherDevice.saveRecord('irrigationEvent', { ...event, notes: 'Leak' });

  await otherDevice.runSync();
  await device.runSync();

  expect(await device.listRecords('irrigationEvent')).toEqual([laterEdit]);
  expect(await otherDevice.listRecords('irrigationEvent')).toEqual([laterEdit]);
  expect(api.getRevisions('irrigationEvent', event.id)).toMatchObject([{ record: laterEdit }, { record: earlierEdit }]);
});

test('an event recorded at 08:00 and pushed at 17:00 reaches a device that pulled at noon', async () => {
  const { device, otherDevice, pump, buildZoneEvent } = await createSyncScenario();
  const event = await device.saveRecord('irrigationEvent', buildZoneEvent());
  jest.setSystemTime(new Date('2026-02-01T12:00:00Z'));
  await otherDevice.saveRecord('pump', { ...pump, notes: 'Moves the cursor to noon' });
  await otherDevice.runSync();

  jest.setSystemTime(new Date('2026-02-01T17:00:00Z'));
  await device.runSync();
  await otherDevice.runSync();

  expect(await otherDevice.getRecord('irrigationEvent', event.id)).toEqual(event);
});

test('an event saved while a pulled page is being applied persists with that page', async () => {
  const { api, device, buildZoneEvent, beforeNextResponse } = await createSyncScenario();
  const [pulledEvent, savedEvent] = [buildZoneEvent(), buildZoneEvent()];
  api.putRecords({ irrigationEvent: [pulledEvent] });
  const { runTransaction } = device.database;
  let concurrentSave;
  beforeNextResponse('/sync/pull', () => {
    jest.spyOn(device.database, 'runTransaction').mockImplementationOnce((applyPage) =>
      runTransaction((transaction) => {
        concurrentSave = device.saveRecord('irrigationEvent', savedEvent);
        return applyPage(transaction);
      }),
    );
  });

  await device.runSync();

  const expectedEvents = [pulledEvent, await concurrentSave];
  expect(await device.listRecords('irrigationEvent')).toEqual(expect.arrayContaining(expectedEvents));
});
