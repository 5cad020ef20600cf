import fc from 'fast-check';
import { getHistorySummary, listHistoryPage } from '../../src/database/history.js';
import { seedMatches } from '../factories/storedMatch.js';
import { createMigratedDatabase } from '../support/database.js';

const RUN_OPTIONS = { seed: 2624, numRuns: 40 };
const TOP_ID = 'deft';

// A repeated `roundIndex` is a reroll.
const roundsArbitrary = fc.array(
  fc.record({ roundIndex: fc.nat(4), chosenId: fc.constantFrom(TOP_ID, TOP_ID, 'zealot', null) }),
  { maxLength: 6 },
);

const historyArbitrary = fc.record({
  finishedMatches: fc
    .array(fc.record({ result: fc.constantFrom('win', 'loss'), rounds: roundsArbitrary }), {
      maxLength: 45,
      size: 'max',
    })
    .map((matches) => matches.map((match, index) => ({ ...match, id: `match-${index}`, createdAt: 1000 - index }))),
  activeMatches: fc.array(fc.record({ rounds: roundsArbitrary }), { maxLength: 1 }),
});

const recountGame = ({ id, result, rounds }) => {
  const lastChoiceByIndex = new Map(rounds.map(({ roundIndex, chosenId }) => [roundIndex, chosenId]));
  const chosenIds = [...lastChoiceByIndex.values()].filter(Boolean);
  const followedRoundCount = chosenIds.filter((chosenId) => chosenId === TOP_ID).length;
  return { id, result, countedRoundCount: chosenIds.length, followedRoundCount };
};

const FILTERS = {
  all: () => true,
  followed: (game) => game.countedRoundCount > 0 && game.followedRoundCount === game.countedRoundCount,
  notFollowed: (game) => game.followedRoundCount < game.countedRoundCount,
};

const recountRecord = (games) => ({
  gameCount: games.length,
  winCount: games.filter(({ result }) => result === 'win').length,
});

/** Calls `assertHistory(database, recountedGames)` for each generated history. */
const checkHistories = async (assertHistory) => {
  const database = await createMigratedDatabase();
  const property = fc.asyncProperty(historyArbitrary, async ({ finishedMatches, activeMatches }) => {
    await database.execAsync('DELETE FROM matches');
    await seedMatches(database, [...finishedMatches, ...activeMatches]);
    await assertHistory(database, finishedMatches.map(recountGame));
  });
  await fc.assert(property, RUN_OPTIONS);
};

it('gives the same summary as a plain recount', () =>
  checkHistories(async (database, games) => {
    expect(await getHistorySummary(database)).toEqual({
      gameCount: games.length,
      followed: recountRecord(games.filter(FILTERS.followed)),
      notFollowed: recountRecord(games.filter(FILTERS.notFollowed)),
    });
  }));

it.each(Object.keys(FILTERS))('lists the same games and counts as a plain recount under the filter %s', (filter) =>
  checkHistories(async (database, games) => {
    const pages = await Promise.all([0, 1].map((pageIndex) => listHistoryPage(database, { filter, pageIndex })));

    expect(pages.flat()).toMatchObject(games.filter(FILTERS[filter]));
  }),
);
