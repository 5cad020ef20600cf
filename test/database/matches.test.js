import { updateHelpAnswer } from '../../src/database/flags.js';
import {
  deleteMatch,
  finishMatch,
  getActiveMatch,
  getMatch,
  insertMatch,
  updateRoster,
} from '../../src/database/matches.js';
import { createRoster } from '../factories/roster.js';
import { FOLLOWED_ROUND, seedMatch, UNMARKED_ROUND } from '../factories/storedMatch.js';
import { createMigratedDatabase } from '../support/database.js';

let database;

beforeEach(async () => {
  database = await createMigratedDatabase();
});

it('reads back a new match as active, with no result and no rounds', async () => {
  await insertMatch(database, { id: 'match', createdAt: 1_800_000_000_123, patch: '26.20', roster: createRoster() });

  expect(await getActiveMatch(database)).toEqual({
    ...createRoster(),
    id: 'match',
    createdAt: 1_800_000_000_123,
    patch: '26.20',
    status: 'active',
    result: null,
    rounds: [],
  });
});

it('returns null for an unknown id', async () => {
  expect(await getMatch(database, 'missing')).toBeNull();
});

it.each(["'); DROP TABLE matches; --", '"$id" ? \\ %', '007', 'Kai’Sa 卡莎'])('stores %s as text', async (text) => {
  const roster = createRoster({ myChampionId: text, allyIds: Array(4).fill(text) });

  await insertMatch(database, { id: text, createdAt: 0, patch: text, roster });

  expect(await getMatch(database, text)).toMatchObject({ id: text, patch: text, ...roster });
});

it('updates the roster of one match only', async () => {
  const otherId = await seedMatch(database, { result: 'win' });
  const matchId = await seedMatch(database);

  await updateRoster(database, { matchId, roster: createRoster({ myChampionId: 'kaisa' }) });

  expect((await getMatch(database, matchId)).myChampionId).toBe('kaisa');
  expect((await getMatch(database, otherId)).myChampionId).toBe('jinx');
});

it('deletes a match with its current and superseded rounds, and nothing else', async () => {
  await seedMatch(database, { id: 'kept', result: 'win', rounds: [FOLLOWED_ROUND] });
  await seedMatch(database, { id: 'deleted', rounds: [{ roundIndex: 0 }, { roundIndex: 0 }] });

  await deleteMatch(database, 'deleted');

  expect(await database.getAllAsync('SELECT match_id FROM rounds')).toEqual([{ match_id: 'kept' }]);
});

describe('the schema rejects', () => {
  it('a second active match', async () => {
    await seedMatch(database);

    await expect(seedMatch(database)).rejects.toThrow('UNIQUE constraint failed: matches.status');
  });

  it.each([
    ['three allies', { allyIds: ['ahri', 'garen', 'zed'] }],
    ['six opponents', { enemyIds: Array(6).fill('lux') }],
    ['an unknown result', { result: 'draw' }],
  ])('%s', async (_, match) => {
    await expect(seedMatch(database, match)).rejects.toThrow('CHECK constraint failed');
  });

  it('an unknown help answer', async () => {
    await expect(updateHelpAnswer(database, 'maybe')).rejects.toThrow('CHECK constraint failed');
  });
});

describe('finishMatch', () => {
  const finishNewMatch = async (result, rounds) => {
    const matchId = await seedMatch(database, { rounds });
    return (await finishMatch(database, { matchId, result })).shouldShowHelpPrompt;
  };

  it('finishes the match, so that none is active', async () => {
    const matchId = await seedMatch(database);

    await finishMatch(database, { matchId, result: 'loss' });

    expect(await getMatch(database, matchId)).toMatchObject({ status: 'finished', result: 'loss' });
    expect(await getActiveMatch(database)).toBeNull();
  });

  it('reserves the help prompt for the first win that has a round', async () => {
    expect(await finishNewMatch('loss', [FOLLOWED_ROUND])).toBe(false);
    expect(await finishNewMatch('win', [])).toBe(false);
    expect(await finishNewMatch('win', [UNMARKED_ROUND])).toBe(true);
    expect(await finishNewMatch('win', [FOLLOWED_ROUND])).toBe(false);
  });

  it('keeps the match active when the help flag cannot be written', async () => {
    await database.execAsync("CREATE TRIGGER fail BEFORE UPDATE ON app_flags BEGIN SELECT RAISE(ABORT, 'full'); END");

    await expect(finishNewMatch('win', [FOLLOWED_ROUND])).rejects.toThrow('full');

    expect(await getActiveMatch(database)).toMatchObject({ result: null });
  });
});
