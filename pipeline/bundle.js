import { BUNDLE_SCHEMA_VERSION } from '../src/domain/bundleFormat.js';
import { buildAugments } from './augments.js';
import { readAugmentStatistics } from './baseScores.js';
import { buildChampions } from './champions.js';
import { buildRatings } from './ratings.js';
import { readRelease } from './release.js';
import { createSourceReader } from './sourceReader.js';

export const buildBundle = (sourceDirectory) => {
  const readSource = createSourceReader(sourceDirectory);
  const release = readRelease(sourceDirectory, readSource);
  const champions = buildChampions(readSource, release);
  const augments = buildAugments(readSource, release);
  return {
    schemaVersion: BUNDLE_SCHEMA_VERSION,
    version: release.version,
    champions,
    augments,
    ratings: buildRatings({ champions, augments, statistics: readAugmentStatistics(readSource, release) }),
    matchupModifiers: [],
    championTags: [],
    itemBuilds: [],
    items: [],
  };
};
