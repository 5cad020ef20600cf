import { correctRound, insertRound, listRounds, updateChosenAugment } from '../../src/database/rounds.js';
import { BASE_SCORES, createRankedOffer, seedMatch, seedRound } from '../factories/storedMatch.js';
import { createMigratedDatabase } from '../support/database.js';

const matchId = 'match';

let database;

const correctFirstRound = (offered) =>
  correctRound(database, { matchId, roundIndex: 0, ...createRankedOffer(offered) });

beforeEach(async () => {
  database = await createMigratedDatabase();
  await seedMatch(database, { id: matchId });
});

describe('insertRound', () => {
  it('stores the offer and its ranking, with booleans and text intact', async () => {
    const offered = ['1001', '007', '1e3'];
    const ranking = {
      rankedAugments: [{ augmentId: '007', score: 44 }],
      reason: 'Kai\'Sa\'s "best"; $reason -- 100%',
      closeCall: false,
      noGoodFit: true,
    };

    await insertRound(database, { id: 'round', createdAt: 0, matchId, roundIndex: 0, offered, ranking });

    expect(await listRounds(database, matchId)).toEqual([
      {
        ...ranking,
        id: 'round',
        index: 0,
        offered,
        topId: '007',
        chosenId: null,
        isFollowed: false,
        supersededOffers: [],
      },
    ]);
  });

  it('supersedes only the round at the same index, and keeps its offers oldest first', async () => {
    await seedRound(database, matchId, { id: 'c', offered: ['zealot', 'deft', 'erosion'], chosenId: 'deft' });
    await seedRound(database, matchId, { id: 'other', roundIndex: 1 });
    await seedRound(database, matchId, { id: 'b', offered: ['goredrink', 'deft', 'erosion'] });
    await seedRound(database, matchId, { id: 'a', offered: ['goredrink', 'deft', 'dualwield'] });

    expect(await listRounds(database, matchId)).toMatchObject([
      {
        id: 'a',
        chosenId: null,
        supersededOffers: [
          ['zealot', 'deft', 'erosion'],
          ['goredrink', 'deft', 'erosion'],
        ],
      },
      { id: 'other', supersededOffers: [] },
    ]);
  });

  it.each([2, 5])('rejects an offer of %i cards and keeps the round that it would supersede', async (cardCount) => {
    const id = await seedRound(database, matchId);
    const offered = Object.keys(BASE_SCORES).slice(0, cardCount);

    await expect(seedRound(database, matchId, { offered })).rejects.toThrow('CHECK constraint failed');

    expect(await listRounds(database, matchId)).toMatchObject([{ id, supersededOffers: [] }]);
  });

  it('rejects a round of an unknown match', async () => {
    await expect(seedRound(database, 'missing')).rejects.toThrow('FOREIGN KEY constraint failed');
  });

  it('keeps the old round on a full disk and stores the new one once there is space', async () => {
    const { offered, ranking } = createRankedOffer();
    const largeRanking = { ...ranking, reason: 'x'.repeat(100_000) };
    const reroll = { id: 'new', createdAt: 0, matchId, roundIndex: 0, offered, ranking: largeRanking };
    await seedRound(database, matchId, { id: 'old' });

    await database.execAsync('PRAGMA max_page_count = 1');
    await expect(insertRound(database, reroll)).rejects.toThrow();
    expect(await listRounds(database, matchId)).toMatchObject([{ id: 'old' }]);

    await database.execAsync('PRAGMA max_page_count = 1000');
    await insertRound(database, reroll);
    expect(await listRounds(database, matchId)).toMatchObject([{ id: 'new' }]);
  });
});

describe('correctRound', () => {
  it('rewrites the current round and leaves the superseded offer', async () => {
    await seedRound(database, matchId, { offered: ['zealot', 'deft', 'erosion'] });
    const id = await seedRound(database, matchId, { offered: ['dualwield', 'deft', 'erosion'] });

    await correctFirstRound(['goredrink', 'deft', 'erosion']);

    expect(await listRounds(database, matchId)).toMatchObject([
      { id, topId: 'goredrink', reason: 'Reason for goredrink.', supersededOffers: [['zealot', 'deft', 'erosion']] },
    ]);
  });

  it.each([
    ['keeps a choice that is still offered', 'deft', 'deft'],
    ['clears a choice that is no longer offered', 'zealot', null],
  ])('%s', async (_, chosenId, expectedChosenId) => {
    await seedRound(database, matchId, { chosenId });

    await correctFirstRound(['goredrink', 'deft', 'erosion']);

    expect(await listRounds(database, matchId)).toMatchObject([{ chosenId: expectedChosenId, isFollowed: false }]);
  });
});

describe('updateChosenAugment', () => {
  it.each([
    ['marks the top pick as followed', 'deft', { chosenId: 'deft', isFollowed: true }],
    ['marks another card as not followed', 'zealot', { chosenId: 'zealot', isFollowed: false }],
    ['ignores an augment outside the offer', 'goredrink', { chosenId: null }],
  ])('%s', async (_, augmentId, expectedRound) => {
    const roundId = await seedRound(database, matchId);

    await updateChosenAugment(database, { roundId, augmentId });

    expect(await listRounds(database, matchId)).toMatchObject([expectedRound]);
  });
});
