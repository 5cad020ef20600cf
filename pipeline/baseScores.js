import { object } from 'yup';
import { MAX_SCORE, TYPICAL_SCORE } from '../src/domain/bundleFormat.js';
import { getMedian } from '../src/domain/collections.js';
import { createRecordSchema, integerSchema } from './schemas.js';

const MIN_RATED_GAME_COUNT = 100;
const PRIOR_GAME_COUNT = 300;
const SCORE_PER_PERCENTAGE_POINT = 5;

const sampleSchema = object({
  games: integerSchema.min(0),
  wins: integerSchema.min(0).when('games', ([games], schema) => (games >= 0 ? schema.max(games) : schema)),
});
const statisticsSchema = createRecordSchema(createRecordSchema(sampleSchema), { allowEmpty: false });

export const getAugmentStatisticsPath = (statisticsPath) => `${statisticsPath}/hero_augments.json`;

/** Returns `statistics[championId][augmentId] = { games, wins }`. */
export const readAugmentStatistics = (readSource, statisticsPath) =>
  readSource(getAugmentStatisticsPath(statisticsPath), statisticsSchema);

const getWinPercentage = ({ games, wins }) => (100 * wins) / games;

const getBaseScore = (sample, medianWinPercentage) => {
  const shrinkageFactor = sample.games / (sample.games + PRIOR_GAME_COUNT);
  const offset = SCORE_PER_PERCENTAGE_POINT * (getWinPercentage(sample) - medianWinPercentage) * shrinkageFactor;
  return Math.min(MAX_SCORE, Math.max(0, Math.round(TYPICAL_SCORE + offset)));
};

/** Maps one champion's `{ augmentId, games, wins }` samples to `{ augmentId, baseScore }`, omitting small samples. */
export const calculateBaseScores = (samples) => {
  const ratedSamples = samples.filter((sample) => sample.games >= MIN_RATED_GAME_COUNT);
  const medianWinPercentage = getMedian(ratedSamples.map(getWinPercentage));
  return ratedSamples.map((sample) => ({
    augmentId: sample.augmentId,
    baseScore: getBaseScore(sample, medianWinPercentage),
  }));
};
