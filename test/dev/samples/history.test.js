import { countPlayedMatches, insertSampleHistory } from '../../../dev/samples/history.mjs';
import { getHistorySummary } from '../../../src/database/history.js';
import { getActiveMatch, insertMatch } from '../../../src/database/matches.js';
import { prepareDatabase } from '../../../src/database/prepareDatabase.js';
import { createRoster } from '../../factories/roster.js';
import { createFakeDatabase } from '../../fakes/database.js';
import { gameData } from './fixtures.js';

const NOW_MS = Date.UTC(2027, 0, 8);

let database;

const seedHistory = () => insertSampleHistory(database, gameData, NOW_MS);

beforeEach(async () => {
  database = await prepareDatabase(await createFakeDatabase());
  await insertMatch(database, { id: 'played', createdAt: NOW_MS, patch: '26.24', roster: createRoster() });
  await seedHistory();
});

it('adds both followed and not followed matches', async () => {
  expect(await getHistorySummary(database)).toEqual({
    gameCount: 24,
    followed: { gameCount: 13, winCount: 7 },
    notFollowed: { gameCount: 11, winCount: 5 },
  });
});

it('replaces the sample matches on a second call', async () => {
  await seedHistory();

  expect(await getHistorySummary(database)).toMatchObject({ gameCount: 24 });
});

it('keeps the active match', async () => {
  expect(await getActiveMatch(database)).toMatchObject({ id: 'played', result: null });
});

it('excludes the sample matches from the played count', async () => {
  expect(await countPlayedMatches(database)).toBe(1);
});
