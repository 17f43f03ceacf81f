import { enqueueChanges, findQueuedIds } from './pendingChangeRepository';
import { parseRow, writeRows } from './rows';
import { getServerRecord, saveServerRecords } from './serverRecordRepository';
import { completeRecord, TABLES } from './tables';

export { parseRow };

/** Returns the record with `id`, deleted or not, or `null`. */
export async function getRecord(reader, table, id) {
  const row = await reader.getFirst(`SELECT * FROM ${TABLES[table].sqlName} WHERE id = ?`, [id]);
  return row && parseRow(table, row);
}

/** Returns the undeleted records of `table`. */
export async function listRecords(reader, table) {
  const condition = table === 'farm' ? '' : 'WHERE deleted = 0';
  const rows = await reader.getAll(`SELECT * FROM ${TABLES[table].sqlName} ${condition}`);
  return rows.map((row) => parseRow(table, row));
}

/**
 * Writes the row and its queue entry, and returns the saved record. A field that `record` omits keeps its stored value
 * or takes its default, except `deleted`, which becomes false.
 *
 * `record.updatedAt` is used only with `keepUpdatedAt`, which saves the event of a stopped run so that it ties with
 * another device's.
 */
export async function saveRecord(transaction, table, record, { keepUpdatedAt = false } = {}) {
  const { farmId, userId, randomUUID, getNowMs } = transaction.context;
  const id = table === 'farm' ? farmId : (record.id ?? randomUUID());
  const storedRecord = await getRecord(transaction, table, id);
  const serverRecord = storedRecord && (await holdServerVersion(transaction, table, storedRecord));
  const updatedAt = keepUpdatedAt ? record.updatedAt : getNextUpdatedAt(getNowMs(), [storedRecord, serverRecord]);
  const stampedFields = {
    id,
    farmId,
    ownerId: userId,
    createdBy: storedRecord?.createdBy ?? userId,
    createdAt: storedRecord?.createdAt ?? updatedAt,
    updatedAt,
    deleted: record.deleted ?? false,
  };
  const savedRecord = completeRecord(table, stampedFields, record, storedRecord);

  await writeRows(transaction, table, [savedRecord]);
  await enqueueChanges(transaction, table, [savedRecord], keepUpdatedAt ? 'stop' : 'edit');
  return savedRecord;
}

/** Marks the record as deleted and queues the change. Does nothing when it is missing or already deleted. */
export async function deleteRecord(transaction, table, id) {
  const record = await getRecord(transaction, table, id);
  if (record && !record.deleted) {
    await saveRecord(transaction, table, { ...record, deleted: true });
  }
}

// A row without a queued change is the server's version. It is copied before the first edit, so that Discard can
// restore it.
async function holdServerVersion(transaction, table, storedRecord) {
  const queuedIds = await findQueuedIds(transaction, table, [storedRecord.id]);
  if (queuedIds.size > 0) {
    return getServerRecord(transaction, table, storedRecord.id);
  }
  await saveServerRecords(transaction, table, [storedRecord]);
  return storedRecord;
}

// A change must win over every version that this device has received, even one stamped by a clock that runs ahead.
function getNextUpdatedAt(nowMs, knownVersions) {
  const lowerBounds = knownVersions.filter(Boolean).map(({ updatedAt }) => Date.parse(updatedAt) + 1);
  return new Date(Math.max(nowMs, ...lowerBounds)).toISOString();
}
