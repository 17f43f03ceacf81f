import { createContext, useContext } from 'react';

export const TabHiddenContext = createContext(false);

/** Returns whether the component is in a tab other than the selected one. An editor above a tab does not hide it. */
export function useIsTabHidden() {
  return useContext(TabHiddenContext);
}
