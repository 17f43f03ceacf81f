import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/**
 * Returns `showSuccess(message, action)`, which also plays a haptic, `showError(message)` and `dismissToast()`. An action
 * is `{ label, onPress }`.
 */
export function useToast() {
  return useContext(ToastContext);
}
