import { prepareDatabase } from '../../src/database/prepareDatabase.js';
import { createFakeDatabase } from '../fakes/database.js';

export const createMigratedDatabase = async () => prepareDatabase(await createFakeDatabase());

export const countRows = async (database, tableName) =>
  (await database.getFirstAsync(`SELECT COUNT(*) AS rowCount FROM ${tableName}`)).rowCount;

/** SQLite rejects every write while `action` runs. */
export const failWritesDuring = async (database, action) => {
  await database.execAsync('PRAGMA query_only = ON');
  await action();
  await database.execAsync('PRAGMA query_only = OFF');
};
