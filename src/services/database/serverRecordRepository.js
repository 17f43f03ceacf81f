/** Returns the server's version of a row that has a queued change, or `null` when none is held. */
export async function getServerRecord(reader, table, id) {
  const row = await reader.getFirst('SELECT record FROM server_record WHERE table_name = ? AND record_id = ?', [
    table,
    id,
  ]);
  return row && JSON.parse(row.record);
}
