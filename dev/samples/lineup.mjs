import { TEAM_SIZE } from '../../src/domain/gameRules.js';
import { shuffleStrings } from './random.mjs';

/** Ahri, Garen, Jinx, Thresh and Zed against Malphite, Sion, Leona, Lux and Soraka. */
const FIRST_MATCH_CHAMPION_IDS = ['103', '86', '222', '412', '238', '54', '14', '89', '99', '16'];
const MY_SLOT_INDEX = 2;

export const createSampleLineup = (matchIndex, gameData) => {
  const allIds = gameData.champions.map((champion) => champion.id);
  const randomIds = shuffleStrings(allIds, `match ${matchIndex}`).slice(0, 2 * TEAM_SIZE);
  return { championIds: matchIndex === 0 ? FIRST_MATCH_CHAMPION_IDS : randomIds, myIndex: MY_SLOT_INDEX };
};
