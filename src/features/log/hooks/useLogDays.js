import { keepPreviousData } from '@tanstack/react-query';
import { mergeDays } from '../../../domain/eventDays';
import { useInfiniteDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFarm } from '../../../hooks/useFarm';
import { listDayPage } from '../../../services/database/logQueries';
import { EVENT_TABLES, getNextCursor } from './useEventPages';

const selectDays = ({ pages }) => mergeDays(pages.flat());

/** The form of useEventPages whose `data` is an array of days in the farm's time zone, each with its totals. */
export function useLogDays(filters) {
  const { timeZone } = useFarm();
  return useInfiniteDatabaseQuery({
    queryKey: ['logDays', filters, timeZone],
    tables: EVENT_TABLES,
    queryFn: (database, lastEvent) => listDayPage(database, { filters, timeZone, lastEvent }),
    initialPageParam: null,
    getNextPageParam: (days) => getNextCursor(days.flatMap((day) => day.events)),
    select: selectDays,
    placeholderData: keepPreviousData,
  });
}
