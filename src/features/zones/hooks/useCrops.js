import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { listCrops } from '../../../services/database/cropQueries';

/** Queries the sorted names of the crops that the farm's zones and events use. */
export function useCrops() {
  return useDatabaseQuery({ queryKey: ['crops'], tables: ['zone', 'irrigationEvent'], queryFn: listCrops });
}
