import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { showNotice, useDevStore } from '../devStore';

const DATABASE_NAME = 'snappick.db';

let databasePromise;

const addWriteFault = (database) =>
  Object.assign(Object.create(database), {
    runAsync: async (...parameters) => {
      if (useDevStore.getState().switches.shouldFailWrites) throw new Error('"Fail database writes" is on.');
      return database.runAsync(...parameters);
    },
  });

const handleOpenError = (error) => {
  showNotice({ tone: 'danger', message: 'The database opens in one tab only. Close any other tab and reload.' });
  throw error;
};

/** The app and the dev tools share one connection. */
export const openDatabase = () => {
  databasePromise ??= openDatabaseAsync(DATABASE_NAME).then(addWriteFault, handleOpenError);
  return databasePromise;
};

export const deleteDatabase = async () => {
  const database = await openDatabase();
  await database.closeAsync();
  await deleteDatabaseAsync(DATABASE_NAME);
};
