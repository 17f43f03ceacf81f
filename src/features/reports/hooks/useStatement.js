import { keepPreviousData } from '@tanstack/react-query';
import { getElapsedRange, resolveRange } from '../../../domain/reports/ranges';
import { isStatementTooLong } from '../../../domain/reports/statement';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { loadStatement } from '../../../services/reports/loadStatement';
import { useFarmCalendar } from './useFarmCalendar';

function findRangeError(range, unit) {
  if (!range) {
    return 'notStarted';
  }
  return isStatementTooLong(range, unit) ? 'tooLong' : null;
}

/** Returns the `statement` up to today, because a day that has not come is not a day without water, or a `rangeError`. */
export function useStatement({ subject: { waterSource, pump }, rangeSelection, unit }) {
  const calendar = useFarmCalendar();
  const range = getElapsedRange(resolveRange(rangeSelection, calendar), calendar);
  const rangeError = findRangeError(range, unit);
  const request = { waterSource, pump, range, unit, calendar };
  const query = useDatabaseQuery({
    queryKey: ['statement', request],
    tables: ['irrigationEvent', 'pump'],
    queryFn: (database) => loadStatement(database, request),
    enabled: !rangeError,
    placeholderData: keepPreviousData,
  });
  return { query, statement: rangeError ? undefined : query.data, rangeError };
}
