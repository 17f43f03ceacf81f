import { buildStatement, listStatementSeasons } from '../../domain/reports/statement';
import { sumPeriodVolumes } from '../database/waterSourceQueries';

async function loadSeason(reader, { waterSource, pump }, { seasonStartYear, openingRange, periods }) {
  const ranges = [openingRange, ...periods];
  const waterSourceId = waterSource?.id;
  const volumes = await sumPeriodVolumes(reader, { pumpId: pump?.id, waterSourceId }, ranges);
  const sourceVolumes = pump && waterSource ? await sumPeriodVolumes(reader, { waterSourceId }, ranges) : volumes;
  const [opening, ...entries] = volumes.map((entry, index) => ({
    ...entry,
    sourceVolumeM3: sourceVolumes[index].volumeM3,
  }));
  return { seasonStartYear, opening, entries };
}

/**
 * Loads a water statement (see buildStatement) for `pump` when that is given, and otherwise for `waterSource`. With a
 * pump, `waterSource` is the pump's own, or `null`.
 */
export async function loadStatement(reader, { waterSource = null, pump = null, range, unit, calendar }) {
  const seasons = await Promise.all(
    listStatementSeasons(range, unit, calendar).map((season) => loadSeason(reader, { waterSource, pump }, season)),
  );
  return {
    ...buildStatement({ seasons, allocations: waterSource?.allocations ?? [] }),
    waterSource,
    pump,
    range,
    unit,
  };
}
