import { DatabaseSync } from 'node:sqlite';
import { buildZone } from '../../../test/builders';
import { createSyncScenario } from '../../../test/createSyncScenario';
import { getSyncState } from '../database/syncStateRepository';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-02-01T08:00:00Z') }));

async function interruptPullAfterFirstPage() {
  const scenario = await createSyncScenario();
  const { api, device, buildZoneEvent, beforeNextResponse } = scenario;
  api.putRecords({ irrigationEvent: Array.from({ length: 1200 }, () => buildZoneEvent()) });
  jest.setSystemTime(new Date('2026-02-01T09:00:00Z'));
  beforeNextResponse('/sync/pull', () => api.dropRequests('/sync/pull', 1));
  await expect(device.runSync()).rejects.toThrow();
  return scenario;
}

test('an interrupted pull resumes after its last applied page', async () => {
  const { device } = await interruptPullAfterFirstPage();
  const onPage = jest.fn();

  await device.runSync(onPage);

  expect(onPage.mock.calls).toMatchObject([[{ rowCount: 200 }]]);
  expect(await device.listRecords('irrigationEvent')).toHaveLength(1201);
});

test('an interrupted pull does not advance lastSyncedAt', async () => {
  const { device } = await interruptPullAfterFirstPage();
  expect(await getSyncState(device.database)).toMatchObject({ lastSyncedAt: '2026-02-01T08:00:00.000Z' });
});

test('a page that cannot be written does not advance the cursor', async () => {
  const { api, device, buildZoneEvent } = await createSyncScenario();
  const initialState = await getSyncState(device.database);
  api.putRecords({ irrigationEvent: [buildZoneEvent({ volumeM3: null })] });

  await expect(device.runSync()).rejects.toThrow('NOT NULL');

  expect(await getSyncState(device.database)).toEqual(initialState);
});

test('a pulled version does not overwrite an edit saved while the page was in flight', async () => {
  const { api, device, pump, beforeNextResponse } = await createSyncScenario();
  api.putRecords({ pump: [{ ...pump, notes: 'pulled' }] });
  beforeNextResponse('/sync/pull', () => device.saveRecord('pump', { ...pump, notes: 'local' }));

  await device.runSync();

  expect(await device.getRecord('pump', pump.id)).toMatchObject({ notes: 'local' });
});

test('a pulled zone may share its name with an unsent zone', async () => {
  const { api, device, beforeNextResponse } = await createSyncScenario();
  api.putRecords({ zone: [buildZone({ name: 'Block 7' })] });
  beforeNextResponse('/sync/pull', () => device.saveRecord('zone', buildZone({ name: 'Block 7' })));

  await device.runSync();

  expect((await device.listRecords('zone')).filter(({ name }) => name === 'Block 7')).toHaveLength(2);
});

test('an event may be pulled before its zone', async () => {
  const { api, device, buildZoneEvent } = await createSyncScenario();
  const event = buildZoneEvent({ zoneId: buildZone().id });
  api.putRecords({ irrigationEvent: [event] });

  await device.runSync();

  expect(await device.getRecord('irrigationEvent', event.id)).toEqual(event);
});

test.each([86_400_000, -86_400_000])('a device clock that is off by %i ms is measured', async (clockOffsetMs) => {
  const { openDevice } = await createSyncScenario();
  const device = await openDevice({ clockOffsetMs });
  const onPage = jest.fn();

  await device.runSync(onPage);

  expect(onPage).toHaveBeenCalledWith({ rowCount: 0, clockOffsetMs });
});

test('an app suspended during a request does not mistake the delay for a wrong clock', async () => {
  const { device, beforeNextResponse } = await createSyncScenario();
  beforeNextResponse('/sync/pull', () => jest.setSystemTime(new Date('2026-02-01T11:00:00Z')));
  const onPage = jest.fn();

  await device.runSync(onPage);

  expect(onPage).toHaveBeenCalledWith({ rowCount: 0, clockOffsetMs: 0 });
});

describe('a first sync of several pages', () => {
  const readSchema = ({ database }) => database.getAll('SELECT sql FROM sqlite_schema ORDER BY name');

  async function openNewDevice(eventCount) {
    const scenario = await createSyncScenario();
    scenario.api.putRecords({ irrigationEvent: Array.from({ length: eventCount }, () => scenario.buildZoneEvent()) });
    return { ...scenario, newDevice: await scenario.openDevice({ isSynced: false }) };
  }

  test('ends with every index in place', async () => {
    const { device, newDevice } = await openNewDevice(2100);
    await newDevice.runSync();
    expect(await readSchema(newDevice)).toEqual(await readSchema(device));
  });

  test('has every index in place after an interruption and a restart', async () => {
    const { api, device, newDevice, beforeNextResponse } = await openNewDevice(1100);
    beforeNextResponse('/sync/pull', () => api.dropRequests());
    await expect(newDevice.runSync()).rejects.toThrow();

    expect(await readSchema(await newDevice.restart())).toEqual(await readSchema(device));
  });

  test('runs fewer than 10 statements for a page of 1,000 events', async () => {
    const { newDevice } = await openNewDevice(2100);
    const prepare = jest.spyOn(DatabaseSync.prototype, 'prepare');
    const statementCounts = [];

    await newDevice.runSync(() => statementCounts.push(prepare.mock.calls.length));

    expect(statementCounts[1]).toBeGreaterThan(statementCounts[0]);
    expect(statementCounts[1]).toBeLessThan(statementCounts[0] + 10);
  });
});
