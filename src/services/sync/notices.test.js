import { buildZone } from '../../../test/builders';
import { createSyncScenario } from '../../../test/createSyncScenario';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-02-01T08:00:00Z') }));

const advanceClock = () => jest.advanceTimersByTime(60_000);

test('a zone whose name is taken gets one "renamed" notice', async () => {
  const { device, otherDevice } = await createSyncScenario();
  await otherDevice.saveRecord('zone', buildZone({ name: 'Block 7' }));
  await otherDevice.runSync();
  await device.saveRecord('zone', buildZone({ name: 'Block 7' }));

  await device.runSync();

  expect(await device.listNotices()).toMatchObject([
    { kind: 'renamed', localRecord: { name: 'Block 7' }, serverRecord: { name: 'Block 7 (2)' } },
  ]);
});

test('a deleted zone that has an event gets an "archived" notice', async () => {
  const { device, zone } = await createSyncScenario();
  await device.deleteRecord('zone', zone.id);

  await device.runSync();

  expect(await device.listNotices()).toMatchObject([{ kind: 'archived', serverRecord: { status: 'archived' } }]);
});

test('a deleted zone that later receives an event gets an "archived" notice from the pull', async () => {
  const { device, otherDevice, zone, event, buildZoneEvent } = await createSyncScenario();
  await device.deleteRecord('irrigationEvent', event.id);
  await device.deleteRecord('zone', zone.id);
  await device.runSync();
  expect(await device.listNotices()).toEqual([]);

  await otherDevice.saveRecord('irrigationEvent', buildZoneEvent());
  await otherDevice.runSync();
  await device.runSync();

  expect(await device.listNotices()).toMatchObject([{ kind: 'archived', table: 'zone' }]);
});

describe('an edit that another device has overtaken', () => {
  async function createConflict() {
    const { device, otherDevice, pump } = await createSyncScenario();
    const localRecord = await device.saveRecord('pump', { ...pump, notes: 'earlier' });
    advanceClock();
    const serverRecord = await otherDevice.saveRecord('pump', { ...pump, notes: 'later' });
    await otherDevice.runSync();
    return { device, localRecord, serverRecord };
  }

  test('gets a "superseded" notice', async () => {
    const { device, localRecord, serverRecord } = await createConflict();
    await device.runSync();
    expect(await device.listNotices()).toMatchObject([{ kind: 'superseded', localRecord, serverRecord }]);
  });

  test('gets no notice when a further local edit wins', async () => {
    const { device, localRecord } = await createConflict();
    advanceClock();
    await device.saveRecord('pump', { ...localRecord, notes: 'latest' });
    await device.runSync();
    expect(await device.listNotices()).toEqual([]);
  });
});

test('a record deleted on two devices gets no notice', async () => {
  const { device, otherDevice, event } = await createSyncScenario();
  await device.deleteRecord('irrigationEvent', event.id);
  advanceClock();
  await otherDevice.deleteRecord('irrigationEvent', event.id);
  await otherDevice.runSync();

  await device.runSync();

  expect(await device.listNotices()).toEqual([]);
});
