import { claimHelpPrompt, isAnalyticsEnabled, updateAnalyticsEnabled } from '../../src/database/flags.js';
import { clearHistory, getHistorySummary, listHistoryPage } from '../../src/database/history.js';
import {
  FOLLOWED_ROUND,
  NOT_FOLLOWED_ROUND,
  seedMatch,
  seedMatches,
  UNMARKED_ROUND,
} from '../factories/storedMatch.js';
import { createMigratedDatabase } from '../support/database.js';

let database;

const listIds = async (filter, pageIndex = 0) =>
  (await listHistoryPage(database, { filter, pageIndex })).map(({ id }) => id);

beforeEach(async () => {
  database = await createMigratedDatabase();
});

it('summarizes an empty history as zeros', async () => {
  expect(await getHistorySummary(database)).toEqual({
    gameCount: 0,
    followed: { gameCount: 0, winCount: 0 },
    notFollowed: { gameCount: 0, winCount: 0 },
  });
});

it('counts neither an unmarked nor a superseded round', async () => {
  const rounds = [NOT_FOLLOWED_ROUND, UNMARKED_ROUND, { ...FOLLOWED_ROUND, roundIndex: 0 }];
  await seedMatch(database, { id: 'match', createdAt: 7, result: 'win', rounds });

  expect(await listHistoryPage(database, { filter: 'followed', pageIndex: 0 })).toEqual([
    { id: 'match', createdAt: 7, myChampionId: 'jinx', result: 'win', countedRoundCount: 1, followedRoundCount: 1 },
  ]);
});

describe('paging', () => {
  it('returns 30 matches a page, newest first', async () => {
    await seedMatches(
      database,
      Array.from({ length: 32 }, (_, index) => ({ id: `${index}`, createdAt: index, result: 'win' })),
    );

    expect(await listIds('all', 0)).toHaveLength(30);
    expect(await listIds('all', 1)).toEqual(['1', '0']);
    expect(await listIds('all', 2)).toEqual([]);
  });

  it('lists each match once when their times are equal', async () => {
    await seedMatches(database, Array(45).fill({ createdAt: 1, result: 'win' }));

    expect(new Set([...(await listIds('all', 0)), ...(await listIds('all', 1))]).size).toBe(45);
  });

  it('filters before it pages', async () => {
    await seedMatch(database, { id: 'oldest', createdAt: 0, result: 'win', rounds: [FOLLOWED_ROUND] });
    await seedMatches(database, Array(30).fill({ createdAt: 1, result: 'win' }));

    expect(await listIds('followed')).toEqual(['oldest']);
  });
});

describe('clearHistory', () => {
  it('deletes the finished matches and their rounds, and keeps the active match', async () => {
    await seedMatch(database, { result: 'win', rounds: [FOLLOWED_ROUND] });
    await seedMatch(database, { id: 'active', rounds: [FOLLOWED_ROUND] });

    await clearHistory(database);

    expect(await listIds('all')).toEqual([]);
    expect(await database.getAllAsync('SELECT match_id FROM rounds')).toEqual([{ match_id: 'active' }]);
  });

  it('keeps the flags', async () => {
    await updateAnalyticsEnabled(database, true);
    await claimHelpPrompt(database);

    await clearHistory(database);

    expect(await isAnalyticsEnabled(database)).toBe(true);
    expect(await claimHelpPrompt(database)).toBe(false);
  });
});
