import { parseBundle } from './bundleParser.js';

const PATCH_RECORD_KEY = 'dataPatch';
const TEMPORARY_FILE_NAME = 'download.tmp';

const getBundleFileName = (checksum) => `${checksum.replace(':', '-')}.json`;

const ignoreError = () => {};

/**
 * Keeps the bundle in a checksum-named file, and the patch record that selects this file in `keyValueStorage`
 * (AsyncStorage's `getItem` and `setItem`).
 */
export const createGameDataStorage = (bundleStore, keyValueStorage) => ({
  /** Resolves to `{ gameData, patch }`, or to null when the record or its file is missing or unusable. */
  loadGameData: async () => {
    try {
      const patch = JSON.parse(await keyValueStorage.getItem(PATCH_RECORD_KEY));
      if (!patch) return null;
      return { gameData: parseBundle(await bundleStore.readFile(getBundleFileName(patch.checksum))), patch };
    } catch {
      return null;
    }
  },

  saveBundle: async (checksum, bundleText) => {
    try {
      await bundleStore.writeFile(TEMPORARY_FILE_NAME, bundleText);
      await bundleStore.renameFile(TEMPORARY_FILE_NAME, getBundleFileName(checksum));
    } catch (error) {
      // On a full disk, the partial file would hold the space that the match database needs.
      await bundleStore.deleteFile(TEMPORARY_FILE_NAME).catch(ignoreError);
      throw error;
    }
  },

  savePatchRecord: (patch) => keyValueStorage.setItem(PATCH_RECORD_KEY, JSON.stringify(patch)),

  deleteUnusedFiles: async (currentChecksum) => {
    try {
      const fileNames = await bundleStore.listFiles();
      const unusedFileNames = fileNames.filter((fileName) => fileName !== getBundleFileName(currentChecksum));
      await Promise.all(unusedFileNames.map((fileName) => bundleStore.deleteFile(fileName)));
    } catch {
      // An unused file only costs space, and the next update check deletes it.
    }
  },
});
