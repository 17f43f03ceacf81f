// Each page of a bulk load would rewrite most of every event index, so its time would grow with the table. Building the
// indexes once afterwards keeps it nearly linear. Their definitions are stored, so that they survive a restart.

export async function suspendEventIndexes(transaction) {
  const indexes = await transaction.getAll(
    "SELECT name, sql FROM sqlite_schema WHERE tbl_name = 'irrigation_event' AND sql LIKE 'CREATE INDEX %'",
  );
  for (const { name, sql } of indexes) {
    await transaction.run('INSERT INTO suspended_index (sql) VALUES (?)', [sql]);
    await transaction.runScript(`DROP INDEX ${name}`);
  }
}

export async function restoreSuspendedIndexes(transaction) {
  for (const { sql } of await transaction.getAll('SELECT sql FROM suspended_index')) {
    await transaction.runScript(sql);
    await transaction.run('DELETE FROM suspended_index WHERE sql = ?', [sql]);
  }
}
