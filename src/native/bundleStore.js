import { Directory, File, Paths } from 'expo-file-system';

// Not Paths.cache: the system purges it when storage is low, and the app must work offline.
const openBundleDirectory = () => {
  const directory = new Directory(Paths.document, 'game-data');
  directory.create({ idempotent: true });
  return directory;
};

const getFile = (fileName) => new File(openBundleDirectory(), fileName);

export const bundleStore = {
  listFiles: async () => {
    const files = openBundleDirectory().list();
    return files.map((file) => file.name);
  },
  readFile: async (fileName) => getFile(fileName).text(),
  writeFile: async (fileName, text) => getFile(fileName).write(text),
  renameFile: async (fromName, toName) => getFile(fromName).move(getFile(toName), { overwrite: true }),
  deleteFile: async (fileName) => getFile(fileName).delete(),
};
