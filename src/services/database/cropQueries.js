import { compareNames, getNameKey } from '../../domain/names';

/** Lists the crops of the farm's zones and events, one spelling for each name key. A zone's spelling wins. */
export async function listCrops(reader) {
  const eventRows = await reader.getAll('SELECT crop FROM irrigation_event WHERE deleted = 0 GROUP BY crop_key');
  const zoneRows = await reader.getAll('SELECT DISTINCT crop FROM zone WHERE deleted = 0');
  const crops = [...eventRows, ...zoneRows].map((row) => row.crop).filter(Boolean);
  const cropsByKey = new Map(crops.map((crop) => [getNameKey(crop), crop]));
  return [...cropsByKey.values()].sort(compareNames);
}
