import * as Location from 'expo-location';
import { Platform } from 'react-native';

let wasDeniedSinceLaunch = false;

export const location = {
  /** Resolves to "granted", "denied" or "undetermined". */
  async getPermission() {
    const { status, canAskAgain } = await Location.getForegroundPermissionsAsync();
    // Android also reports "denied" once an "Only this time" grant has expired.
    const canRequest = Platform.OS === 'android' && status === 'denied' && canAskAgain && !wasDeniedSinceLaunch;
    return canRequest ? 'undetermined' : status;
  },

  async requestPermission() {
    const { status } = await Location.requestForegroundPermissionsAsync();
    wasDeniedSinceLaunch = status === 'denied';
    return status;
  },

  /** Rejects when location services stay off. The native request has no timeout, so the caller sets one. */
  async getPosition() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Highest,
      // By default Android also prompts for network location while GPS is on, and rejects if the user declines.
      mayShowUserSettingsDialog: !(await Location.hasServicesEnabledAsync()),
    });
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
  },
};
