import { createContext, useContext } from 'react';

export const AccountContext = createContext(null);

/** Returns the open account (see services/session/openAccount.js), or `null` while nobody is signed in. */
export function useAccount() {
  return useContext(AccountContext);
}
