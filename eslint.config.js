const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const APP_FILES = ['App.js', 'index.js', 'src/**/*.js'];
const TEST_FILES = ['**/*.test.js'];

// Each layer may import only the layers after it.
const LAYERS = [['navigation'], ['features'], ['components', 'hooks'], ['services'], ['domain']].map((names) =>
  names.map((name) => `./src/${name}`),
);

const IMPORT_RESTRICTIONS = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: ['./App.js', './src/store', './src/i18n', ...LAYERS.flat()], from: './src/adapters' },
  { target: ['./App.js', './index.js', './src'], from: ['./dev', './test', './benchmarks'] },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
  { ignores: ['backend/', '**/dist/', '**/.expo/', 'android/', 'ios/', 'src/services/api/schema.d.ts'] },
  expoConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_RESTRICTIONS }],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'WebAssembly', 'DecompressionStream', 'DOMParser', 'document', 'localStorage'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts', 'formatRange'].map((property) => ({ property, message: HERMES_MESSAGE })),
        ...['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  {
    files: ['src/domain/**/*.js'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo)' }] }] },
  },
  { files: [...TEST_FILES, 'test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.config.js', '**/*.mjs', 'benchmarks/**', 'plugins/**'],
    languageOptions: { globals: globals.node },
  },
]);
