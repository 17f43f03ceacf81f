import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runExpo } from './runExpo.mjs';

test('a release configuration fails and names each missing variable', () => {
  assert.throws(
    () => runExpo(['config'], { EXPO_PUBLIC_API_URL: '', GOOGLE_MAPS_IOS_KEY: '' }),
    /needs these environment variables: EXPO_PUBLIC_API_URL, GOOGLE_MAPS_IOS_KEY\./,
  );
});

test('a release configuration fails with an http API address', () => {
  assert.throws(
    () => runExpo(['config'], { EXPO_PUBLIC_API_URL: 'http://api.rillbook.example' }),
    /needs an https URL in EXPO_PUBLIC_API_URL/,
  );
});
