import { getSeasonRangeByYear, getSeasonStartYear } from '../seasons';
import { calculateUsage, findAllocationM3 } from './allocations';
import { splitRange } from './periods';
import { roundVolume, sumField } from './totals';

export const STATEMENT_UNITS = ['day', 'week', 'month'];
export const MAX_DAILY_STATEMENT_DAYS = 1100;

const MS_PER_DAY = 86_400_000;

export function isStatementTooLong({ start, end }, unit) {
  const dayCount = Math.round((Date.parse(end) - Date.parse(start)) / MS_PER_DAY);
  return unit === 'day' && dayCount > MAX_DAILY_STATEMENT_DAYS;
}

/**
 * Splits `range` by season, then by `unit`, so that no week counts against two allocations. A season's `openingRange`
 * is its part before `range`, and may be empty.
 */
export function listStatementSeasons(range, unit, { seasonStartMonth, timeZone }) {
  const calendar = { seasonStartMonth, timeZone };
  return splitRange(range, 'season', calendar).map((seasonPart) => {
    const seasonStartYear = getSeasonStartYear({ instant: seasonPart.start, ...calendar });
    const { start } = getSeasonRangeByYear({ seasonStartYear, ...calendar });
    return {
      seasonStartYear,
      openingRange: { start, end: seasonPart.start },
      periods: splitRange(seasonPart, unit, calendar),
    };
  });
}

function buildSeasonRows({ seasonStartYear, opening, entries }, allocations) {
  const allocationM3 = findAllocationM3(allocations, seasonStartYear);
  let runningTotalM3 = opening.volumeM3;
  let sourceTotalM3 = opening.sourceVolumeM3;
  return entries.map(({ sourceVolumeM3, ...entry }) => {
    runningTotalM3 = roundVolume(runningTotalM3 + entry.volumeM3);
    sourceTotalM3 += sourceVolumeM3;
    return {
      ...entry,
      calculatedM3: roundVolume(entry.volumeM3 - entry.meteredM3),
      runningTotalM3,
      allocationM3,
      remainingM3: calculateUsage(sourceTotalM3, allocationM3).remainingM3,
    };
  });
}

/**
 * Builds a statement from `seasons`: `{ seasonStartYear, opening, entries }`. `opening` and each entry are
 * `{ period, eventCount, volumeM3, meteredM3, sourceVolumeM3 }`. `sourceVolumeM3` counts every pump of the water source,
 * so that a statement for one pump still gives the true remainder of the allocation.
 */
export function buildStatement({ seasons, allocations }) {
  const rows = seasons.flatMap((season) => buildSeasonRows(season, allocations));
  const sumVolume = (field) => roundVolume(sumField(rows, field));
  const hasAllocation = rows.some((row) => row.allocationM3 !== null);
  // These three belong to one season, so a total over several has none.
  const { runningTotalM3 = null, allocationM3 = null, remainingM3 = null } = seasons.length === 1 ? rows.at(-1) : {};
  return {
    columns: [
      ...['eventCount', 'meteredM3', 'calculatedM3', 'volumeM3', 'runningTotalM3'],
      ...(hasAllocation ? ['allocationM3', 'remainingM3'] : []),
    ],
    openingM3: seasons[0].opening.volumeM3,
    rows,
    total: {
      eventCount: sumField(rows, 'eventCount'),
      meteredM3: sumVolume('meteredM3'),
      calculatedM3: sumVolume('calculatedM3'),
      volumeM3: sumVolume('volumeM3'),
      runningTotalM3,
      allocationM3,
      remainingM3,
    },
  };
}
