import { saveEvent } from './eventRepository';
import { getRecord, saveRecord } from './records';

async function archiveIfDeleted(transaction, table, id) {
  const record = await getRecord(transaction, table, id);
  if (record?.deleted) {
    await saveRecord(transaction, table, { ...record, status: 'archived', deleted: false });
  }
}

/**
 * Saves `version` as its event's current, undeleted version. A zone or pump that has been deleted since then returns
 * as archived, as it would on the server, so that offline reports include the event.
 */
export async function restoreEvent(transaction, version) {
  await archiveIfDeleted(transaction, 'zone', version.zoneId);
  await archiveIfDeleted(transaction, 'pump', version.pumpId);
  return saveEvent(transaction, { ...version, deleted: false });
}
