import { calculateDepthMm, DEPTH_DECIMALS } from '../depth';
import { compareNames } from '../names';
import { divideOrNull, removeFloatError, roundTo } from '../numbers';
import { EMPTY_TOTALS, M3_PER_MEGALITER, roundVolume, sumField, sumTotals } from './totals';

export const GROUPINGS = ['zone', 'crop', 'pump', 'month', 'season'];

const LAND_COLUMNS = ['areaHa', 'eventCount', 'durationH', 'volumeM3', 'depthMm', 'mlPerHa', 'cost', 'costPerHa'];
const PUMP_COLUMNS = ['eventCount', 'durationH', 'volumeM3', 'cost', 'costPerMl'];

export const COMPARED_COLUMNS = ['volumeM3', 'depthMm', 'cost'];

export function isPeriodGrouping(groupBy) {
  return groupBy === 'month' || groupBy === 'season';
}

function calculateFigures({ areaHa = null, ...totals } = EMPTY_TOTALS) {
  const volumeMl = totals.volumeM3 / M3_PER_MEGALITER;
  return {
    ...totals,
    areaHa,
    durationH: removeFloatError(totals.durationH),
    depthMm: calculateDepthMm(totals.volumeM3, areaHa),
    mlPerHa: divideOrNull(volumeMl, areaHa),
    costPerHa: divideOrNull(totals.cost, areaHa),
    costPerMl: divideOrNull(totals.cost, volumeMl),
  };
}

// Without events a figure is 0. With events, a null figure is unknown, and so is its change.
function subtractFigure(current, previous, column, decimals) {
  const [minuend, subtrahend] = [current, previous].map((figures) => (figures.eventCount === 0 ? 0 : figures[column]));
  if (minuend === null || subtrahend === null) {
    return null;
  }
  // The change is the difference of the two figures as they are printed.
  return roundTo(roundTo(minuend, decimals) - roundTo(subtrahend, decimals), decimals);
}

function compareFigures(current, previous) {
  const change = {
    volumeM3: roundVolume(current.volumeM3 - previous.volumeM3),
    depthMm: subtractFigure(current, previous, 'depthMm', DEPTH_DECIMALS),
    cost: subtractFigure(current, previous, 'cost', 0),
  };
  return { ...current, previous, change };
}

function sumZoneTotals(totalsByZoneId) {
  const zoneTotals = [...totalsByZoneId.values()];
  return { ...sumTotals(zoneTotals), areaHa: roundTo(sumField(zoneTotals, 'areaHa'), 2) };
}

// A period without events stays between two that have some, so that the chart's time axis has no gaps.
function removeEmptyRows(rows, groupBy) {
  const hasEvents = (row) => row.eventCount > 0 || row.previous?.eventCount > 0;
  return isPeriodGrouping(groupBy)
    ? rows.slice(rows.findIndex(hasEvents), rows.findLastIndex(hasEvents) + 1)
    : rows.filter(hasEvents);
}

/**
 * Builds the model behind the screen, the CSV and the PDF.
 * - `groups`: `{ key, name, status }` for each zone, crop or pump, or `{ key, period }` for each month or season
 * - `current` and `previous`: `{ totalsByKey, totalsByZoneId }`, two Maps of totals with `areaHa`
 *
 * With `previous`, each row and the total also have `previous` figures and a `change`.
 */
export function buildReport({ groupBy, groups, current, previous }) {
  function buildFigures(selectTotals) {
    const figures = calculateFigures(selectTotals(current));
    return previous ? compareFigures(figures, calculateFigures(selectTotals(previous))) : figures;
  }

  const rows = groups.map((group) => ({ ...buildFigures(({ totalsByKey }) => totalsByKey.get(group.key)), ...group }));
  return {
    groupBy,
    columns: groupBy === 'pump' ? PUMP_COLUMNS : LAND_COLUMNS,
    rows: removeEmptyRows(rows, groupBy),
    total: buildFigures(({ totalsByZoneId }) => sumZoneTotals(totalsByZoneId)),
    zoneIds: [...current.totalsByZoneId.keys()],
  };
}

function compareGroups(first, second) {
  return first.period ? first.key - second.key : compareNames(first.name ?? '', second.name ?? '');
}

/** Sorts by "name" (periods by date) or by one of the report's columns. Rows without a value come last either way. */
export function sortReport(report, { column, isDescending }) {
  const direction = isDescending ? -1 : 1;

  function compareRows(first, second) {
    const nullOrder = Number(first[column] === null) - Number(second[column] === null);
    const valueOrder = column === 'name' ? compareGroups(first, second) : first[column] - second[column];
    return nullOrder || direction * valueOrder || compareGroups(first, second);
  }

  return { ...report, rows: [...report.rows].sort(compareRows) };
}

/** Orders rows for a chart: periods by date, names as in the table, and more than `barCount` names by volume (`isRanked`). */
export function listChartRows(report, barCount) {
  if (isPeriodGrouping(report.groupBy)) {
    return { rows: sortReport(report, { column: 'name' }).rows, isRanked: false };
  }
  const isRanked = report.rows.length > barCount;
  return {
    rows: isRanked ? sortReport(report, { column: 'volumeM3', isDescending: true }).rows : report.rows,
    isRanked,
  };
}

/** Returns the Log filters that list exactly the events of `row`. */
export function getRowFilters({ groupBy, filters }, row) {
  const filterName = { zone: 'zoneIds', crop: 'cropKeys', pump: 'pumpIds' }[groupBy];
  return row.period ? { ...filters, ...row.period } : { ...filters, [filterName]: [row.key] };
}
