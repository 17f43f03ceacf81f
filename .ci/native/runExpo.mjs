import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

export const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');

export const RELEASE_ENVIRONMENT = {
  APP_VARIANT: '',
  EXPO_PUBLIC_API_URL: 'https://api.rillbook.example',
  GOOGLE_MAPS_ANDROID_KEY: 'placeholder-android-maps-key',
  GOOGLE_MAPS_IOS_KEY: 'placeholder-ios-maps-key',
  GOOGLE_SERVICES_JSON: path.join(import.meta.dirname, 'placeholderFirebase.json'),
  GOOGLE_SERVICE_INFO_PLIST: path.join(import.meta.dirname, 'placeholderFirebase.plist'),
};

// Keeps Expo from using the network and from reading a developer's .env.
const ISOLATION_ENVIRONMENT = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };

/** Runs the Expo CLI with a release build's placeholder settings. A non-zero exit throws an error with its stderr. */
export function runExpo(cliArguments, environmentOverrides = {}) {
  return execFileSync('npx', ['expo', ...cliArguments], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...ISOLATION_ENVIRONMENT, ...RELEASE_ENVIRONMENT, ...environmentOverrides },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Creates a directory that is removed after the calling file's tests. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'rillbook-'));
  after(() => rmSync(directory, { recursive: true }));
  return directory;
}
