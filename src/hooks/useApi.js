import { useAccount } from './useAccount';

/** Returns the signed-in account's API client (see services/api/createAuthenticatedClient.js). */
export function useApi() {
  return useAccount().api;
}
