import { BUNDLE_SCHEMA_VERSION } from '../src/domain/bundleFormat.js';
import { buildAugments } from './augments.js';
import { validateBundle } from './bundleValidation.js';
import { buildChampions } from './champions.js';
import { buildChampionTags } from './championTags.js';
import { buildItemData } from './items/index.js';
import { buildMatchupModifiers } from './matchupModifiers.js';
import { buildRatings } from './ratings.js';
import { readRelease } from './release.js';
import { createSourceReader } from './sourceReader.js';

/** Returns a validated bundle. `reportWarning(message)` receives each gap that a default fills. */
export const buildBundle = ({ sourceDirectory, tableDirectory, reportWarning }) => {
  const readSource = createSourceReader(sourceDirectory);
  const readTable = createSourceReader(tableDirectory);
  const release = readRelease(sourceDirectory, readSource);
  const champions = buildChampions(readSource, release);
  const augments = buildAugments(readSource, release);
  const inputs = { ...release, champions, augments, readSource, readTable, reportWarning };
  const { itemBuilds, items } = buildItemData(inputs);

  const bundle = {
    schemaVersion: BUNDLE_SCHEMA_VERSION,
    version: release.version,
    champions,
    augments,
    ratings: buildRatings(inputs),
    matchupModifiers: buildMatchupModifiers(inputs),
    championTags: buildChampionTags(inputs),
    itemBuilds,
    items,
  };
  validateBundle(bundle);
  return bundle;
};
