import { calculateBaseScores } from './baseScores.js';

const buildChampionRatings = (champion, augments, statisticsByAugmentId = {}) => {
  const samples = augments
    .filter((augment) => augment.id in statisticsByAugmentId)
    .map((augment) => ({ augmentId: augment.id, ...statisticsByAugmentId[augment.id] }));
  return calculateBaseScores(samples).map(({ augmentId, baseScore }) => ({
    championId: champion.id,
    augmentId,
    baseScore,
    reason: `${baseScore >= 50 ? 'In the better half' : 'In the weaker half'} of the augments for ${champion.name}`,
  }));
};

export const buildRatings = ({ champions, augments, statistics }) =>
  champions.flatMap((champion) => buildChampionRatings(champion, augments, statistics[champion.id]));
