import { findQueuedIds } from '../database/pendingChangeRepository';
import { writeRows } from '../database/rows';
import { deleteServerRecords, saveServerRecords } from '../database/serverRecordRepository';

const getIds = (records) => records.map(({ id }) => id);

/** Writes the server's `records` to `table`. The version of a row that has a queued change is held back instead. */
export async function applyServerRecords(transaction, table, records) {
  if (records.length === 0) {
    return;
  }
  const queuedIds = await findQueuedIds(transaction, table, getIds(records));
  const heldRecords = records.filter(({ id }) => queuedIds.has(id));
  const writtenRecords = records.filter(({ id }) => !queuedIds.has(id));

  await saveServerRecords(transaction, table, heldRecords);
  await writeRows(transaction, table, writtenRecords);
  await deleteServerRecords(transaction, table, getIds(writtenRecords));
}
