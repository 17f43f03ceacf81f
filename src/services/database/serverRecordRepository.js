/** Returns the server's version of a row that has a queued change, or `null` when none is held. */
export async function getServerRecord(reader, table, id) {
  const row = await reader.getFirst('SELECT record FROM server_record WHERE table_name = ? AND record_id = ?', [
    table,
    id,
  ]);
  return row && JSON.parse(row.record);
}

export async function saveServerRecords(transaction, table, records) {
  if (records.length > 0) {
    await transaction.run(
      `INSERT OR REPLACE INTO server_record (table_name, record_id, record)
       SELECT ?, value ->> 'id', value FROM json_each(?)`,
      [table, JSON.stringify(records)],
    );
  }
}

export async function deleteServerRecords(transaction, table, ids) {
  await transaction.run(
    'DELETE FROM server_record WHERE table_name = ? AND record_id IN (SELECT value FROM json_each(?))',
    [table, JSON.stringify(ids)],
  );
}

export async function listServerRecords(reader, table) {
  const rows = await reader.getAll('SELECT record FROM server_record WHERE table_name = ?', [table]);
  return rows.map((row) => JSON.parse(row.record));
}
