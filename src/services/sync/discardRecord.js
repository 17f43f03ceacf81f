import {
  deleteChanges,
  listChangesByParent,
  listChangesOfRecord,
  CHANGES_ENQUEUED,
  updateChange,
} from '../database/pendingChangeRepository';
import { removeRow, writeRows } from '../database/rows';
import { getServerRecord } from '../database/serverRecordRepository';
import { applyServerRecords } from './applyServerRecords';

// Every record that refers to a parent unknown to the server is still in the queue, so dependents are looked up there.
const REQUIRED_PARENT_FIELDS = { zone: 'zoneId', pump: 'pumpId' };

async function listDependentChanges(reader, table, id) {
  return table in REQUIRED_PARENT_FIELDS ? listChangesByParent(reader, REQUIRED_PARENT_FIELDS[table], id) : [];
}

function listDistinctRecords(changes) {
  return [...new Map(changes.map(({ table, record: { id } }) => [`${table} ${id}`, { table, id }])).values()];
}

/** Tells what `discardRecord` would do: restore the server's version, or remove the row and its `dependents`. */
export async function previewDiscard(reader, table, id) {
  const hasServerVersion = (await getServerRecord(reader, table, id)) !== null;
  const dependents = hasServerVersion ? [] : listDistinctRecords(await listDependentChanges(reader, table, id));
  return { hasServerVersion, dependents };
}

/** Drops a record's queued changes and, if the server has no version of it, the changes that depend on it. */
export async function discardRecord(transaction, table, id) {
  const ownChanges = await listChangesOfRecord(transaction, table, id);
  if (ownChanges.length === 0) {
    return;
  }
  if ((await getServerRecord(transaction, table, id)) === null) {
    await revertChanges(transaction, await listDependentChanges(transaction, table, id));
    if (table === 'waterSource') {
      await detachWaterSource(transaction, id);
    }
  }
  await revertChanges(transaction, ownChanges);
}

async function revertChanges(transaction, changes) {
  await deleteChanges(transaction, changes);
  await rebuildRows(transaction, changes);
}

// A water source is optional, so its pumps and events are kept, and can now be sent.
async function detachWaterSource(transaction, id) {
  const changes = await listChangesByParent(transaction, 'waterSourceId', id);
  for (const change of changes) {
    await updateChange(transaction, { ...change, record: { ...change.record, waterSourceId: null } });
    transaction.markChanged(CHANGES_ENQUEUED);
  }
  await rebuildRows(transaction, changes);
}

/** Sets the row of each of `changes` to its newest queued version, or else to the server's, or else removes it. */
async function rebuildRows(transaction, changes) {
  for (const { table, id } of listDistinctRecords(changes)) {
    const newestChange = (await listChangesOfRecord(transaction, table, id)).at(-1);
    const serverRecord = await getServerRecord(transaction, table, id);
    if (newestChange) {
      await writeRows(transaction, table, [newestChange.record]);
    } else if (serverRecord) {
      await applyServerRecords(transaction, table, [serverRecord]);
    } else {
      await removeRow(transaction, table, id);
    }
  }
}
