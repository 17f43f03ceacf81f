import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { DOMParser } from '@xmldom/xmldom';
import { prebuildProject } from './prebuildProject.mjs';
import { PROJECT_ROOT, RELEASE_ENVIRONMENT } from './runExpo.mjs';

const MANIFEST_PATH = 'app/src/main/AndroidManifest.xml';
const LIBRARY_MANIFEST_PATTERN = 'node_modules/**/{android,ReactAndroid}/src/{main,release}/AndroidManifest.xml';

// Android grants these at installation, without a prompt.
const INSTALL_TIME_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'INTERNET', 'VIBRATE'];

/** Returns the attributes of each element named `tagName`. */
function findElements(xml, tagName) {
  const elements = new DOMParser().parseFromString(xml, 'text/xml').getElementsByTagName(tagName);
  return [...elements].map(({ attributes }) =>
    Object.fromEntries([...attributes].map(({ name, value }) => [name, value])),
  );
}

/** Returns the names of the permissions that remain after Gradle merges `manifests`. */
function mergePermissions(manifests) {
  const elements = manifests.flatMap((xml) => findElements(xml, 'uses-permission'));
  const getName = (element) => element['android:name'].replace('android.permission.', '');
  const removedNames = elements.filter((element) => element['tools:node'] === 'remove').map(getName);
  return new Set(elements.map(getName)).difference(new Set(removedNames));
}

const readFile = prebuildProject('android');
const manifest = readFile(MANIFEST_PATH);
const libraryManifests = globSync(LIBRARY_MANIFEST_PATTERN, { cwd: PROJECT_ROOT }).map((filePath) =>
  readFileSync(path.join(PROJECT_ROOT, filePath), 'utf8'),
);

test('Android: the application id is com.rillbook.app', () => {
  assert.match(readFile('app/build.gradle'), /applicationId 'com\.rillbook\.app'/);
});

test('Android: the activity follows the rotation of the device', () => {
  assert.equal(findElements(manifest, 'activity')[0]['android:screenOrientation'], 'unspecified');
});

test('Android: the interface style is light', () => {
  assert.match(readFile('app/src/main/res/values/strings.xml'), /user_interface_style"[^>]*>light</);
});

test('Android: the supported locales are English and Spanish', () => {
  const locales = findElements(readFile('app/src/main/res/xml/locales_config.xml'), 'locale');
  assert.deepEqual(locales, [{ 'android:name': 'en' }, { 'android:name': 'es' }]);
});

test('Android: the manifest has the Maps key', () => {
  const entry = findElements(manifest, 'meta-data').find((element) => element['android:name'].endsWith('geo.API_KEY'));
  assert.equal(entry['android:value'], RELEASE_ENVIRONMENT.GOOGLE_MAPS_ANDROID_KEY);
});

test('Android: the project has the Firebase service file', () => {
  assert.match(readFile('app/google-services.json'), /placeholder-firebase-project/);
});

test('Android: Gradle applies the Firebase plugins', () => {
  assert.match(readFile('app/build.gradle'), /apply plugin: 'com\.google\.gms\.google-services'/);
  assert.match(readFile('app/build.gradle'), /apply plugin: 'com\.google\.firebase\.crashlytics'/);
});

test('Android: the scan of library manifests finds the camera permission of the image picker', () => {
  assert.ok(mergePermissions(libraryManifests).has('CAMERA'));
});

test('Android: foreground location is the only runtime permission after merging library manifests', () => {
  const permissions = mergePermissions([manifest, ...libraryManifests]).difference(new Set(INSTALL_TIME_PERMISSIONS));
  assert.deepEqual(permissions, new Set(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION']));
});

test('Android: a release build forbids cleartext traffic', () => {
  assert.equal(findElements(manifest, 'application')[0]['android:usesCleartextTraffic'], 'false');
});

test('Android: a development build allows cleartext traffic', () => {
  const readDevelopmentFile = prebuildProject('android', { APP_VARIANT: 'development' });
  const [application] = findElements(readDevelopmentFile(MANIFEST_PATH), 'application');
  assert.equal(application['android:usesCleartextTraffic'], 'true');
});
