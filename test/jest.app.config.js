const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@hugeicons',
  '@shopify/flash-list',
  'react-error-boundary',
  'standard-navigation',
];

/** Runs `*.app.test.js`: the tests that import React Native or an Expo module. */
export default {
  rootDir: '..',
  roots: ['<rootDir>/test'],
  preset: 'jest-expo',
  testMatch: ['**/*.app.test.js'],
  testTimeout: 60_000,
  setupFilesAfterEnv: ['<rootDir>/test/support/setupAppTests.js'],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`],
};
