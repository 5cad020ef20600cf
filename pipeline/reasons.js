import { GOOD_FIT_MIN_SCORE } from '../src/domain/bundleFormat.js';

const BEST_MAX_RANK = 3;
const EXCELLENT_MIN_SCORE = 72;
const STRONG_MIN_SCORE = 62;
const GOOD_MIN_SCORE = 55;
const SLIGHTLY_WEAK_MIN_SCORE = 38;

const getVerdict = ({ championName, baseScore, rank }) => {
  if (baseScore >= STRONG_MIN_SCORE && rank <= BEST_MAX_RANK) return `One of ${championName}'s best`;
  if (baseScore >= EXCELLENT_MIN_SCORE) return `Excellent on ${championName}`;
  if (baseScore >= STRONG_MIN_SCORE) return `Strong on ${championName}`;
  if (baseScore >= GOOD_MIN_SCORE) return `Good on ${championName}`;
  if (baseScore >= GOOD_FIT_MIN_SCORE) return `Average on ${championName}`;
  if (baseScore >= SLIGHTLY_WEAK_MIN_SCORE) return `A bit weak on ${championName}`;
  return `Weak on ${championName}`;
};

/**
 * `rank` is 1 for the champion's highest base score; `effect` is optional. The verdict comes first so that the
 * app's ", and <fragment>" continues the effect, which keeps the sentence coherent after a negative verdict.
 */
export const buildReason = ({ championName, baseScore, rank, effect }) => {
  const verdict = getVerdict({ championName, baseScore, rank });
  if (!effect) return verdict;
  return baseScore >= GOOD_FIT_MIN_SCORE ? `${verdict}: ${effect}` : `${verdict}, but ${effect}`;
};
