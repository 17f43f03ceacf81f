import { saveDraft } from './localValues';
import { deleteRecord, parseRow, saveRecord } from './records';

const TABLE = 'activeRun';

/** Lists the runs, oldest first, each with its `zoneName` and `pumpName`. */
export async function listActiveRuns(reader) {
  const rows = await reader.getAll(
    `SELECT run.*, zone.name AS zone_name, pump.name AS pump_name
     FROM active_run AS run JOIN zone ON zone.id = run.zone_id JOIN pump ON pump.id = run.pump_id
     WHERE run.deleted = 0 ORDER BY run.start_at`,
  );
  return rows.map((row) => ({ ...parseRow(TABLE, row), zoneName: row.zone_name, pumpName: row.pump_name }));
}

/** `draft` holds Event Editor values for the Stop. It stays on this device, under the run's id, until the run ends. */
export async function startRun(transaction, run, draft = null) {
  if (draft) {
    await saveDraft(transaction, run.id, draft);
  }
  return saveRecord(transaction, TABLE, run);
}

export function cancelRun(transaction, runId) {
  return deleteRecord(transaction, TABLE, runId);
}

/**
 * Replaces `run` with `event`. The event takes the `id` and `updatedAt` that the run had while it was running, so that
 * a Stop on a second device ties with this one and makes no second event.
 */
export async function stopRun(transaction, { run, event }) {
  await deleteRecord(transaction, TABLE, run.id);
  const record = { ...event, id: run.id, updatedAt: run.updatedAt };
  return saveRecord(transaction, 'irrigationEvent', record, { keepUpdatedAt: true });
}
