import { deleteMatch, getActiveMatch, insertMatch, updateResult } from '../../src/database/matches.js';
import { insertRound, listRounds, updateChosenAugment } from '../../src/database/rounds.js';
import { rankOffer } from '../../src/domain/advice/ranking.js';
import { MIN_OFFER_SIZE } from '../../src/domain/gameRules.js';
import { convertLineupToRoster } from '../../src/domain/match/roster.js';
import { createSampleLineup } from './lineup.mjs';
import { createSampleOffer } from './offer.mjs';
import { getRandomFraction } from './random.mjs';

const ID_PREFIX = 'sample-';
const MATCH_COUNT = 24;
const MATCHES_PER_DAY = 3;
const ROUND_COUNT = 4;
const MATCH_INTERVAL_MS = 35 * 60 * 1000;
const DAY_MS = 24 * 60 * 60 * 1000;
const FOLLOW_PROBABILITY = 0.85;
const WIN_PROBABILITY = 0.55;

const insertSampleRound = async (database, gameData, match, roundIndex) => {
  const id = `${match.id}-${roundIndex}`;
  const offered = createSampleOffer({ match, roundIndex, cardCount: MIN_OFFER_SIZE }, gameData);
  const ranking = rankOffer(offered, match, gameData);
  const { augmentId } = ranking.rankedAugments[getRandomFraction(id) < FOLLOW_PROBABILITY ? 0 : 1];
  await insertRound(database, { id, createdAt: match.createdAt, matchId: match.id, roundIndex, offered, ranking });
  await updateChosenAugment(database, { roundId: id, augmentId });
};

const insertSampleMatch = async (database, gameData, { id, createdAt, roster }) => {
  await deleteMatch(database, id);
  await insertMatch(database, { id, createdAt, patch: gameData.version, roster });
  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
    const rounds = await listRounds(database, id);
    await insertSampleRound(database, gameData, { id, createdAt, ...roster, rounds }, roundIndex);
  }
  await updateResult(database, { matchId: id, result: getRandomFraction(id) < WIN_PROBABILITY ? 'win' : 'loss' });
};

const insertSampleMatches = async (database, gameData, nowMs) => {
  // Each match is inserted as active and the schema allows only one, so the player's match has a result meanwhile.
  const activeMatch = await getActiveMatch(database);
  if (activeMatch) await updateResult(database, { matchId: activeMatch.id, result: 'loss' });
  for (let index = 0; index < MATCH_COUNT; index += 1) {
    const ageMs = Math.floor(index / MATCHES_PER_DAY) * DAY_MS + (1 + (index % MATCHES_PER_DAY)) * MATCH_INTERVAL_MS;
    // Negative indexes keep these lineups distinct from the camera's.
    const roster = convertLineupToRoster(createSampleLineup(-1 - index, gameData));
    const id = `${ID_PREFIX}${MATCH_COUNT - 1 - index}`;
    await insertSampleMatch(database, gameData, { id, createdAt: nowMs - ageMs, roster });
  }
  if (activeMatch) await updateResult(database, { matchId: activeMatch.id, result: null });
};

/** Adds finished matches from the days before `nowMs`, in one transaction. A second call replaces them. */
export const insertSampleHistory = (database, gameData, nowMs) => {
  // insertRound starts a transaction of its own, and SQLite does not nest them.
  const transaction = Object.assign(Object.create(database), {
    withTransactionAsync: (runStatements) => runStatements(),
  });
  return database.withTransactionAsync(() => insertSampleMatches(transaction, gameData, nowMs));
};

/** Counts the stored matches other than the sample history. */
export const countPlayedMatches = async (database) => {
  const row = await database.getFirstAsync('SELECT COUNT(*) AS count FROM matches WHERE id NOT LIKE ?', [
    `${ID_PREFIX}%`,
  ]);
  return row.count;
};
