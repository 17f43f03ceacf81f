import { getPreference } from './localValues';

/** Reported to database subscribers, like a table name, when a transaction adds changes to the queue. */
export const CHANGES_ENQUEUED = 'changesEnqueued';

/** @param {'edit' | 'stop' | 'resend'} kind Decides what a superseded result means to the user. */
export async function enqueueChanges(transaction, table, records, kind) {
  const changedBy = (await getPreference(transaction, 'deviceUserName')) || null;
  const rows = records.map((record) => [transaction.context.randomUUID(), record.id, JSON.stringify(record)]);
  await transaction.run(
    `INSERT INTO pending_change (table_name, kind, changed_by, change_id, record_id, record)
     SELECT ?, ?, ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [table, kind, changedBy, JSON.stringify(rows)],
  );
  transaction.markChanged('pendingChange');
  transaction.markChanged(CHANGES_ENQUEUED);
}

function parseChange(row) {
  return {
    sequence: row.sequence,
    changeId: row.change_id,
    table: row.table_name,
    kind: row.kind,
    changedBy: row.changed_by,
    errors: JSON.parse(row.errors),
    record: JSON.parse(row.record),
  };
}

/** Returns the next unrejected changes of `table` with their sizes, but without their records. */
export function listPendingChangeSizes(reader, table, { afterSequence, maxCount }) {
  return reader.getAll(
    `SELECT sequence, record_id AS recordId, kind, length(CAST(record AS BLOB)) AS byteCount FROM pending_change
     WHERE table_name = ? AND sequence > ? AND errors IS NULL ORDER BY sequence LIMIT ?`,
    [table, afterSequence, maxCount],
  );
}

/** Returns the changes with the given `sequences`, in that order. */
export async function listChanges(reader, sequences) {
  const rows = await reader.getAll(
    `SELECT pending_change.* FROM json_each(?) AS requested JOIN pending_change ON sequence = requested.value
     ORDER BY requested.key`,
    [JSON.stringify(sequences)],
  );
  return rows.map(parseChange);
}

/** Returns the queued changes whose record has `parentId` in `field`. */
export async function listChangesByParent(reader, field, parentId) {
  const sql = 'SELECT * FROM pending_change WHERE record ->> ? = ? ORDER BY sequence';
  return (await reader.getAll(sql, [field, parentId])).map(parseChange);
}

export async function listChangesOfRecord(reader, table, id) {
  const sql = 'SELECT * FROM pending_change WHERE table_name = ? AND record_id = ? ORDER BY sequence';
  return (await reader.getAll(sql, [table, id])).map(parseChange);
}

/** Returns the subset of `ids` that have a pending or rejected change. */
export async function findQueuedIds(reader, table, ids) {
  const rows = await reader.getAll(
    'SELECT record_id FROM pending_change WHERE table_name = ? AND record_id IN (SELECT value FROM json_each(?))',
    [table, JSON.stringify(ids)],
  );
  return new Set(rows.map((row) => row.record_id));
}

/** Returns one change for each rejected record. A record is rejected while its newest change is. */
export async function listRejectedChanges(reader) {
  const rows = await reader.getAll(
    `SELECT * FROM pending_change AS rejected WHERE errors IS NOT NULL AND NOT EXISTS (
       SELECT 1 FROM pending_change
       WHERE table_name = rejected.table_name AND record_id = rejected.record_id AND sequence > rejected.sequence
     ) ORDER BY sequence`,
  );
  return rows.map(parseChange);
}

/** Counts the records that have a pending or rejected change. */
export async function countQueuedRecords(reader) {
  const sql = 'SELECT count(*) AS recordCount FROM (SELECT DISTINCT table_name, record_id FROM pending_change)';
  return (await reader.getFirst(sql)).recordCount;
}

/** Returns a map from record id to 'pending' or 'rejected'. A row that is only being sent again has no entry. */
export async function getRecordSyncStates(reader, table) {
  const rows = await reader.getAll(
    `SELECT record_id, errors FROM pending_change
     WHERE table_name = ? AND (kind != 'resend' OR errors IS NOT NULL) ORDER BY sequence`,
    [table],
  );
  return new Map(rows.map((row) => [row.record_id, row.errors === null ? 'pending' : 'rejected']));
}

/** Stores the `errors` and the `record` of a queued change. */
export async function updateChange(transaction, { sequence, errors, record }) {
  const sql = 'UPDATE pending_change SET errors = ?, record = ? WHERE sequence = ?';
  await transaction.run(sql, [errors && JSON.stringify(errors), JSON.stringify(record), sequence]);
  transaction.markChanged('pendingChange');
}

/** Deletes the rejected changes that precede one of `changes` on the same record. */
export async function deleteEarlierRejectedChanges(transaction, changes) {
  await transaction.run(
    `DELETE FROM pending_change AS rejected WHERE errors IS NOT NULL AND EXISTS (
       SELECT 1 FROM pending_change
       WHERE table_name = rejected.table_name AND record_id = rejected.record_id AND sequence > rejected.sequence
         AND sequence IN (SELECT value FROM json_each(?))
     )`,
    [serializeSequences(changes)],
  );
  transaction.markChanged('pendingChange');
}

export async function deleteChanges(transaction, changes) {
  const sql = 'DELETE FROM pending_change WHERE sequence IN (SELECT value FROM json_each(?))';
  await transaction.run(sql, [serializeSequences(changes)]);
  transaction.markChanged('pendingChange');
}

function serializeSequences(changes) {
  return JSON.stringify(changes.map(({ sequence }) => sequence));
}
