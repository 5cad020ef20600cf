jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
    randomUUID,
  };
});

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));

// Jest has no layout. FlashList 2.0.2's own jestSetup replaces FlashList with an export that the package lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createMeasurer = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createMeasurer(600),
    measureFirstChildLayout: createMeasurer(600),
    measureItemLayout: createMeasurer(100),
  };
});

let consoleMocks;

// A warning fails its test. A test that expects one asserts on the mock and clears it.
beforeEach(() => {
  consoleMocks = ['error', 'warn'].map((methodName) => jest.spyOn(console, methodName).mockReset());
});

afterEach(() => {
  consoleMocks.forEach((consoleMock) => expect(consoleMock).not.toHaveBeenCalled());
});
