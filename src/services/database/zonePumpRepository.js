import { getZonePumpId } from '../../domain/zonePumpId';
import { ConflictError } from './ConflictError';
import { deleteRecord, getRecord, saveRecord } from './records';

export async function listAssignedPumpIds(reader, zoneId) {
  const rows = await reader.getAll('SELECT pump_id FROM zone_pump WHERE zone_id = ? AND deleted = 0', [zoneId]);
  return rows.map((row) => row.pump_id);
}

export async function listAssignedZoneIds(reader, pumpId) {
  const rows = await reader.getAll('SELECT zone_id FROM zone_pump WHERE pump_id = ? AND deleted = 0', [pumpId]);
  return rows.map((row) => row.zone_id);
}

async function assertNotRunning(reader, { zoneId, pumpId }) {
  const sql = 'SELECT 1 FROM active_run WHERE zone_id = ? AND pump_id = ? AND deleted = 0';
  if (await reader.getFirst(sql, [zoneId, pumpId])) {
    throw new ConflictError('hasActiveRun');
  }
}

async function saveAssignment(transaction, { zoneId, pumpId, isAssigned }) {
  const id = getZonePumpId({ zoneId, pumpId });
  const storedRecord = await getRecord(transaction, 'zonePump', id);
  const wasAssigned = Boolean(storedRecord) && !storedRecord.deleted;
  if (isAssigned && !wasAssigned) {
    await saveRecord(transaction, 'zonePump', { id, zoneId, pumpId, deleted: false });
  } else if (!isAssigned && wasAssigned) {
    await assertNotRunning(transaction, { zoneId, pumpId });
    await deleteRecord(transaction, 'zonePump', id);
  }
}

/**
 * Applies `assignments`, each `{ zoneId, pumpId, isAssigned }`, and leaves all others as they are. Throws a
 * ConflictError with the code "hasActiveRun" when it would unassign a pump that is running in that zone.
 */
export async function saveAssignments(transaction, assignments) {
  for (const assignment of assignments) {
    await saveAssignment(transaction, assignment);
  }
}
