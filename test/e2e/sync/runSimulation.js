import { buildActiveRun, buildEvent, buildFarm, buildPump, buildZone } from '../../builders';
import { createRandom } from '../../createRandom';
import { applyRandomEdit } from './randomEdits';
import { createServerAccount } from './serverAccount';
import { openSimulatedDevice } from './simulatedDevice';

const STEP_COUNT = 120;
const DAY_MS = 86_400_000;
const CLOCK_OFFSETS_MS = [-DAY_MS, 0, DAY_MS];

async function createInitialRecords({ app }) {
  await app.saveRecord('farm', buildFarm());
  const { id: zoneId } = await app.saveRecord('zone', buildZone());
  const { id: pumpId } = await app.saveRecord('pump', buildPump());
  await app.saveRecord('irrigationEvent', buildEvent({ zoneId, pumpId }));
  await app.saveRecord('activeRun', buildActiveRun({ zoneId, pumpId }));
}

async function readQueue({ app }) {
  const rows = await app.database.getAll('SELECT change_id, table_name, record FROM pending_change');
  return rows.map((row) => ({ changeId: row.change_id, table: row.table_name, record: JSON.parse(row.record) }));
}

/**
 * Lets three devices of one account edit and sync with faults, then sync without faults until they should agree.
 * Returns the `server`, the `devices`, and the `changes` that were queued and never discarded.
 */
export async function runSimulation({ apiUrl, seed }) {
  const random = createRandom(seed);
  const server = await createServerAccount(apiUrl);
  const changesById = new Map();
  // A simulated clock makes the order of updatedAt values, and their ties, depend only on the seed.
  let clockMs = Date.now();
  const devices = await Promise.all(
    CLOCK_OFFSETS_MS.map((offsetMs) =>
      openSimulatedDevice({ apiUrl, session: server.session, getNowMs: () => clockMs + offsetMs }),
    ),
  );

  async function trackQueue(device) {
    (await readQueue(device)).forEach((change) => changesById.set(change.changeId, change));
  }

  async function editRecord(device) {
    clockMs += 1000;
    await applyRandomEdit(device, random);
    await trackQueue(device);
  }

  async function resendEverything(device) {
    await device.app.resendEverything();
    await trackQueue(device);
  }

  async function discardRejectedRecords(device) {
    (await readQueue(device)).forEach(({ changeId }) => changesById.delete(changeId));
    for (const { table, record } of await device.app.listRejectedChanges()) {
      await device.app.discardRecord(table, record.id);
    }
    await trackQueue(device);
  }

  function syncWithFaults(device) {
    return device.runSync({
      shouldDrop: () => random.getBoolean(0.12),
      crashWriteNumber: random.getBoolean(0.2) ? random.getInteger(1, 12) : undefined,
      async beforeResponse() {
        if (random.getBoolean(0.2)) {
          await editRecord(device);
        }
        if (random.getBoolean(0.1)) {
          await random.pickItem(devices.filter((other) => other !== device)).runSync();
        }
      },
    });
  }

  const syncAllDevices = () => Promise.all(devices.map((device) => device.runSync()));
  const steps = [
    ...Array(68).fill(editRecord),
    ...Array(27).fill(syncWithFaults),
    ...Array(4).fill(discardRejectedRecords),
    resendEverything,
  ];

  await createInitialRecords(devices[1]);
  await devices[1].runSync();
  await syncAllDevices();

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const runStep = random.pickItem(steps);
    await runStep(random.pickItem(devices));
  }

  await syncAllDevices();
  await Promise.all(devices.map(discardRejectedRecords));
  await syncAllDevices();
  await syncAllDevices();

  return { server, devices, changes: [...changesById.values()] };
}
