import * as Location from 'expo-location';

export const location = {
  /** Resolves to "granted", "denied" or "undetermined". */
  async getPermission() {
    const { status } = await Location.getForegroundPermissionsAsync();
    return status;
  },

  async requestPermission() {
    const { status } = await Location.requestForegroundPermissionsAsync();
    return status;
  },

  async getPosition() {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Highest });
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
  },
};
