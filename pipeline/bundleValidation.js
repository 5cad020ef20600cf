import { formatReason } from '../src/domain/advice/reason.js';
import { createGameDataIndex } from '../src/domain/gameDataIndex.js';
import { toNameKey } from '../src/domain/names/normalization.js';
import { bundleSchema } from './bundleSchema.js';
import { findDuplicate } from './duplicates.js';

const MAX_REASON_LINE_LENGTH = 110;

const KEY_FIELDS_BY_TABLE = {
  champions: ['id'],
  augments: ['id'],
  items: ['id'],
  ratings: ['championId', 'augmentId'],
  matchupModifiers: ['augmentId', 'enemyTag'],
  championTags: ['championId'],
  itemBuilds: ['championId'],
};

const assertUniqueKeys = (bundle) => {
  for (const [tableName, keyFields] of Object.entries(KEY_FIELDS_BY_TABLE)) {
    const keys = bundle[tableName].map((row) => keyFields.map((field) => `${field} ${row[field]}`).join(' and '));
    const duplicateKey = findDuplicate(keys);
    if (duplicateKey) throw new Error(`${tableName} has two rows with ${duplicateKey}`);
  }
};

const assertKnownIds = (tableName, rows, field, getEntity) => {
  const unknownId = rows.flatMap((row) => row[field]).find((id) => !getEntity(id));
  if (unknownId) throw new Error(`${tableName}.${field} refers to the unknown id ${unknownId}`);
};

const assertReferences = (bundle, { getChampion, getAugment, getItem }) => {
  const stages = bundle.itemBuilds.flatMap((build) => build.stages);
  const swaps = bundle.itemBuilds.flatMap((build) => build.swaps);
  assertKnownIds('ratings', bundle.ratings, 'championId', getChampion);
  assertKnownIds('ratings', bundle.ratings, 'augmentId', getAugment);
  assertKnownIds('matchupModifiers', bundle.matchupModifiers, 'augmentId', getAugment);
  assertKnownIds('championTags', bundle.championTags, 'championId', getChampion);
  assertKnownIds('itemBuilds', bundle.itemBuilds, 'championId', getChampion);
  assertKnownIds('itemBuilds.stages', stages, 'itemIds', getItem);
  assertKnownIds('itemBuilds.swaps', swaps, 'replaceItemId', getItem);
  assertKnownIds('itemBuilds.swaps', swaps, 'withItemId', getItem);
};

/** Compares normalized names, as the scanner does: it could never resolve a name that two entities claim. */
const assertUnambiguousNames = (entities) => {
  const ownersByNameKey = new Map();
  for (const entity of entities) {
    for (const name of [entity.name, ...entity.aliases]) {
      const nameKey = toNameKey(name);
      const owner = ownersByNameKey.get(nameKey) ?? entity;
      if (owner !== entity) {
        throw new Error(`"${name}" names both ${owner.name} (${owner.id}) and ${entity.name} (${entity.id})`);
      }
      ownersByNameKey.set(nameKey, entity);
    }
  }
};

const assertReasonLengths = (ratings, { getModifiers }) => {
  for (const { augmentId, reason } of ratings) {
    const lines = [
      formatReason(reason),
      ...getModifiers(augmentId).map(({ reasonFragment }) => formatReason(reason, reasonFragment)),
    ];
    const longLine = lines.find((line) => line.length > MAX_REASON_LINE_LENGTH);
    if (longLine) {
      throw new Error(
        `a reason of augment ${augmentId} has ${longLine.length} characters, above ${MAX_REASON_LINE_LENGTH}: "${longLine}"`,
      );
    }
  }
};

/** Throws on the first violation. */
export const validateBundle = (bundle) => {
  try {
    bundleSchema.validateSync(bundle, { strict: true });
    const gameData = createGameDataIndex(bundle);
    assertUniqueKeys(bundle);
    assertReferences(bundle, gameData);
    assertUnambiguousNames(bundle.champions);
    assertUnambiguousNames(bundle.augments);
    assertReasonLengths(bundle.ratings, gameData);
  } catch (error) {
    throw new Error(`Invalid bundle: ${error.message}`, { cause: error });
  }
};
