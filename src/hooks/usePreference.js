import { getPreference, savePreference } from '../services/database/localValues';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns a device preference. `value` is `null` while it loads and when it has never been saved. */
export function usePreference(key) {
  const { data: value = null, isPending } = useDatabaseQuery({
    queryKey: ['preference', key],
    tables: ['preference'],
    queryFn: (database) => getPreference(database, key),
  });
  const { mutate } = useDatabaseMutation((transaction, newValue) => savePreference(transaction, key, newValue));

  return { value, isLoading: isPending, save: mutate };
}
