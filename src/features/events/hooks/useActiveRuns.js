import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { listActiveRuns } from '../../../services/database/activeRunRepository';

/** Queries the runs, oldest first, each with its `zoneName` and `pumpName`. */
export function useActiveRuns() {
  return useDatabaseQuery({ queryKey: ['activeRuns'], tables: ['activeRun', 'zone', 'pump'], queryFn: listActiveRuns });
}
