const MIN_COMPARABLE_GAME_COUNT = 20;

/** Returns a whole percentage, or `null` for no games. */
export const getWinRatePercent = ({ winCount, gameCount }) =>
  gameCount === 0 ? null : Math.round((100 * winCount) / gameCount);

export const isSampleTooSmall = ({ followed, notFollowed }) =>
  Math.min(followed.gameCount, notFollowed.gameCount) < MIN_COMPARABLE_GAME_COUNT;
