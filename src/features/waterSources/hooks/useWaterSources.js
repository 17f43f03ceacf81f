import { getSeasonStartYear } from '../../../domain/seasons';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFarm } from '../../../hooks/useFarm';
import { listSeasonUsage } from '../../../services/database/waterSourceQueries';
import { listWaterSources } from '../../../services/database/waterSourceRepository';

/** Queries the undeleted water sources, sorted by name. */
export function useWaterSources() {
  return useDatabaseQuery({ queryKey: ['waterSources'], tables: ['waterSource'], queryFn: listWaterSources });
}

/** Queries each water source's usage in the season that contains `instant` (see listSeasonUsage). */
export function useSeasonUsage(instant, excludedEventId = null) {
  const { seasonStartMonth, timeZone } = useFarm();
  const seasonStartYear = getSeasonStartYear({ instant, seasonStartMonth, timeZone });
  const season = { seasonStartYear, seasonStartMonth, timeZone };
  return useDatabaseQuery({
    queryKey: ['seasonUsage', season, excludedEventId],
    tables: ['waterSource', 'pump', 'irrigationEvent'],
    queryFn: (database) => listSeasonUsage(database, season, excludedEventId),
  });
}
