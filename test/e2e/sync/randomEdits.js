import { randomUUID } from 'node:crypto';
import { deleteRecord, saveRecord } from '../../../src/services/database/records';
import { findStopConflict, resolveStopConflict } from '../../../src/services/sync/stopConflicts';
import { buildActiveRun, buildEvent, buildPump, buildWaterSource, buildZone, buildZonePump } from '../../builders';

const HOUR_MS = 3_600_000;
// Few names, so that devices often collide.
const NAMES = ['Block 7', 'block 7', 'Block 7 (2)', 'Étang', 'ÉTANG', 'Creek Flat'];
const TOO_LONG_NAME = 'x'.repeat(61);
const NAMED_RECORD_BUILDERS = { zone: buildZone, pump: buildPump, waterSource: buildWaterSource };

/** Tells whether the server must accept `record`, judged without the app's or the server's validation. */
export function isValidRecord(record) {
  const isInFuture = Date.parse(record.end ?? record.start) > Date.now() + HOUR_MS;
  return record.name !== TOO_LONG_NAME && (record.deleted || !isInFuture);
}

/** Applies one edit that a user could make. It skips the repositories' checks, so that the server meets every conflict. */
export async function applyRandomEdit({ app, getNowMs }, random) {
  const pickName = () => (random.getBoolean(0.12) ? TOO_LONG_NAME : random.pickItem(NAMES));
  const pickNamedTable = () => random.pickItem(['zone', 'zone', 'pump', 'waterSource']);
  // Four hours ago is still in the future on a device whose clock is a day ahead.
  const pickStart = () => new Date(getNowMs() - random.pickItem([4, 48]) * HOUR_MS).toISOString();

  async function withRandomRecord(table, callback) {
    const records = await app.listRecords(table);
    if (records.length > 0) {
      await callback(random.pickItem(records));
    }
  }

  const withRandomParents = (callback) =>
    withRandomRecord('zone', (zone) =>
      withRandomRecord('pump', (pump) => callback({ zoneId: zone.id, pumpId: pump.id })),
    );
  const updateRandomRecord = (table, fields) =>
    withRandomRecord(table, (record) => app.saveRecord(table, { ...record, ...fields }));

  function createNamedRecord() {
    const table = pickNamedTable();
    return app.saveRecord(table, NAMED_RECORD_BUILDERS[table]({ name: pickName() }));
  }

  function deleteRandomRecord() {
    const table = random.pickItem(['zone', 'pump', 'waterSource', 'zonePump', 'activeRun', 'irrigationEvent']);
    return withRandomRecord(table, ({ id }) => app.deleteRecord(table, id));
  }

  function stopRun(run) {
    return app.database.runTransaction(async (transaction) => {
      const event = buildEvent({ ...run, durationH: random.getInteger(1, 3), notes: randomUUID() });
      await saveRecord(transaction, 'irrigationEvent', event, { keepUpdatedAt: true });
      await deleteRecord(transaction, 'activeRun', run.id);
    });
  }

  async function chooseStopVersion() {
    const conflict = await findStopConflict(app.database);
    if (conflict) {
      const choice = { ...conflict, chosenEvent: random.pickItem([conflict.ownEvent, conflict.otherEvent]) };
      await app.database.runTransaction((transaction) => resolveStopConflict(transaction, choice));
    }
  }

  const applyEdit = random.pickItem([
    createNamedRecord,
    createNamedRecord,
    deleteRandomRecord,
    deleteRandomRecord,
    chooseStopVersion,
    () => updateRandomRecord(pickNamedTable(), { name: pickName() }),
    () => updateRandomRecord('farm', { defaultCostPerM3: random.getInteger(0, 99) }),
    () => updateRandomRecord('irrigationEvent', { notes: randomUUID() }),
    () => withRandomRecord('waterSource', ({ id }) => updateRandomRecord('pump', { waterSourceId: id })),
    () => withRandomRecord('activeRun', stopRun),
    () => withRandomParents((parents) => updateRandomRecord('irrigationEvent', parents)),
    () => withRandomParents((parents) => app.saveRecord('zonePump', buildZonePump(parents))),
    () =>
      withRandomParents((parents) => app.saveRecord('activeRun', buildActiveRun({ ...parents, start: pickStart() }))),
    () =>
      withRandomParents((parents) => app.saveRecord('irrigationEvent', buildEvent({ ...parents, start: pickStart() }))),
  ]);
  await applyEdit();
}
