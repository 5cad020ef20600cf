import { averageBy } from '../collections.js';
import { rankRatedAugments } from './scoring.js';

/**
 * A card came from a reroll when an earlier offer had its position but not the card. The comparison ignores order,
 * because manual selection can list the same cards in another order.
 */
const isRerollUsed = (augmentId, position, supersededOffers) =>
  supersededOffers.some((offer) => position < offer.length && !offer.includes(augmentId));

/** Compares the top score with the mean of max(new card, second card) over the cards that a reroll can draw. */
const isTopWorthRerolling = ([topAugment, secondAugment], excludedIds, roster, gameData) => {
  const tier = gameData.getAugment(topAugment.augmentId)?.tier;
  const candidates = rankRatedAugments(tier, roster, gameData).filter(
    ({ augmentId }) => !excludedIds.includes(augmentId),
  );
  if (candidates.length === 0) return false;
  const expectedBestScore = averageBy(candidates, ({ score }) => Math.max(score, secondAugment.score));
  return expectedBestScore > topAugment.score;
};

/**
 * Returns 'keep', 'safeToReroll', 'worthRerolling' or 'rerollUsed' for each position of `offered`.
 * `supersededOffers` holds the augment ids of each earlier offer of this round; `ownedAugmentIds` were taken in
 * earlier rounds. A reroll draws from neither.
 */
export const getRerollAdvice = (
  { offered, rankedAugments, supersededOffers, ownedAugmentIds = [] },
  roster,
  gameData,
) => {
  const topId = rankedAugments[0].augmentId;
  const rerollableIds = offered.filter((augmentId, position) => !isRerollUsed(augmentId, position, supersededOffers));
  const isOnlyTopRerollable = rerollableIds.length === 1 && rerollableIds[0] === topId;
  const excludedIds = [...offered, ...supersededOffers.flat(), ...ownedAugmentIds];
  const shouldRerollTop = isOnlyTopRerollable && isTopWorthRerolling(rankedAugments, excludedIds, roster, gameData);

  return offered.map((augmentId) => {
    if (augmentId === topId) return shouldRerollTop ? 'worthRerolling' : 'keep';
    return rerollableIds.includes(augmentId) ? 'safeToReroll' : 'rerollUsed';
  });
};
