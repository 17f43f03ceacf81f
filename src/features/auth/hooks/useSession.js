import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';
import { sessionSlice } from '../slice/sessionSlice';

export const SessionActionsContext = createContext(null);

/**
 * Returns `status` ('restoring', 'signedOut' or 'signedIn'), `isExpired`, `user`, and the `actions` of
 * services/session/createSessionManager.js.
 */
export function useSession() {
  return { ...useSelector(sessionSlice.selectSlice), ...useContext(SessionActionsContext) };
}
