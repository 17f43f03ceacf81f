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
