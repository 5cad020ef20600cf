/** Neither argument ends in punctuation; `reasonFragment` is optional. */
export const formatReason = (reason, reasonFragment) =>
  reasonFragment ? `${reason}, and ${reasonFragment}.` : `${reason}.`;

const findReasonFragment = ({ augmentId, adjustments }, gameData) => {
  const largestBonus = adjustments.find(({ delta }) => delta > 0);
  if (!largestBonus) return undefined;
  return gameData.getModifiers(augmentId).find(({ enemyTag }) => enemyTag === largestBonus.enemyTag).reasonFragment;
};

const formatUnratedReason = (championName, reasonFragment) => {
  const reason = `No data for ${championName} yet`;
  return formatReason(reasonFragment ? `${reason}, but ${reasonFragment}` : reason);
};

/** Returns the reason line of `rankedAugment`, an entry that `rankAugments` produced from the same `gameData`. */
export const getReason = (rankedAugment, { myChampionId }, gameData) => {
  const rating = gameData.getRating(myChampionId, rankedAugment.augmentId);
  const reasonFragment = findReasonFragment(rankedAugment, gameData);
  if (rating) return formatReason(rating.reason, reasonFragment);
  return formatUnratedReason(gameData.getChampion(myChampionId)?.name ?? 'this champion', reasonFragment);
};
