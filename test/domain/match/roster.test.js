import {
  convertLineupToRoster,
  convertRosterToLineup,
  createLineup,
  getRowSlotIndexes,
} from '../../../src/domain/match/roster.js';
import { ALLY_NAMES, createId, ENEMY_NAMES } from '../../factories/bundle.js';
import { createRoster } from '../../factories/roster.js';

const championIds = [...ALLY_NAMES, ...ENEMY_NAMES].map(createId);

it('starts a lineup with ten unread slots and no player', () => {
  expect(createLineup()).toEqual({ championIds: Array(10).fill(null), myIndex: null });
});

it('puts slots 5 to 9 in the bottom row', () => {
  expect(getRowSlotIndexes(1)).toEqual([5, 6, 7, 8, 9]);
});

it.each([
  [4, 'zed', ['ahri', 'garen', 'jinx', 'thresh'], ['malphite', 'sion', 'leona', 'lux', 'soraka']],
  [5, 'malphite', ['sion', 'leona', 'lux', 'soraka'], ['ahri', 'garen', 'jinx', 'thresh', 'zed']],
])('makes the row opposite slot %i the opponents', (myIndex, myChampionId, allyIds, enemyIds) => {
  expect(convertLineupToRoster({ championIds, myIndex })).toEqual({ myChampionId, allyIds, enemyIds });
});

it("keeps allies and opponents who have the player's champion", () => {
  expect(convertLineupToRoster({ championIds: Array(10).fill('jinx'), myIndex: 2 })).toEqual({
    myChampionId: 'jinx',
    allyIds: Array(4).fill('jinx'),
    enemyIds: Array(5).fill('jinx'),
  });
});

it('converts a roster to a lineup and back without a change', () => {
  expect(convertLineupToRoster(convertRosterToLineup(createRoster()))).toEqual(createRoster());
});
