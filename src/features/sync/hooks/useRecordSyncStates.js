import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { getRecordSyncStates } from '../../../services/database/pendingChangeRepository';

const NO_STATES = new Map();

/** Returns a map from the id of each unsent record of `table` to 'pending' or 'rejected'. */
export function useRecordSyncStates(table) {
  const { data = NO_STATES } = useDatabaseQuery({
    queryKey: ['recordSyncStates', table],
    tables: ['pendingChange'],
    queryFn: (database) => getRecordSyncStates(database, table),
  });
  return data;
}
