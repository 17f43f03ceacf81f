import { listChanges, listPendingChangeSizes } from '../database/pendingChangeRepository';
import { TABLE_NAMES } from '../database/tables';

// A tenth of the server's limit, so that a batch is uploaded within the timeout on a weak mobile connection.
export const MAX_BATCH_BYTES = 512 * 1024;

async function selectSequences(transaction, { lastSequencesByTable, maxCount }) {
  const sequences = [];
  const stoppedRunIds = new Set();
  let totalByteCount = 0;

  for (const table of TABLE_NAMES) {
    const page = { afterSequence: lastSequencesByTable[table] ?? 0, maxCount: maxCount - sequences.length };
    for (const { sequence, recordId, kind, byteCount } of await listPendingChangeSizes(transaction, table, page)) {
      totalByteCount += byteCount;
      const isFull = sequences.length > 0 && totalByteCount > MAX_BATCH_BYTES;
      // An edit in the same batch as its Stop would overwrite another device's Stop before the result could return it.
      if (isFull || stoppedRunIds.has(recordId)) {
        return sequences;
      }
      sequences.push(sequence);
      if (kind === 'stop') {
        stoppedRunIds.add(recordId);
      }
    }
  }
  return sequences;
}

/** Returns up to `maxCount` pending changes after `lastSequencesByTable`: parent tables first, then in queue order. */
export function readPushBatch(database, options) {
  return database.runTransaction(async (transaction) =>
    listChanges(transaction, await selectSequences(transaction, options)),
  );
}
