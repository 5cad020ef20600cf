import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { create } from 'zustand';
import { UPDATE_STATUS } from '../domain/updateStatus';
import { createGameDataStorage } from '../services/gameDataStorage';
import { updateGameData } from '../services/gameDataUpdate';

const MIN_CHECK_INTERVAL_MS = 60 * 60 * 1000;

export const useGameDataStore = create(() => ({
  gameData: null,
  patch: null,
  hasLoadedStoredData: false,
  updateStatus: UPDATE_STATUS.idle,
  pendingVersion: null,
  updateFailure: null,
  inFlightCheck: null,
  lastCheckTimeMs: 0,
}));

const { getState, setState } = useGameDataStore;

const computeChecksum = async (text) => `sha256:${await digestStringAsync(CryptoDigestAlgorithm.SHA256, text)}`;

const handleDownloadStart = (pendingVersion) => setState({ updateStatus: UPDATE_STATUS.downloading, pendingVersion });

const finishCheck = (resultState) => setState({ ...resultState, pendingVersion: null, inFlightCheck: null });

const runCheck = async ({ httpClient, bundleStore, onFailure }) => {
  setState({ updateStatus: UPDATE_STATUS.checking, updateFailure: null, lastCheckTimeMs: Date.now() });

  const storage = createGameDataStorage(bundleStore, AsyncStorage);
  if (!getState().gameData) {
    const storedData = await storage.loadGameData();
    setState({ ...storedData, hasLoadedStoredData: true });
  }

  try {
    const updatedData = await updateGameData({
      httpClient,
      storage,
      computeChecksum,
      currentPatch: getState().patch,
      onDownloadStart: handleDownloadStart,
    });
    finishCheck({ ...updatedData, updateStatus: updatedData ? UPDATE_STATUS.updated : UPDATE_STATUS.upToDate });
  } catch (error) {
    finishCheck({ updateStatus: UPDATE_STATUS.failed, updateFailure: error.failure });
    onFailure(error.failure);
  }
};

/**
 * Loads the stored data if none is in memory, then updates it from the data host. Concurrent callers share one check.
 * A failure sets `updateFailure` and calls `onFailure` once; the promise still resolves.
 */
export const checkForUpdate = ({ httpClient, bundleStore, onFailure }) => {
  if (!getState().inFlightCheck) setState({ inFlightCheck: runCheck({ httpClient, bundleStore, onFailure }) });
  return getState().inFlightCheck;
};

export const isUpdateCheckDue = () => {
  const { gameData, lastCheckTimeMs } = getState();
  return !gameData || Date.now() - lastCheckTimeMs >= MIN_CHECK_INTERVAL_MS;
};
