import { createContext, useContext } from 'react';

export const FormattersContext = createContext(null);

/** Returns the farm's number, money and date formatters (see i18n/createFormatters.js). */
export function useFormatters() {
  return useContext(FormattersContext);
}
