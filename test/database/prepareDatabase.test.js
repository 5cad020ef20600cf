import { getMatch } from '../../src/database/matches.js';
import { MIGRATIONS } from '../../src/database/migrations.js';
import { prepareDatabase } from '../../src/database/prepareDatabase.js';
import { FOLLOWED_ROUND, seedMatch } from '../factories/storedMatch.js';
import { countRows, createMigratedDatabase } from '../support/database.js';

const ADD_NOTE_COLUMN = 'ALTER TABLE matches ADD COLUMN note TEXT;';

let database;

const getVersion = async () => (await database.getFirstAsync('PRAGMA user_version')).user_version;

beforeEach(async () => {
  database = await createMigratedDatabase();
  await seedMatch(database, { id: 'match', result: 'win', rounds: [FOLLOWED_ROUND] });
});

it('migrates a new database to the latest version', async () => {
  expect(await getVersion()).toBe(MIGRATIONS.length);
});

it.each([
  ['a second launch', []],
  ['a later migration', [ADD_NOTE_COLUMN]],
])('keeps the data through %s', async (_, newMigrations) => {
  const expectedMatch = await getMatch(database, 'match');

  await prepareDatabase(database, [...MIGRATIONS, ...newMigrations]);

  expect(await getMatch(database, 'match')).toEqual(expectedMatch);
  expect(await getVersion()).toBe(MIGRATIONS.length + newMigrations.length);
});

describe('a failed migration', () => {
  beforeEach(async () => {
    const migrations = [...MIGRATIONS, ADD_NOTE_COLUMN, 'DELETE FROM matches; DROP TABLE missing;'];
    await expect(prepareDatabase(database, migrations)).rejects.toThrow('no such table: missing');
  });

  it('rolls back its own statements and keeps the migration before it', async () => {
    expect(await database.getAllAsync('SELECT id, note FROM matches')).toEqual([{ id: 'match', note: null }]);
    expect(await getVersion()).toBe(MIGRATIONS.length + 1);
  });

  it('runs on a later launch once it is corrected', async () => {
    await prepareDatabase(database, [...MIGRATIONS, ADD_NOTE_COLUMN, "UPDATE matches SET note = 'migrated';"]);

    expect(await database.getAllAsync('SELECT note FROM matches')).toEqual([{ note: 'migrated' }]);
  });
});

it('refuses a database from a newer release and leaves it unchanged', async () => {
  await database.execAsync('PRAGMA user_version = 99');

  await expect(prepareDatabase(database)).rejects.toThrow('Database version 99 is newer than the supported version');

  expect(await getVersion()).toBe(99);
  expect(await countRows(database, 'matches')).toBe(1);
});

it('enables foreign keys on a new connection to a database that needs no migration', async () => {
  await database.execAsync('PRAGMA foreign_keys = OFF');

  await prepareDatabase(database);

  expect(await database.getFirstAsync('PRAGMA foreign_keys')).toEqual({ foreign_keys: 1 });
});
