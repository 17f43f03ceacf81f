import { applyPushResults } from './applyPushResults';
import { readPushBatch } from './readPushBatch';

const MAX_BATCH_COUNT = 500;
const PUSH_TIMEOUT_MS = 90_000;

/** @returns {import('../api/schema').components['schemas']['ChangeRequest']} */
function serializeChange({ changeId, table, record, changedBy }) {
  const op = record.deleted ? 'delete' : 'upsert';
  return { changeId, table, id: record.id, op, record, changedBy: changedBy ?? undefined };
}

/** Sends each pending change once. */
export async function pushChanges({ database, api }) {
  const lastSequencesByTable = {};
  let maxCount = MAX_BATCH_COUNT;

  for (;;) {
    const changes = await readPushBatch(database, { lastSequencesByTable, maxCount });
    if (changes.length === 0) {
      return;
    }
    try {
      const body = { changes: changes.map(serializeChange) };
      const { results } = await api.sendRequest('POST', '/sync/push', { body, timeoutMs: PUSH_TIMEOUT_MS });
      await database.runTransaction((transaction) => applyPushResults(transaction, changes, results));
      for (const { table, sequence } of changes) {
        lastSequencesByTable[table] = sequence;
      }
    } catch (error) {
      if (error.status !== 413 || changes.length === 1) {
        throw error;
      }
      // A proxy's size limit can be lower than the server's.
      maxCount = Math.ceil(changes.length / 2);
    }
  }
}
