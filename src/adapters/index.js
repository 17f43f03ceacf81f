import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { appState } from './appState';
import { backButton } from './backButton';
import { crashReporter } from './crashReporter';
import { documentPicker } from './documentPicker';
import { haptics } from './haptics';
import { IosDateTimePicker } from './IosDateTimePicker';
import { localization } from './localization';
import { location } from './location';
import { MapView } from './map/MapView';
import { network } from './network';
import { photos } from './photos';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { sqlite } from './sqlite';
import { temporaryFiles } from './temporaryFiles';

export const nativeAdapters = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  appState,
  backButton,
  crashReporter,
  DateTimePicker: Platform.select({ android: AndroidDateTimePicker, ios: IosDateTimePicker }),
  documentPicker,
  fetch: (...parameters) => fetch(...parameters),
  haptics,
  localization,
  location,
  MapView,
  network,
  photos,
  randomUUID,
  secureStore,
  sharing,
  sqlite,
  temporaryFiles,
  WebSocket,
};
