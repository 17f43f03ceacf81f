// Packages that publish only ES modules or untranspiled React Native source, matched by name prefix.
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@formatjs',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  '@tmcw',
  'expo',
  'fast-check',
  'gifted-charts-core',
  'immer',
  'polylabel',
  'pure-rand',
  'react-native',
  'react-redux',
  'robust-predicates',
  'standard-navigation',
  'tinyqueue',
  'uuid',
];

module.exports = {
  preset: 'jest-expo',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setupJest.js'],
  testMatch: ['**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/backend/', '<rootDir>/dist/'],
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  testTimeout: 120_000,
};
