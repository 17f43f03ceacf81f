import { getRecord } from '../services/database/records';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns the query of the account's farm. Its data is `null` until Farm Setup has been saved or pulled. */
export function useFarmQuery() {
  return useDatabaseQuery({
    queryKey: ['farm'],
    tables: ['farm'],
    queryFn: (database) => getRecord(database, 'farm', database.context.farmId),
  });
}

/** Returns the farm record, which is always loaded inside the signed-in navigator. */
export function useFarm() {
  return useFarmQuery().data;
}
