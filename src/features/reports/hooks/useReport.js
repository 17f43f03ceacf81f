import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { addLandWatered, findWateredAreaHa } from '../../../domain/reports/landWatered';
import { getComparisonRange, resolveRange } from '../../../domain/reports/ranges';
import { sortReport } from '../../../domain/reports/report';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { listZonesById } from '../../../services/database/reportQueries';
import { loadReport } from '../../../services/reports/loadReport';
import { selectReportOptions } from '../slice/reportSlice';
import { useFarmCalendar } from './useFarmCalendar';

function useReportRequest() {
  const { rangeSelection, filters, groupBy, isCompared } = useSelector(selectReportOptions);
  const calendar = useFarmCalendar();
  const range = resolveRange(rangeSelection, calendar);
  const comparisonRange = isCompared ? getComparisonRange(range, calendar) : null;
  return { groupBy, filters: { ...filters, ...range }, comparisonRange, calendar };
}

// A query of its own, so that the geometry is not recomputed for another grouping or a new event.
function useWateredArea(zoneIds = []) {
  return useDatabaseQuery({
    queryKey: ['wateredArea', zoneIds],
    tables: ['zone'],
    queryFn: async (database) => findWateredAreaHa(await listZonesById(database, zoneIds)),
  });
}

/**
 * Returns the sorted `report` for the selected options, or `null` until it has loaded and when it has no rows. While
 * `isUpdating`, it may still be that of the previous options.
 */
export function useReport() {
  const { sort } = useSelector(selectReportOptions);
  const request = useReportRequest();
  const query = useDatabaseQuery({
    queryKey: ['report', request],
    tables: ['irrigationEvent', 'zone', 'pump'],
    queryFn: (database) => loadReport(database, request),
    placeholderData: keepPreviousData,
  });
  const areaQuery = useWateredArea(query.data?.zoneIds);
  const report = useMemo(
    () => (query.data?.rows.length > 0 ? addLandWatered(sortReport(query.data, sort), areaQuery.data) : null),
    [query.data, sort, areaQuery.data],
  );
  return { query, report, isUpdating: query.isPlaceholderData || areaQuery.isPending };
}
