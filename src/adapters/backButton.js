import { BackHandler } from 'react-native';

export const backButton = {
  /** Calls `listener` in place of navigation when Android's back button is pressed. Returns the unsubscribe function. */
  intercept(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
