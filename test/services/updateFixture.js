import { createHttpClient } from '../../src/api/client.js';
import { createGameDataStorage } from '../../src/services/gameDataStorage.js';
import { updateGameData } from '../../src/services/gameDataUpdate.js';
import { createBundle } from '../factories/bundle.js';
import { createFakeBundleStore } from '../fakes/bundleStore.js';
import { computeChecksum, createPublication } from '../fakes/dataHost.js';
import { startLoopbackServer } from '../support/loopbackServer.js';

export const OLD_BUNDLE = createBundle({ version: '26.23' });
export const NEW_BUNDLE = createBundle({ version: '26.24' });

const sendBody = (response, body) => response.end(body);

/** `sendManifest` and `sendBundle` receive the response and its correct body, so that a test can inject a fault. */
export const startPatchServer = ({
  bundle = NEW_BUNDLE,
  manifestOverrides,
  sendManifest = sendBody,
  sendBundle = sendBody,
} = {}) => {
  const { manifest, bundleText } = createPublication(bundle, manifestOverrides);
  return startLoopbackServer((request, response) => {
    if (request.url.endsWith('/manifest.json')) sendManifest(response, JSON.stringify(manifest));
    else sendBundle(response, bundleText);
  });
};

/** The persistent state of a fresh install. */
export const createDevice = () => {
  const bundleStore = createFakeBundleStore();
  const items = new Map();
  const keyValueStorage = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
  };
  return { bundleStore, keyValueStorage };
};

export const loadStoredData = ({ bundleStore, keyValueStorage }) =>
  createGameDataStorage(bundleStore, keyValueStorage).loadGameData();

/** Loads the device's stored data and updates it from `server`, as a launch does. */
export const runUpdate = async (device, server, overrides) =>
  updateGameData({
    httpClient: createHttpClient(server.origin),
    storage: createGameDataStorage(device.bundleStore, device.keyValueStorage),
    computeChecksum,
    currentPatch: (await loadStoredData(device))?.patch ?? null,
    onDownloadStart: () => {},
    ...overrides,
  });

export const createDeviceWithBundle = async (bundle) => {
  const device = createDevice();
  await runUpdate(device, await startPatchServer({ bundle }));
  return device;
};

/** Summarizes what a relaunch finds. */
export const getStoredState = async (device) => {
  const storedData = await loadStoredData(device);
  return {
    patchVersion: storedData?.patch.version,
    bundleVersion: storedData?.gameData.version,
    fileCount: device.bundleStore.files.size,
  };
};

export const OLD_STORED_STATE = { patchVersion: '26.23', bundleVersion: '26.23', fileCount: 1 };
export const NEW_STORED_STATE = { patchVersion: '26.24', bundleVersion: '26.24', fileCount: 1 };
