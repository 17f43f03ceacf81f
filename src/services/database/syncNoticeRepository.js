/** Returns the notices, newest first. */
export async function listNotices(reader) {
  const rows = await reader.getAll('SELECT * FROM sync_notice ORDER BY id DESC');
  return rows.map((row) => ({
    id: row.id,
    kind: row.kind,
    table: row.table_name,
    localRecord: JSON.parse(row.local_record),
    serverRecord: JSON.parse(row.server_record),
  }));
}

/** Replaces any earlier notice of the same `kind` about the same record. */
export async function saveNotice(transaction, { kind, table, localRecord, serverRecord }) {
  await transaction.run(
    `INSERT OR REPLACE INTO sync_notice (kind, table_name, record_id, local_record, server_record)
     VALUES (?, ?, ?, ?, ?)`,
    [kind, table, localRecord.id, JSON.stringify(localRecord), JSON.stringify(serverRecord)],
  );
  transaction.markChanged('syncNotice');
}

export async function deleteNotices(transaction, ids) {
  await transaction.run('DELETE FROM sync_notice WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
  transaction.markChanged('syncNotice');
}
