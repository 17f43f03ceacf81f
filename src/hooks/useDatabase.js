import { useAccount } from './useAccount';

/** Returns the signed-in account's database, or `null` while nobody is signed in. */
export function useDatabase() {
  return useAccount()?.database ?? null;
}
