import { splitRange } from '../../domain/reports/periods';
import { buildReport, isPeriodGrouping } from '../../domain/reports/report';
import {
  listCropGroups,
  listRecordGroups,
  sumEventsByCrop,
  sumEventsByPeriod,
  sumEventsByPump,
  sumEventsByZone,
} from '../database/reportQueries';

function sumEventsByGroup(reader, { groupBy, filters, calendar }) {
  if (isPeriodGrouping(groupBy)) {
    return sumEventsByPeriod(reader, filters, splitRange(filters, groupBy, calendar));
  }
  return groupBy === 'crop' ? sumEventsByCrop(reader, filters) : sumEventsByPump(reader, filters);
}

async function loadTotals(reader, request) {
  const totalsByZoneId = await sumEventsByZone(reader, request.filters);
  const totalsByKey = request.groupBy === 'zone' ? totalsByZoneId : await sumEventsByGroup(reader, request);
  return { totalsByKey, totalsByZoneId };
}

function listGroups(reader, { groupBy, filters, calendar }) {
  if (isPeriodGrouping(groupBy)) {
    return splitRange(filters, groupBy, calendar).map((period, index) => ({ key: index, period }));
  }
  return groupBy === 'crop' ? listCropGroups(reader) : listRecordGroups(reader, groupBy);
}

// An event can be pulled before its zone or pump. It still counts, in a row without a name.
function addUnnamedGroups(groups, keys) {
  const namedKeys = new Set(groups.map((group) => group.key));
  const unnamedKeys = new Set(keys.filter((key) => !namedKeys.has(key)));
  return [...groups, ...Array.from(unnamedKeys, (key) => ({ key, name: null }))];
}

/**
 * Loads a report (see buildReport), with its `filters` and `comparisonRange`.
 *
 * @param request `groupBy`; `filters`: `{ start, end, zoneIds, cropKeys, pumpIds }`; an optional `comparisonRange`;
 *   and `calendar`: `{ seasonStartMonth, timeZone }`.
 */
export async function loadReport(reader, request) {
  const { groupBy, filters, comparisonRange = null } = request;
  const current = await loadTotals(reader, request);
  const previous =
    comparisonRange && (await loadTotals(reader, { ...request, filters: { ...filters, ...comparisonRange } }));
  const keys = [...current.totalsByKey.keys(), ...(previous?.totalsByKey.keys() ?? [])];
  const groups = addUnnamedGroups(await listGroups(reader, request), keys);
  return { ...buildReport({ groupBy, groups, current, previous }), filters, comparisonRange };
}
