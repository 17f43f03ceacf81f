import { randomUUID } from 'node:crypto';
import { DateTimePicker } from './DateTimePicker';
import { createFakePhotos } from './fakePhotos';
import { createFakeSqlite } from './fakeSqlite';
import { MapView } from './MapView';

export const DEFAULT_LOCALE = {
  languageCode: 'en',
  regionCode: 'US',
  languageTag: 'en-US',
  currencyCode: 'USD',
  decimalSeparator: '.',
  timeZone: 'UTC',
  uses24HourClock: true,
};

function createFakeNetwork() {
  const listeners = new Set();
  const network = {
    isOnline: true,
    subscribe(listener) {
      listeners.add(listener);
      listener(network.isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      network.isOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
  return network;
}

function createFakeAppState() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground: (isForeground) => listeners.forEach((listener) => listener(isForeground)),
  };
}

function createFakeSecureStore() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    deleteItem: async (key) => items.delete(key),
  };
}

/** Returns one device's adapters, connected to the fake `api` while `network` is online. */
export function createFakeAdapters({ api, locale }) {
  const network = createFakeNetwork();
  const deviceLocale = { ...DEFAULT_LOCALE, ...locale };
  return {
    apiUrl: 'https://rillbook.test',
    appState: createFakeAppState(),
    backButton: { intercept: jest.fn(() => () => {}) },
    crashReporter: { recordError: jest.fn() },
    DateTimePicker,
    documentPicker: { pickFile: jest.fn(async () => null) },
    fetch: (...parameters) =>
      network.isOnline ? api.fetch(...parameters) : Promise.reject(new TypeError('Network request failed')),
    haptics: { notifySuccess: jest.fn(), notifySelection: jest.fn() },
    localization: { getLocale: () => deviceLocale },
    location: {
      getPermission: jest.fn(async () => 'undetermined'),
      requestPermission: jest.fn(async () => 'granted'),
      getPosition: jest.fn(async () => ({ lat: -19.6, lng: 147.4, accuracyM: 4 })),
    },
    MapView,
    network,
    photos: createFakePhotos(),
    randomUUID,
    secureStore: createFakeSecureStore(),
    sharing: { shareTextFile: jest.fn(async () => {}), sharePdf: jest.fn(async () => {}) },
    sqlite: createFakeSqlite(),
    temporaryFiles: { deleteAll: jest.fn(async () => {}) },
    WebSocket: api.WebSocket,
  };
}
