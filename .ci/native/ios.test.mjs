import assert from 'node:assert/strict';
import { test } from 'node:test';
import plist from '@expo/plist';
import { prebuildProject } from './prebuildProject.mjs';
import { RELEASE_ENVIRONMENT } from './runExpo.mjs';

const INFO_PLIST_PATH = 'Rillbook/Info.plist';

// The parser returns objects without a prototype, which assert.deepEqual distinguishes from literals.
const parsePlist = (xml) => structuredClone(plist.default.parse(xml));

const readFile = prebuildProject('ios');
const infoPlist = parsePlist(readFile(INFO_PLIST_PATH));
const xcodeProject = readFile('Rillbook.xcodeproj/project.pbxproj');
const appDelegate = readFile('Rillbook/AppDelegate.swift');

test('iOS: the bundle identifier is com.rillbook.app', () => {
  assert.match(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = "?com\.rillbook\.app"?;/);
});

test('iOS: the target supports iPhone and iPad', () => {
  assert.match(xcodeProject, /TARGETED_DEVICE_FAMILY = "1,2";/);
});

test('iOS: the app supports all four orientations', () => {
  assert.equal(infoPlist.UISupportedInterfaceOrientations.length, 4);
});

test('iOS: the interface style is light', () => {
  assert.equal(infoPlist.UIUserInterfaceStyle, 'Light');
});

test('iOS: the supported locales are English and Spanish', () => {
  assert.deepEqual(infoPlist.CFBundleLocalizations, ['en', 'es']);
});

test('iOS: the AppDelegate provides the Maps key', () => {
  assert.ok(appDelegate.includes(`GMSServices.provideAPIKey("${RELEASE_ENVIRONMENT.GOOGLE_MAPS_IOS_KEY}")`));
});

test('iOS: the project has the Firebase service file', () => {
  assert.match(readFile('Rillbook/GoogleService-Info.plist'), /placeholder-firebase-project/);
});

test('iOS: the AppDelegate configures Firebase exactly once', () => {
  assert.match(appDelegate, /^import FirebaseCore$/m);
  assert.equal(appDelegate.match(/FirebaseApp\.configure\(\)/g)?.length, 1);
});

test('iOS: foreground location is the only permission besides that of the development launcher', () => {
  const permissionKeys = Object.keys(infoPlist).filter((key) => key.includes('UsageDescription'));
  assert.deepEqual(permissionKeys, ['NSLocalNetworkUsageDescription', 'NSLocationWhenInUseUsageDescription']);
});

test("iOS: a build phase removes the development launcher's permission from a release", () => {
  assert.match(xcodeProject, /Delete :NSLocalNetworkUsageDescription/);
});

test('iOS: the app has no background mode', () => {
  assert.equal(infoPlist.UIBackgroundModes, undefined);
});

test('iOS: a release build forbids cleartext traffic', () => {
  assert.deepEqual(infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false });
});

test('iOS: a development build allows cleartext traffic', () => {
  const readDevelopmentFile = prebuildProject('ios', { APP_VARIANT: 'development' });
  const { NSAppTransportSecurity } = parsePlist(readDevelopmentFile(INFO_PLIST_PATH));
  assert.deepEqual(NSAppTransportSecurity, { NSAllowsArbitraryLoads: true });
});
