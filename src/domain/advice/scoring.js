import { AUGMENT_TIERS, MAX_SCORE, TYPICAL_SCORE } from '../bundleFormat.js';
import { sumBy } from '../collections.js';
import { countEnemyTags } from './enemyTags.js';

const MIN_SCORE = 0;
const MAX_TOTAL_DELTA = 30;

const nameCollator = new Intl.Collator('en');

const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

const getAdjustments = (modifiers, enemyCounts) =>
  modifiers
    .filter(({ enemyTag }) => enemyCounts.has(enemyTag))
    .map(({ enemyTag, delta }) => {
      const enemyCount = enemyCounts.get(enemyTag);
      return { enemyTag, enemyCount, delta: delta * enemyCount };
    })
    .sort((first, second) => second.delta - first.delta);

const calculateScore = (baseScore, adjustments) => {
  const totalDelta = sumBy(adjustments, ({ delta }) => delta);
  const cappedDelta = clamp(totalDelta, -MAX_TOTAL_DELTA, MAX_TOTAL_DELTA);
  return Math.round(clamp(baseScore + cappedDelta, MIN_SCORE, MAX_SCORE));
};

/** An augment that the bundle lacks has a `tierIndex` of -1, so it loses every tie. */
const getTieBreakKeys = (augmentId, gameData) => {
  const augment = gameData.getAugment(augmentId);
  return { tierIndex: AUGMENT_TIERS.indexOf(augment?.tier), name: augment?.name ?? augmentId };
};

const compareByTierAndName = (firstId, secondId, gameData) => {
  const first = getTieBreakKeys(firstId, gameData);
  const second = getTieBreakKeys(secondId, gameData);
  return second.tierIndex - first.tierIndex || nameCollator.compare(first.name, second.name);
};

/**
 * Scores `augmentIds` and sorts them by descending score, then descending tier, then name.
 * An adjustment's `delta` is its total over the opponents; the largest comes first.
 */
export const rankAugments = (augmentIds, { myChampionId, enemyIds }, gameData) => {
  const enemyCounts = countEnemyTags(enemyIds, gameData);

  const scoreAugment = (augmentId) => {
    const rating = gameData.getRating(myChampionId, augmentId);
    const baseScore = rating?.baseScore ?? TYPICAL_SCORE;
    const adjustments = getAdjustments(gameData.getModifiers(augmentId), enemyCounts);
    const score = calculateScore(baseScore, adjustments);
    return { augmentId, score, baseScore, isRated: rating !== undefined, adjustments };
  };

  const compareByRank = (first, second) =>
    second.score - first.score || compareByTierAndName(first.augmentId, second.augmentId, gameData);

  return augmentIds.map(scoreAugment).sort(compareByRank);
};

/** Ranks every augment of `tier` that has a rating for the roster's champion. */
export const rankRatedAugments = (tier, roster, gameData) => {
  const augmentIds = gameData
    .getRatings(roster.myChampionId)
    .map(({ augmentId }) => augmentId)
    .filter((augmentId) => gameData.getAugment(augmentId).tier === tier);
  return rankAugments(augmentIds, roster, gameData);
};
