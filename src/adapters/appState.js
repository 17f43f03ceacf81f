import { AppState } from 'react-native';

export const appState = {
  /** Calls `listener(isForeground)` on each change. Returns the unsubscribe function. */
  subscribe(listener) {
    // iOS reports "inactive" while the app is still visible, such as behind a permission prompt.
    const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
    return () => subscription.remove();
  },
};
