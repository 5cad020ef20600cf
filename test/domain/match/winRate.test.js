import { getWinRatePercent, isSampleTooSmall } from '../../../src/domain/match/winRate.js';

it.each([
  [0, 0, null],
  [0, 4, 0],
  [1, 3, 33],
  [2, 3, 67],
])('the win rate of %i wins in %i games is %s', (winCount, gameCount, expectedPercent) => {
  expect(getWinRatePercent({ winCount, gameCount })).toBe(expectedPercent);
});

it.each([
  [19, 100, true],
  [100, 19, true],
  [20, 20, false],
])('isSampleTooSmall for %i followed and %i other games is %s', (followedCount, notFollowedCount, expected) => {
  const summary = { followed: { gameCount: followedCount }, notFollowed: { gameCount: notFollowedCount } };

  expect(isSampleTooSmall(summary)).toBe(expected);
});
