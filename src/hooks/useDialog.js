import { createContext, useContext } from 'react';

export const DialogContext = createContext(null);

/**
 * Returns functions that open a dialog and resolve when it closes:
 * - `chooseOption({ title, message, options: [{ value, label, description, icon, isDestructive }] })`: a value or `null`
 * - `confirmAction({ title, message, confirmLabel, cancelLabel, isDestructive })`: a boolean
 * - `showMessage({ title, message })`
 */
export function useDialog() {
  return useContext(DialogContext);
}
