import { deleteChanges, deleteEarlierRejectedChanges, updateChange } from '../database/pendingChangeRepository';
import { getRecord } from '../database/records';
import { saveNotice } from '../database/syncNoticeRepository';
import { TABLE_NAMES } from '../database/tables';
import { applyServerRecords } from './applyServerRecords';
import { getCorrectionKind, hasSameContent } from './recordVersions';

const isAccepted = ({ result }) => result.status === 200;
// A change that only lacks its parent stays pending.
const isRejected = ({ result }) => result.status !== 200 && result.errors.some(({ code }) => code !== 'parent_missing');

/** @param {import('../api/schema').components['schemas']['ChangeResult'][]} results */
export async function applyPushResults(transaction, sentChanges, results) {
  const resultsByChangeId = new Map(results.map((result) => [result.changeId, result]));
  const changes = sentChanges.map((change) => ({ ...change, result: resultsByChangeId.get(change.changeId) }));
  const acceptedChanges = changes.filter(isAccepted);
  const rejectedChanges = changes.filter(isRejected);

  for (const change of rejectedChanges) {
    await updateChange(transaction, { ...change, errors: change.result.errors });
  }
  for (const change of [...acceptedChanges, ...rejectedChanges]) {
    const notice = await findNotice(transaction, change);
    if (notice) {
      await saveNotice(transaction, { ...notice, table: change.table, serverRecord: change.result.record });
    }
  }
  await deleteEarlierRejectedChanges(transaction, acceptedChanges);
  await deleteChanges(transaction, acceptedChanges);
  for (const table of TABLE_NAMES) {
    await applyServerRecords(transaction, table, listServerVersions(changes, table));
  }
}

// An accepted result without a record means that the server's row equals the pushed one.
function listServerVersions(changes, table) {
  const versions = changes
    .filter((change) => change.table === table && (change.result.record || isAccepted(change)))
    .map(({ record, result }) => [record.id, result.record ?? record]);
  return [...new Map(versions).values()];
}

async function findNotice(transaction, { table, kind, record, result }) {
  if (!result.record) {
    return null;
  }
  if (result.outcome === 'corrected') {
    const correctionKind = getCorrectionKind(record, result.record);
    return correctionKind && { kind: correctionKind, localRecord: record };
  }
  // The edit that corrects a rejected Stop would overwrite another device's Stop unseen, so it raises the choice too.
  const isConflict = result.outcome === 'superseded' || (kind === 'stop' && result.status !== 200);
  if (!isConflict || kind === 'resend') {
    return null;
  }
  const localRecord = await getRecord(transaction, table, record.id);
  if (!localRecord || hasSameContent(table, localRecord, result.record)) {
    return null;
  }
  if (kind === 'stop') {
    return { kind: 'stopConflict', localRecord };
  }
  const isNewestLocalChange = localRecord.updatedAt === record.updatedAt;
  return isNewestLocalChange ? { kind: 'superseded', localRecord } : null;
}
