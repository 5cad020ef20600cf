import { calculateBaseScores, getAugmentStatisticsPath, readAugmentStatistics } from './baseScores.js';
import { createTableSchema } from './curatedTable.js';
import { buildReason } from './reasons.js';
import { clauseSchema } from './schemas.js';

const TABLE_FILE_NAME = 'augmentEffects.json';

/** A null effect marks a known augment that no source describes. */
const readEffects = (augments, readTable) => {
  const rows = readTable(TABLE_FILE_NAME, createTableSchema(augments, { effect: clauseSchema.nullable() }));
  return new Map(rows.map(({ id, effect }) => [id, effect]));
};

const buildChampionRatings = ({ champion, augments, statistics, effectsByAugmentId }) => {
  const samplesByAugmentId = statistics[champion.id] ?? {};
  const scores = calculateBaseScores(
    augments
      .filter(({ id }) => id in samplesByAugmentId)
      .map(({ id }) => ({ ...samplesByAugmentId[id], augmentId: id })),
  );
  return scores.map(({ augmentId, baseScore }) => {
    const rank = 1 + scores.filter((score) => score.baseScore > baseScore).length;
    const effect = effectsByAugmentId.get(augmentId);
    const reason = buildReason({ championName: champion.name, baseScore, rank, effect });
    return { championId: champion.id, augmentId, baseScore, reason };
  });
};

/** Warns about an augment without a table entry, a rated one without an effect, and a champion without ratings. */
export const buildRatings = ({ champions, augments, statisticsPath, readSource, readTable, reportWarning }) => {
  const statistics = readAugmentStatistics(readSource, statisticsPath);
  const effectsByAugmentId = readEffects(augments, readTable);
  const ratings = champions.flatMap((champion) =>
    buildChampionRatings({ champion, augments, statistics, effectsByAugmentId }),
  );

  const ratedAugmentIds = new Set(ratings.map(({ augmentId }) => augmentId));
  augments
    .filter(({ id }) => !effectsByAugmentId.has(id) || (ratedAugmentIds.has(id) && !effectsByAugmentId.get(id)))
    .forEach(({ id, name }) => reportWarning(`${TABLE_FILE_NAME}: no effect for ${name} (${id})`));

  const ratedChampionIds = new Set(ratings.map(({ championId }) => championId));
  champions
    .filter(({ id }) => !ratedChampionIds.has(id))
    .forEach(({ id, name }) =>
      reportWarning(`${getAugmentStatisticsPath(statisticsPath)}: no ratings for ${name} (${id})`),
    );

  return ratings;
};
