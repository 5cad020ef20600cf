import { del, get, keys, set } from 'idb-keyval';

const readFile = async (fileName) => {
  const text = await get(fileName);
  if (text === undefined) throw new Error(`File not found: ${fileName}`);
  return text;
};

/** Keeps the files in IndexedDB, because a bundle is too close to the localStorage quota. */
export const bundleStore = {
  listFiles: () => keys(),
  readFile,
  writeFile: (fileName, text) => set(fileName, text),
  renameFile: async (fromName, toName) => {
    await set(toName, await readFile(fromName));
    await del(fromName);
  },
  deleteFile: (fileName) => del(fileName),
};
