import { normalizeName, sortByName } from '../../domain/names';
import { ConflictError } from './ConflictError';
import { deleteRecord, listRecords, saveRecord } from './records';

/** Lists the undeleted water sources, sorted by name. */
export async function listWaterSources(reader) {
  return sortByName(await listRecords(reader, 'waterSource'));
}

// Only the pumps that join or leave are saved, so that the others cannot supersede another device's edits.
async function assignPumps(transaction, waterSourceId, pumpIds) {
  for (const pump of await listRecords(transaction, 'pump')) {
    const isAssigned = pumpIds.includes(pump.id);
    if (isAssigned !== (pump.waterSourceId === waterSourceId)) {
      await saveRecord(transaction, 'pump', { ...pump, waterSourceId: isAssigned ? waterSourceId : null });
    }
  }
}

/** Saves `waterSource`, and makes `pumpIds` exactly the pumps that belong to it. */
export async function saveWaterSource(transaction, { waterSource, pumpIds }) {
  const savedSource = await saveRecord(transaction, 'waterSource', {
    ...waterSource,
    name: normalizeName(waterSource.name),
    licenseNumber: normalizeName(waterSource.licenseNumber ?? '') || null,
  });
  await assignPumps(transaction, savedSource.id, pumpIds);
  return savedSource;
}

export async function hasWaterSourceEvents(reader, waterSourceId) {
  const sql = 'SELECT 1 FROM irrigation_event WHERE water_source_id = ? AND deleted = 0 LIMIT 1';
  return Boolean(await reader.getFirst(sql, [waterSourceId]));
}

/** Throws a ConflictError with the code "hasEvents" when events were recorded against the water source. */
export async function deleteWaterSource(transaction, waterSourceId) {
  if (await hasWaterSourceEvents(transaction, waterSourceId)) {
    throw new ConflictError('hasEvents');
  }
  await assignPumps(transaction, waterSourceId, []);
  await deleteRecord(transaction, 'waterSource', waterSourceId);
}
