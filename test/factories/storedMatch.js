import { randomUUID } from 'node:crypto';
import { insertMatch, updateResult } from '../../src/database/matches.js';
import { insertRound, updateChosenAugment } from '../../src/database/rounds.js';
import { rankOffer } from '../../src/domain/advice/ranking.js';
import { createGameData } from './bundle.js';
import { createRoster } from './roster.js';

/** Jinx's ratings. Soul Siphon has none. */
export const BASE_SCORES = { goredrink: 80, deft: 70, erosion: 60, giantslayer: 55, zealot: 40, dualwield: 30 };

export const FOLLOWED_ROUND = { chosenId: 'deft' };
export const NOT_FOLLOWED_ROUND = { chosenId: 'zealot' };
export const UNMARKED_ROUND = { chosenId: null };

export const ACTIVE_MATCH = { result: null };

const gameData = createGameData({ baseScores: BASE_SCORES });

export const createRankedOffer = (offered = ['zealot', 'deft', 'erosion']) => ({
  offered,
  ranking: rankOffer(offered, createRoster(), gameData),
});

/** Resolves to the id of the round. A second round at one `roundIndex` is a reroll. */
export const seedRound = async (database, matchId, { id = randomUUID(), roundIndex = 0, offered, chosenId } = {}) => {
  await insertRound(database, { id, createdAt: Date.now(), matchId, roundIndex, ...createRankedOffer(offered) });
  if (chosenId) await updateChosenAugment(database, { roundId: id, augmentId: chosenId });
  return id;
};

/** Resolves to the id of the match, which is active unless it has a `result`. Other options override the roster. */
export const seedMatch = async (database, options = {}) => {
  const { id = randomUUID(), createdAt = Date.now(), result, rounds = [], ...rosterOverrides } = options;
  await insertMatch(database, { id, createdAt, patch: gameData.version, roster: createRoster(rosterOverrides) });
  for (const [roundIndex, round] of rounds.entries()) await seedRound(database, id, { roundIndex, ...round });
  if (result) await updateResult(database, { matchId: id, result });
  return id;
};

export const seedMatches = async (database, matches) => {
  for (const match of matches) await seedMatch(database, match);
};
