import { clear as clearBundleStore } from 'idb-keyval';
import { useGameDataStore } from '../src/store/gameDataStore';
import { deleteDatabase, openDatabase } from './adapters/database';
import { httpClient } from './adapters/httpClient';
import { setSwitch, showNotice, useDevStore } from './devStore';
import { chooseImageFile, loadScreenshot } from './ocr/screenshotFile';
import { insertSampleHistory } from './samples/history.mjs';

const HOST_SWITCHES_URL = '/dev/faults';
const AGED_MATCH_AGE_MS = 3 * 60 * 60 * 1000;

const { setState } = useDevStore;

const withErrorNotice =
  (action) =>
  async (...parameters) => {
    try {
      await action(...parameters);
    } catch (error) {
      setState({ isBusy: false });
      showNotice({ tone: 'danger', message: error.message });
    }
  };

/** The app caches its queries, so it must restart to see a write that it did not make. */
const withReload = (action) =>
  withErrorNotice(async () => {
    setState({ isBusy: true });
    await action();
    window.location.reload();
  });

const openScreenshot = async () => {
  setState({ isFileDialogOpen: true, notice: null });
  try {
    const file = await chooseImageFile();
    if (file) setState({ screenshot: await loadScreenshot(file), isSheetOpen: false });
  } finally {
    setState({ isFileDialogOpen: false });
  }
};

/** With no `changes`, it only reads the host's switches. */
const syncHostSwitches = async (changes = {}) => {
  const response = await httpClient.put(HOST_SWITCHES_URL, changes);
  setState({ hostSwitches: response.data });
};

const seedHistory = async () => {
  const { gameData } = useGameDataStore.getState();
  if (!gameData) throw new Error('Download the game data first.');
  await insertSampleHistory(await openDatabase(), gameData, Date.now());
};

const ageActiveMatch = async () => {
  const database = await openDatabase();
  const { changes } = await database.runAsync("UPDATE matches SET created_at = ? WHERE status = 'active'", [
    Date.now() - AGED_MATCH_AGE_MS,
  ]);
  if (changes === 0) throw new Error('Start a match first.');
};

const resetAllData = async () => {
  await Promise.all([deleteDatabase(), clearBundleStore()]);
  window.localStorage.clear();
};

/** The panel's state and actions. They live in the app's document, and on a desktop the panel is in its parent. */
export const devTools = {
  store: useDevStore,
  setSwitch,
  syncHostSwitches: withErrorNotice(syncHostSwitches),
  openScreenshot: withErrorNotice(openScreenshot),
  removeScreenshot: () => setState({ screenshot: null }),
  seedHistory: withReload(seedHistory),
  ageActiveMatch: withReload(ageActiveMatch),
  resetAllData: withReload(resetAllData),
};
