import { object, string } from 'yup';
import { AUGMENT_CATEGORIES } from '../src/domain/bundleFormat.js';
import { toNameKey } from '../src/domain/names/normalization.js';
import { createListSchema, integerSchema } from './schemas.js';
import { getUpstreamUrl } from './upstream.js';

export const AUGMENT_LIST_PATH = 'communitydragon/v1/cherry-augments.json';

/** Lower ids belong to Arena, another game mode. */
const MIN_MAYHEM_AUGMENT_ID = 1000;
const ICON_PATH_PREFIX = '/lol-game-data/assets/';
const TIER_BY_RARITY = { kSilver: 'silver', kGold: 'gold', kPrismatic: 'prismatic' };
const DEFAULT_CATEGORY = 'general';

const isMayhemId = (augmentId) => augmentId >= MIN_MAYHEM_AUGMENT_ID;

const rowsSchema = createListSchema(
  object({
    id: integerSchema,
    augmentNameId: string().required(),
    nameTRA: string().defined(),
    augmentLargeIconPath: string().required(),
    rarity: string()
      .required()
      .when('id', { is: isMayhemId, then: (schema) => schema.oneOf(Object.keys(TIER_BY_RARITY)) }),
    augmentDisplayTags: createListSchema(string()),
  }),
).min(1);

/** A blank name or "???" normalizes to an empty string, which no scan can match. */
const hasReadableName = (row) => toNameKey(row.nameTRA) !== '';

const getCategory = (row) =>
  row.augmentDisplayTags
    .map((displayTag) => displayTag.replace(/^k/, '').toLowerCase())
    .find((category) => AUGMENT_CATEGORIES.includes(category)) ?? DEFAULT_CATEGORY;

/** Some cards print the name of their Arena counterpart ("Quest: Steel Your Heart"). */
const getAliases = (row, arenaRows) =>
  arenaRows
    .filter((arenaRow) => `ARAM_${arenaRow.augmentNameId}` === row.augmentNameId)
    .map((arenaRow) => arenaRow.nameTRA.trim())
    .filter((name) => toNameKey(name) !== toNameKey(row.nameTRA));

const getIconPath = (row) => `communitydragon/${row.augmentLargeIconPath.replace(ICON_PATH_PREFIX, '').toLowerCase()}`;

export const buildAugments = (readSource, release) => {
  const rows = readSource(AUGMENT_LIST_PATH, rowsSchema).filter(hasReadableName);
  const arenaRows = rows.filter((row) => !isMayhemId(row.id));
  return rows
    .filter((row) => isMayhemId(row.id))
    .sort((first, second) => first.id - second.id)
    .map((row) => ({
      id: String(row.id),
      name: row.nameTRA.trim(),
      aliases: getAliases(row, arenaRows),
      tier: TIER_BY_RARITY[row.rarity],
      category: getCategory(row),
      iconUrl: getUpstreamUrl(getIconPath(row), release.patch),
    }));
};
