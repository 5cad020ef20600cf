import { createRange } from '../collections.js';
import { TEAM_SIZE } from '../gameRules.js';

/**
 * A lineup is the loading screen's view of a match: `championIds` holds the top row, then the bottom row, with `null`
 * for an unread slot, and `myIndex` is the player's slot or `null`.
 */
export const createLineup = (championIds = Array(2 * TEAM_SIZE).fill(null)) => ({ championIds, myIndex: null });

export const getRowIndex = (slotIndex) => Math.floor(slotIndex / TEAM_SIZE);

export const getRowSlotIndexes = (rowIndex) => createRange(rowIndex * TEAM_SIZE, (rowIndex + 1) * TEAM_SIZE - 1);

export const convertLineupToRoster = ({ championIds, myIndex }) => {
  const isInMyRow = (index) => getRowIndex(index) === getRowIndex(myIndex);
  return {
    myChampionId: championIds[myIndex],
    allyIds: championIds.filter((_, index) => isInMyRow(index) && index !== myIndex),
    enemyIds: championIds.filter((_, index) => !isInMyRow(index)),
  };
};

export const convertRosterToLineup = ({ myChampionId, allyIds, enemyIds }) => ({
  championIds: [myChampionId, ...allyIds, ...enemyIds],
  myIndex: 0,
});
