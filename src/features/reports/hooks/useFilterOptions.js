import { compareNames } from '../../../domain/names';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { listCropGroups } from '../../../services/database/reportQueries';
import { usePumps } from '../../pumps/hooks/usePumps';
import { useZones } from '../../zones/hooks/useZones';
import { getRecordName, getRowName } from '../tableText';
import { useTextContext } from './useTextContext';

/** Returns the `{ value, label }` options of each list filter, keyed by the filter's name. */
export function useFilterOptions() {
  const context = useTextContext();
  const { data: zones = [] } = useZones();
  const { data: pumps = [] } = usePumps();
  const { data: crops = [] } = useDatabaseQuery({
    queryKey: ['cropGroups'],
    tables: ['irrigationEvent'],
    queryFn: listCropGroups,
  });

  const buildRecordOption = (record) => ({ value: record.id, label: getRecordName(record, context.t) });

  return {
    zoneIds: zones.map(buildRecordOption),
    cropKeys: crops
      .map((crop) => ({ value: crop.key, label: getRowName('crop', crop, context) }))
      .sort((first, second) => compareNames(first.label, second.label)),
    pumpIds: pumps.map(buildRecordOption),
  };
}
