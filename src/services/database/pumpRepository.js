import { sortByName } from '../../domain/names';
import { saveNamedRecord } from './archivableRecords';
import { listRecords, parseRow } from './records';

/** Lists the undeleted pumps, archived ones included, sorted by name. */
export async function listPumps(reader) {
  return sortByName(await listRecords(reader, 'pump'));
}

/** Lists the active pumps that are assigned to a zone, sorted by name. */
export async function listZonePumps(reader, zoneId) {
  const rows = await reader.getAll(
    `SELECT * FROM pump WHERE status = 'active' AND deleted = 0
       AND id IN (SELECT pump_id FROM zone_pump WHERE zone_id = ? AND deleted = 0)`,
    [zoneId],
  );
  return sortByName(rows.map((row) => parseRow('pump', row)));
}

/** Throws a ConflictError with the code "nameTaken" when another active pump has the same name key. */
export function savePump(transaction, pump) {
  return saveNamedRecord(transaction, 'pump', pump);
}
