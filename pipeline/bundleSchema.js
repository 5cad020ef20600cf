import { object, string } from 'yup';
import {
  AUGMENT_CATEGORIES,
  AUGMENT_TIERS,
  BUILD_STAGE_LEVELS,
  BUNDLE_SCHEMA_VERSION,
  CHAMPION_CLASSES,
  MAX_SCORE,
} from '../src/domain/bundleFormat.js';
import { championTagSchema, clauseSchema, createListSchema, integerSchema, numericIdSchema } from './schemas.js';

const MAX_DELTA = 15;

const textSchema = string().required().trim();
const urlSchema = textSchema.url();
const namedFields = { id: numericIdSchema, name: textSchema };
const aliasesSchema = createListSchema(textSchema);

/** Rejects unlisted fields, so that no win rate can reach the bundle: Riot's policy forbids showing them. */
const createRowsSchema = (fields) => createListSchema(object(fields).exact());

export const bundleSchema = object({
  schemaVersion: integerSchema.oneOf([BUNDLE_SCHEMA_VERSION]),
  version: textSchema,
  champions: createRowsSchema({
    ...namedFields,
    aliases: aliasesSchema,
    championClass: textSchema.oneOf(CHAMPION_CLASSES),
    portraitUrl: urlSchema,
  }).min(1),
  augments: createRowsSchema({
    ...namedFields,
    aliases: aliasesSchema,
    tier: textSchema.oneOf(AUGMENT_TIERS),
    category: textSchema.oneOf(AUGMENT_CATEGORIES),
    iconUrl: urlSchema,
  }).min(1),
  ratings: createRowsSchema({
    championId: numericIdSchema,
    augmentId: numericIdSchema,
    baseScore: integerSchema.min(0).max(MAX_SCORE),
    reason: clauseSchema,
  }).min(1),
  matchupModifiers: createRowsSchema({
    augmentId: numericIdSchema,
    enemyTag: championTagSchema,
    delta: integerSchema.min(-MAX_DELTA).max(MAX_DELTA),
    reasonFragment: clauseSchema,
  }),
  championTags: createRowsSchema({ championId: numericIdSchema, tags: createListSchema(championTagSchema) }),
  itemBuilds: createRowsSchema({
    championId: numericIdSchema,
    stages: createRowsSchema({
      level: integerSchema.oneOf(BUILD_STAGE_LEVELS),
      itemIds: createListSchema(numericIdSchema).min(1),
    }).length(BUILD_STAGE_LEVELS.length),
    swaps: createRowsSchema({
      enemyTag: championTagSchema,
      replaceItemId: numericIdSchema,
      withItemId: numericIdSchema,
    }),
  }).min(1),
  items: createRowsSchema({ ...namedFields, cost: integerSchema.min(0), iconUrl: urlSchema }),
}).exact();
