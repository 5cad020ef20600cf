import { createNameIndex } from './names/nameIndex.js';

const indexBy = (records, key) => new Map(records.map((record) => [record[key], record]));

const groupBy = (records, key) => {
  const groups = new Map();
  for (const record of records) {
    const group = groups.get(record[key]);
    if (group) group.push(record);
    else groups.set(record[key], [record]);
  }
  return groups;
};

/** Indexes a parsed bundle. A lookup of one record returns `undefined` for an id that the bundle lacks. */
export const createGameDataIndex = (bundle) => {
  const championsById = indexBy(bundle.champions, 'id');
  const augmentsById = indexBy(bundle.augments, 'id');
  const itemsById = indexBy(bundle.items, 'id');
  const tagsByChampionId = indexBy(bundle.championTags, 'championId');
  const buildsByChampionId = indexBy(bundle.itemBuilds, 'championId');
  const ratingsByChampionId = groupBy(bundle.ratings, 'championId');
  const modifiersByAugmentId = groupBy(bundle.matchupModifiers, 'augmentId');

  const getRatings = (championId) => ratingsByChampionId.get(championId) ?? [];

  return {
    version: bundle.version,
    champions: bundle.champions,
    augments: bundle.augments,
    championNameIndex: createNameIndex(bundle.champions),
    augmentNameIndex: createNameIndex(bundle.augments),
    getChampion: (championId) => championsById.get(championId),
    getAugment: (augmentId) => augmentsById.get(augmentId),
    getItem: (itemId) => itemsById.get(itemId),
    getChampionTags: (championId) => tagsByChampionId.get(championId)?.tags ?? [],
    getBaseBuild: (championId) => buildsByChampionId.get(championId),
    getRatings,
    getRating: (championId, augmentId) => getRatings(championId).find((rating) => rating.augmentId === augmentId),
    getModifiers: (augmentId) => modifiersByAugmentId.get(augmentId) ?? [],
  };
};
