import { getReason } from './reason.js';
import { rankRatedAugments } from './scoring.js';

/** Returns the champion's `limit` highest-scoring rated augments of `tier` against the roster's opponents. */
export const getBestAugments = ({ tier, limit }, roster, gameData) =>
  rankRatedAugments(tier, roster, gameData)
    .slice(0, limit)
    .map((rankedAugment) => ({
      augmentId: rankedAugment.augmentId,
      score: rankedAugment.score,
      reason: getReason(rankedAugment, roster, gameData),
    }));
