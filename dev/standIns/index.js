import { randomUUID } from 'expo-crypto';
import { appState } from '../../src/adapters/appState';
import { network } from '../../src/adapters/network';
import { sqlite } from '../../src/adapters/sqlite';
import { backButton } from './backButton';
import { DateTimePicker } from './DateTimePicker';
import { documentPicker } from './documentPicker';
import { localization } from './localization';
import { location } from './location';
import { MapView } from './map/MapView';
import { photos } from './photos';
import { secureStore } from './secureStore';
import { sharing } from './sharing';

/** The native adapters that also work in a browser, and stand-ins for the rest. */
export const previewAdapters = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  appState,
  backButton,
  crashReporter: { recordError: (error) => console.info('Crash report:', error) },
  DateTimePicker,
  documentPicker,
  fetch: (...parameters) => fetch(...parameters),
  haptics: { notifySuccess() {}, notifySelection() {} },
  localization,
  location,
  MapView,
  network,
  photos,
  randomUUID,
  secureStore,
  sharing,
  sqlite,
  temporaryFiles: { async deleteAll() {} },
  WebSocket,
};
