import { TABLES } from './tables';

/** Converts a `SELECT *` row of `table` to its record. */
export function parseRow(table, row) {
  const record = {};
  for (const { name, column, isJson } of TABLES[table].fields) {
    record[name] = isJson ? JSON.parse(row[column]) : row[column];
  }
  if ('deleted' in record) {
    record.deleted = record.deleted === 1;
  }
  return record;
}

/**
 * Inserts or updates complete `records` without queueing them. All rows travel as one JSON parameter, so the number of
 * native calls does not depend on their count. A row that is already identical is not written and refreshes no query.
 */
export async function writeRows(transaction, table, records) {
  if (records.length === 0) {
    return;
  }
  const { sqlName, fields, derivedColumns } = TABLES[table];
  const columns = [...fields.map(({ column }) => column), ...derivedColumns.map(({ name }) => name)];
  const rows = records.map((record) => [
    ...fields.map(({ name, isJson }) => (isJson ? JSON.stringify(record[name]) : record[name])),
    ...derivedColumns.map(({ getValue }) => getValue(record)),
  ]);
  const columnList = columns.join(', ');
  const newValueList = columns.map((column) => `excluded.${column}`).join(', ');

  // SQLite needs a WHERE clause between SELECT and ON CONFLICT to parse the statement.
  const { changes: changedRowCount } = await transaction.run(
    `INSERT INTO ${sqlName} (${columnList})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET (${columnList}) = (${newValueList}) WHERE (${columnList}) IS NOT (${newValueList})`,
    [JSON.stringify(rows)],
  );
  if (changedRowCount > 0) {
    transaction.markChanged(table);
  }
}

/** Removes a row that the server never accepted. Any other row is soft-deleted by `deleteRecord`. */
export async function removeRow(transaction, table, id) {
  await transaction.run(`DELETE FROM ${TABLES[table].sqlName} WHERE id = ?`, [id]);
  transaction.markChanged(table);
}
