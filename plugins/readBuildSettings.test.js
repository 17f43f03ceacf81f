import { readBuildSettings } from './readBuildSettings';

const RELEASE_ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-key',
  GOOGLE_SERVICES_JSON: './google-services.json',
  GOOGLE_SERVICE_INFO_PLIST: './GoogleService-Info.plist',
};

describe('readBuildSettings', () => {
  test.each([undefined, 'production', 'dev'])('treats APP_VARIANT=%s as a release', (variant) => {
    expect(readBuildSettings({ ...RELEASE_ENVIRONMENT, APP_VARIANT: variant }).isDevelopment).toBe(false);
  });

  test.each(Object.keys(RELEASE_ENVIRONMENT))('names a blank %s in a release', (name) => {
    expect(() => readBuildSettings({ ...RELEASE_ENVIRONMENT, [name]: ' ' })).toThrow(`variables: ${name}.`);
  });

  test.each(['http://api.example.com', 'api.example.com'])('rejects the API address %s in a release', (apiUrl) => {
    expect(() => readBuildSettings({ ...RELEASE_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
      'https URL in EXPO_PUBLIC_API_URL',
    );
  });

  test('requires no variable in development', () => {
    expect(readBuildSettings({ APP_VARIANT: 'development' })).toEqual({ isDevelopment: true });
  });
});
