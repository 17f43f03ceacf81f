import { createSyncScenario } from '../../../test/createSyncScenario';
import { findStopConflict, resolveStopConflict } from './stopConflicts';

const saveStop = (device, event) => device.saveRecord('irrigationEvent', event, { keepUpdatedAt: true });

async function stopRunOnBothDevices() {
  const scenario = await createSyncScenario();
  const otherEvent = await saveStop(scenario.otherDevice, scenario.buildZoneEvent({ durationH: 2 }));
  const ownEvent = await saveStop(scenario.device, scenario.buildZoneEvent({ id: otherEvent.id, durationH: 3 }));
  await scenario.otherDevice.runSync();
  return { ...scenario, ownEvent, otherEvent };
}

async function chooseEvent({ database }, chosenEvent) {
  const { noticeId } = await findStopConflict(database);
  await database.runTransaction((transaction) => resolveStopConflict(transaction, { noticeId, chosenEvent }));
}

test('the second device to send its Stop gets both versions', async () => {
  const { device, ownEvent, otherEvent } = await stopRunOnBothDevices();
  await device.runSync();
  expect(await findStopConflict(device.database)).toMatchObject({ ownEvent, otherEvent });
});

test('the first device to send its Stop gets no conflict', async () => {
  const { device, otherDevice } = await stopRunOnBothDevices();
  await device.runSync();
  await otherDevice.runSync();
  expect(await findStopConflict(otherDevice.database)).toBeNull();
});

test('a rejected second Stop gets both versions too', async () => {
  const { api, device, ownEvent, otherEvent } = await stopRunOnBothDevices();
  api.rejectRecords(() => [{ field: 'end', code: 'in_future' }]);

  await device.runSync();

  expect(await findStopConflict(device.database)).toMatchObject({ ownEvent, otherEvent });
});

test("an offline edit after the Stop does not hide the other device's version", async () => {
  const { device, ownEvent, otherEvent } = await stopRunOnBothDevices();
  const editedEvent = await device.saveRecord('irrigationEvent', { ...ownEvent, notes: 'Leak' });

  await device.runSync();

  expect(await findStopConflict(device.database)).toMatchObject({ ownEvent: editedEvent, otherEvent });
});

test("the other device's later edit replaces its version in the choice", async () => {
  const { device, otherDevice, otherEvent } = await stopRunOnBothDevices();
  await device.runSync();
  const editedEvent = await otherDevice.saveRecord('irrigationEvent', { ...otherEvent, notes: 'Leak' });
  await otherDevice.runSync();

  await device.runSync();

  expect(await findStopConflict(device.database)).toMatchObject({ otherEvent: editedEvent });
});

test("choosing this device's version replaces the server's", async () => {
  const { api, device, event, ownEvent } = await stopRunOnBothDevices();
  await device.runSync();

  await chooseEvent(device, ownEvent);
  await device.runSync();

  expect(api.getRecords('irrigationEvent')).toEqual([event, { ...ownEvent, updatedAt: expect.any(String) }]);
});

test("choosing the other device's version ends the conflict without a change", async () => {
  const { device, otherEvent } = await stopRunOnBothDevices();
  await device.runSync();

  await chooseEvent(device, otherEvent);

  expect(await findStopConflict(device.database)).toBeNull();
  expect(await device.countQueuedRecords()).toBe(0);
});
