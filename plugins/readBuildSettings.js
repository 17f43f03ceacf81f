const VARIABLE_NAMES = {
  apiUrl: 'EXPO_PUBLIC_API_URL',
  androidMapsKey: 'GOOGLE_MAPS_ANDROID_KEY',
  iosMapsKey: 'GOOGLE_MAPS_IOS_KEY',
  androidFirebaseFile: 'GOOGLE_SERVICES_JSON',
  iosFirebaseFile: 'GOOGLE_SERVICE_INFO_PLIST',
};

function assertReleaseSettings(settings) {
  const missingNames = Object.entries(VARIABLE_NAMES)
    .filter(([key]) => !settings[key])
    .map(([, name]) => name);
  if (missingNames.length > 0) {
    throw new Error(
      `A release build needs these environment variables: ${missingNames.join(', ')}. ` +
        'Set them in .env (see .env.example), or set APP_VARIANT=development for a development build.',
    );
  }
  if (!settings.apiUrl.startsWith('https://')) {
    throw new Error(`A release build needs an https URL in ${VARIABLE_NAMES.apiUrl}, but it is "${settings.apiUrl}".`);
  }
}

/** Reads the build's settings. Every APP_VARIANT but "development" is a release, which must have all of them. */
function readBuildSettings(environment) {
  const settings = Object.fromEntries(
    Object.entries(VARIABLE_NAMES).map(([key, name]) => [key, environment[name]?.trim() || undefined]),
  );
  const isDevelopment = environment.APP_VARIANT === 'development';
  if (!isDevelopment) {
    assertReleaseSettings(settings);
  }
  return { ...settings, isDevelopment };
}

module.exports = { readBuildSettings };
