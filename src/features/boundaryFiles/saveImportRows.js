import { buildZoneFromRow } from '../../domain/boundaryFiles/importRows';
import { createZones } from '../../services/database/zoneRepository';

const BATCH_SIZE = 100;

/** Saves each of `rows` as a zone, and awaits `onProgress(fraction)` before each batch. */
export async function saveImportRows(transaction, { rows, onProgress }) {
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_SIZE) {
    await onProgress?.(startIndex / rows.length);
    await createZones(transaction, rows.slice(startIndex, startIndex + BATCH_SIZE).map(buildZoneFromRow));
  }
}
