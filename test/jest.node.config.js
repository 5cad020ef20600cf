/** Runs `*.test.js` as native ES modules with a real network stack, which jest-expo stubs. */
export default {
  rootDir: '..',
  roots: ['<rootDir>/test'],
  testEnvironment: 'node',
  testMatch: ['**/*.test.js', '!**/*.app.test.js'],
  testTimeout: 30_000,
  transform: {},
};
