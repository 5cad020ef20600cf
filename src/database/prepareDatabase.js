import { MIGRATIONS } from './migrations.js';

/** Configures the connection and applies each pending migration in its own transaction. */
export const prepareDatabase = async (database, migrations = MIGRATIONS) => {
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');

  const { user_version: storedVersion } = await database.getFirstAsync('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new Error(`Database version ${storedVersion} is newer than the supported version ${migrations.length}`);
  }

  for (let version = storedVersion; version < migrations.length; version += 1) {
    await database.withTransactionAsync(async () => {
      await database.execAsync(migrations[version]);
      await database.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
  return database;
};
