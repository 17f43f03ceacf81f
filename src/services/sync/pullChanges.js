import { enqueueChanges } from '../database/pendingChangeRepository';
import { parseRow } from '../database/rows';
import { restoreSuspendedIndexes, suspendEventIndexes } from '../database/suspendedIndexes';
import { saveNotice } from '../database/syncNoticeRepository';
import { getSyncState, saveLastPulledAt, saveLastSyncedAt } from '../database/syncStateRepository';
import { TABLE_NAMES, TABLES } from '../database/tables';
import { applyServerRecords } from './applyServerRecords';
import { getCorrectionKind } from './recordVersions';

const PULL_TIMEOUT_MS = 90_000;
const CORRECTABLE_TABLES = ['zone', 'pump'];

/** Pulls and applies one page at a time, and calls `onPage({ rowCount, clockOffsetMs })` after each. */
export async function pullChanges({ database, api, onPage }) {
  const { getNowMs } = database.context;
  let hasMore = true;

  while (hasMore) {
    const { lastPulledAt: since } = await getSyncState(database);
    const requestTimeMs = getNowMs();
    /** @type {import('../api/schema').components['schemas']['PullResponse']} */
    const page = await api.sendRequest('GET', '/sync/pull', {
      params: { query: { since } },
      timeoutMs: PULL_TIMEOUT_MS,
    });
    const clockOffsetMs = estimateClockOffsetMs(Date.parse(page.serverTime), requestTimeMs, getNowMs());

    const isApplied = await database.runTransaction((transaction) => applyPage(transaction, page, since));
    onPage?.({ rowCount: Object.values(page.changes).flat().length, clockOffsetMs });
    hasMore = isApplied && page.hasMore;
  }
}

// Positive when the device is ahead. A server time between request and response is latency, not a clock error.
function estimateClockOffsetMs(serverTimeMs, requestTimeMs, responseTimeMs) {
  return Math.min(Math.max(serverTimeMs, requestTimeMs), responseTimeMs) - serverTimeMs;
}

async function applyPage(transaction, { changes, pulledAt, hasMore }, since) {
  const { lastPulledAt, lastSyncedAt } = await getSyncState(transaction);
  // "Send everything again" can clear the cursor while a page is in flight.
  if (lastPulledAt !== since) {
    return false;
  }
  // No screen reads events until the first sync is complete.
  if (lastSyncedAt === null && hasMore) {
    await suspendEventIndexes(transaction);
  }
  for (const table of TABLE_NAMES.filter((name) => changes[name].length > 0)) {
    await reconcileLocalRows(transaction, table, changes[table]);
    await applyServerRecords(transaction, table, changes[table]);
  }
  await saveLastPulledAt(transaction, pulledAt);
  if (!hasMore) {
    await restoreSuspendedIndexes(transaction);
    await saveLastSyncedAt(transaction, new Date(transaction.context.getNowMs()).toISOString());
  }
  return true;
}

/**
 * Handles the pulled records that are not newer than their synced local row. An equally old one may be a correction,
 * which gets a notice. An older one means that the server was restored from a backup: the local row may be the only
 * copy of the newer version, so it is sent again instead of being overwritten.
 */
async function reconcileLocalRows(transaction, table, serverRecords) {
  const operator = CORRECTABLE_TABLES.includes(table) ? '>=' : '>';
  const rows = await transaction.getAll(
    `SELECT stored.* FROM json_each(?) AS pulled JOIN ${TABLES[table].sqlName} AS stored ON stored.id = pulled.key
     WHERE stored.updated_at ${operator} pulled.value
       AND NOT EXISTS (SELECT 1 FROM pending_change WHERE table_name = ? AND record_id = stored.id)`,
    [JSON.stringify(Object.fromEntries(serverRecords.map(({ id, updatedAt }) => [id, updatedAt]))), table],
  );
  for (const localRecord of rows.map((row) => parseRow(table, row))) {
    const serverRecord = serverRecords.find(({ id }) => id === localRecord.id);
    const kind = getCorrectionKind(localRecord, serverRecord);
    if (kind) {
      await saveNotice(transaction, { kind, table, localRecord, serverRecord });
    } else if (localRecord.updatedAt > serverRecord.updatedAt) {
      await enqueueChanges(transaction, table, [localRecord], 'resend');
    }
  }
}
