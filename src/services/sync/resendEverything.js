import { enqueueChanges } from '../database/pendingChangeRepository';
import { listPhotoIds, setPhotoStatus } from '../database/photoRepository';
import { parseRow } from '../database/rows';
import { listServerRecords } from '../database/serverRecordRepository';
import { saveLastPulledAt } from '../database/syncStateRepository';
import { TABLE_NAMES, TABLES } from '../database/tables';

const PAGE_SIZE = 1000;

/**
 * Queues every row, deleted ones too, with its existing `updatedAt`, and every photo that this device has uploaded.
 * The next pull starts from the beginning.
 */
export async function resendEverything(transaction) {
  for (const table of TABLE_NAMES) {
    // When a row's own change is rejected, its last valid version exists only in server_record.
    await enqueueChanges(transaction, table, await listServerRecords(transaction, table), 'resend');
    await enqueueRows(transaction, table);
  }
  for (const photoId of await listPhotoIds(transaction, 'uploaded')) {
    await setPhotoStatus(transaction, photoId, 'pending');
  }
  await saveLastPulledAt(transaction, null);
}

async function enqueueRows(transaction, table) {
  const sql = `SELECT rowid, * FROM ${TABLES[table].sqlName} WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE_SIZE}`;
  let rows = await transaction.getAll(sql, [0]);
  while (rows.length > 0) {
    const records = rows.map((row) => parseRow(table, row));
    await enqueueChanges(transaction, table, records, 'resend');
    rows = await transaction.getAll(sql, [rows.at(-1).rowid]);
  }
}
