import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { createTemporaryDirectory, RELEASE_ENVIRONMENT, runExpo } from './runExpo.mjs';

const EXPECTED_FONTS = [
  'Inter_400Regular',
  'Inter_500Medium',
  'Inter_600SemiBold',
  'Inter_700Bold',
  'MaterialCommunityIcons',
];

const outputDirectory = createTemporaryDirectory();
const readFile = (filePath) => readFileSync(path.join(outputDirectory, filePath), 'utf8');

// Compiling to bytecode proves that Hermes accepts every module. Its compiler has no build for Linux on Arm.
const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

// Metro keeps its cache in TMPDIR. A private one keeps the placeholder API address out of later builds.
runExpo(['export', ...bytecodeArguments, '--source-maps', '--dump-assetmap', '--output-dir', outputDirectory], {
  TMPDIR: createTemporaryDirectory(),
});

const { fileMetadata } = JSON.parse(readFile('metadata.json'));

for (const platform of ['android', 'ios']) {
  const bundlePath = fileMetadata[platform].bundle;
  const { sources } = JSON.parse(readFile(`${bundlePath}.map`));

  test(`${platform} bundle: contains the native adapters`, () => {
    assert.ok(sources.includes('/src/adapters/index.js'));
  });

  test(`${platform} bundle: contains no module from dev/, test/ or benchmarks/`, () => {
    const developmentSources = sources.filter((source) => /^\/(dev|test|benchmarks)\/|\.test\.js$/.test(source));
    assert.deepEqual(developmentSources, []);
  });

  test(`${platform} bundle: contains the API address from the environment`, () => {
    assert.ok(readFile(bundlePath).includes(RELEASE_ENVIRONMENT.EXPO_PUBLIC_API_URL));
  });
}

test('the exported assets hold only the fonts that the app uses', () => {
  const assets = Object.values(JSON.parse(readFile('assetmap.json')));
  const fontNames = assets.filter(({ type }) => ['ttf', 'otf'].includes(type)).map(({ name }) => name);
  assert.deepEqual(fontNames.sort(), EXPECTED_FONTS);
});
