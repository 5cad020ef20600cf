/** `files` maps each file name to its text, and `writes` lists every `{ fileName, text }` that was written. */
export const createFakeBundleStore = () => {
  const files = new Map();
  const writes = [];

  const getText = (fileName) => {
    if (!files.has(fileName)) throw new Error(`File not found: ${fileName}`);
    return files.get(fileName);
  };

  return {
    files,
    writes,
    listFiles: async () => [...files.keys()],
    readFile: async (fileName) => getText(fileName),
    writeFile: async (fileName, text) => {
      writes.push({ fileName, text });
      files.set(fileName, text);
    },
    renameFile: async (fromName, toName) => {
      files.set(toName, getText(fromName));
      files.delete(fromName);
    },
    deleteFile: async (fileName) => {
      files.delete(fileName);
    },
  };
};
