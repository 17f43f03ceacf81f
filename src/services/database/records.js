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

async function getRecordsById(reader, table, ids) {
  const sql = `SELECT * FROM ${TABLES[table].sqlName} WHERE id IN (SELECT value FROM json_each(?))`;
  const rows = await reader.getAll(sql, [JSON.stringify(ids)]);
  return new Map(rows.map((row) => [row.id, parseRow(table, row)]));
}

/**
 * Writes the rows and their queue entries, and returns the saved records. A field that a record omits keeps its stored
 * value or takes its default, except `deleted`, which becomes false. New records take a fixed number of statements.
 *
 * `record.updatedAt` is used only with `keepUpdatedAt`, which saves the event of a stopped run so that it ties with
 * another device's.
 */
export async function saveRecords(transaction, table, records, { keepUpdatedAt = false } = {}) {
  const { farmId, userId, randomUUID, getNowMs } = transaction.context;
  const ids = records.map((record) => (table === 'farm' ? farmId : (record.id ?? randomUUID())));
  const storedRecordsById = await getRecordsById(transaction, table, ids);

  const savedRecords = [];
  for (const [index, record] of records.entries()) {
    const storedRecord = storedRecordsById.get(ids[index]);
    const serverRecord = storedRecord && (await holdServerVersion(transaction, table, storedRecord));
    const updatedAt = keepUpdatedAt ? record.updatedAt : getNextUpdatedAt(getNowMs(), [storedRecord, serverRecord]);
    const stampedFields = {
      id: ids[index],
      farmId,
      ownerId: userId,
      createdBy: storedRecord?.createdBy ?? userId,
      createdAt: storedRecord?.createdAt ?? updatedAt,
      updatedAt,
      deleted: record.deleted ?? false,
    };
    savedRecords.push(completeRecord(table, stampedFields, record, storedRecord));
  }

  await writeRows(transaction, table, savedRecords);
  await enqueueChanges(transaction, table, savedRecords, keepUpdatedAt ? 'stop' : 'edit');
  return savedRecords;
}

export async function saveRecord(transaction, table, record, options) {
  const [savedRecord] = await saveRecords(transaction, table, [record], options);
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
