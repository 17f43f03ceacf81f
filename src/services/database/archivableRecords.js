// The rules that zones and pumps share. `table` is "zone" or "pump".
import { getNameKey, normalizeName } from '../../domain/names';
import { ConflictError } from './ConflictError';
import { deleteRecord, getRecord, saveRecord } from './records';

async function isReferencedBy(reader, childTableName, table, id) {
  const sql = `SELECT 1 FROM ${childTableName} WHERE ${table}_id = ? AND deleted = 0 LIMIT 1`;
  return Boolean(await reader.getFirst(sql, [id]));
}

export function hasEvents(reader, table, id) {
  return isReferencedBy(reader, 'irrigation_event', table, id);
}

export function hasActiveRun(reader, table, id) {
  return isReferencedBy(reader, 'active_run', table, id);
}

async function assertNoActiveRun(reader, table, id) {
  if (await hasActiveRun(reader, table, id)) {
    throw new ConflictError('hasActiveRun');
  }
}

export async function listTakenNameKeys(reader, table) {
  const rows = await reader.getAll(`SELECT name_key FROM ${table} WHERE status = 'active' AND deleted = 0`);
  return new Set(rows.map((row) => row.name_key));
}

async function assertNameIsFree(reader, table, { id = null, name }) {
  const sql = `SELECT 1 FROM ${table} WHERE name_key = ? AND id IS NOT ? AND status = 'active' AND deleted = 0`;
  if (await reader.getFirst(sql, [getNameKey(name), id])) {
    throw new ConflictError('nameTaken');
  }
}

export async function saveNamedRecord(transaction, table, record) {
  if (record.status !== 'archived') {
    await assertNameIsFree(transaction, table, record);
  }
  return saveRecord(transaction, table, { ...record, name: normalizeName(record.name) });
}

export async function archiveRecord(transaction, table, id) {
  await assertNoActiveRun(transaction, table, id);
  const record = await getRecord(transaction, table, id);
  return saveRecord(transaction, table, { ...record, status: 'archived' });
}

export async function restoreRecord(transaction, table, { id, name }) {
  const record = await getRecord(transaction, table, id);
  return saveNamedRecord(transaction, table, { ...record, name, status: 'active' });
}

/** Deletes a record that has no events and no ActiveRun, together with its assignments. */
export async function deleteUnusedRecord(transaction, table, id) {
  await assertNoActiveRun(transaction, table, id);
  if (await hasEvents(transaction, table, id)) {
    throw new ConflictError('hasEvents');
  }
  const assignments = await transaction.getAll(`SELECT id FROM zone_pump WHERE ${table}_id = ? AND deleted = 0`, [id]);
  for (const assignment of assignments) {
    await deleteRecord(transaction, 'zonePump', assignment.id);
  }
  await deleteRecord(transaction, table, id);
}
