const { version } = require('./package.json');
const { readBuildSettings } = require('./plugins/readBuildSettings');

const APP_ID = 'com.rillbook.app';
const BUILD_NUMBER = 1;
const BRAND_COLOR = '#2E7D32';

const LOCATION_PURPOSE = {
  en: 'Rillbook uses your location to centre the map on you and to add a corner where you stand.',
  es: 'Rillbook usa tu ubicación para centrar el mapa en ti y añadir una esquina donde estás.',
};

// By default these plugins declare permissions that the app never requests.
const PERMISSION_PLUGINS = [
  [
    'expo-location',
    {
      locationWhenInUsePermission: LOCATION_PURPOSE.en,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      locationFullAccuracyPermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-image-picker', { photosPermission: false, cameraPermission: false, microphonePermission: false }],
  ['expo-secure-store', { faceIDPermission: false }],
];

const settings = readBuildSettings(process.env);

module.exports = {
  name: 'Rillbook',
  slug: 'rillbook',
  version,
  platforms: ['android', 'ios'],
  orientation: 'default',
  userInterfaceStyle: 'light',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  locales: {
    en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE.en } },
    es: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE.es } },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    googleServicesFile: settings.androidFirebaseFile,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    googleServicesFile: settings.iosFirebaseFile,
    infoPlist: {
      // Replaces the template's value, which allows cleartext on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: settings.isDevelopment },
    },
  },
  plugins: [
    ...PERMISSION_PLUGINS,
    ['expo-localization', { supportedLocales: Object.keys(LOCATION_PURPOSE), supportsRTL: false }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BRAND_COLOR }],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: settings.androidMapsKey, iosGoogleMapsApiKey: settings.iosMapsKey },
    ],
    // The Google Maps pod is a static framework, and Firebase's Swift packages do not support static linkage.
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    './plugins/withFirebaseStartup',
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: settings.isDevelopment },
        ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] },
      },
    ],
  ],
};
