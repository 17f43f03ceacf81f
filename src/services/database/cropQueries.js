import { compareNames, getNameKey } from '../../domain/names';
import { listCropGroups } from './reportQueries';

/** Lists the crops of the farm's zones and events, one spelling for each name key. A zone's spelling wins. */
export async function listCrops(reader) {
  const eventCrops = await listCropGroups(reader);
  const zoneCrops = await reader.getAll('SELECT DISTINCT crop AS name FROM zone WHERE deleted = 0');
  const crops = [...eventCrops, ...zoneCrops].map(({ name }) => name).filter(Boolean);
  const cropsByKey = new Map(crops.map((crop) => [getNameKey(crop), crop]));
  return [...cropsByKey.values()].sort(compareNames);
}
