import { BUNDLE_SCHEMA_VERSION } from '../../src/domain/bundleFormat.js';
import { createGameDataIndex } from '../../src/domain/gameDataIndex.js';

export const ALLY_NAMES = ['Ahri', 'Garen', 'Jinx', 'Thresh', 'Zed'];
export const ENEMY_NAMES = ['Malphite', 'Sion', 'Leona', 'Lux', 'Soraka'];
const OTHER_CHAMPION_NAMES = ["Kai'Sa", 'Dr. Mundo', 'Miss Fortune'];
const AUGMENT_NAMES = ['Deft', 'Erosion', 'Zealot', 'Goredrink', 'Giant Slayer', 'Dual Wield', 'Soul Siphon'];

/** Test ids are readable: "Giant Slayer" has the id "giantslayer". */
export const createId = (name) => name.toLowerCase().replace(/[^a-z0-9]/g, '');

export const createChampion = (name, overrides) => ({
  id: createId(name),
  name,
  aliases: [],
  championClass: 'mage',
  portraitUrl: `https://images.test/${createId(name)}.png`,
  ...overrides,
});

export const createAugment = (name, overrides) => ({
  id: createId(name),
  name,
  aliases: [],
  tier: 'silver',
  category: 'damage',
  iconUrl: `https://images.test/${createId(name)}.png`,
  ...overrides,
});

export const createItem = (name, overrides) => ({
  id: createId(name),
  name,
  cost: 3000,
  iconUrl: `https://images.test/${createId(name)}.png`,
  ...overrides,
});

/** `baseScores` maps augment ids to Jinx's ratings; `tags` maps champion ids to their tags. */
export const createBundle = ({ baseScores = {}, tags = {}, ...overrides } = {}) => ({
  schemaVersion: BUNDLE_SCHEMA_VERSION,
  version: '26.24',
  champions: [...ALLY_NAMES, ...ENEMY_NAMES, ...OTHER_CHAMPION_NAMES].map((name) => createChampion(name)),
  augments: AUGMENT_NAMES.map((name) => createAugment(name)),
  ratings: Object.entries(baseScores).map(([augmentId, baseScore]) => ({
    championId: 'jinx',
    augmentId,
    baseScore,
    reason: `Reason for ${augmentId}`,
  })),
  matchupModifiers: [],
  championTags: Object.entries(tags).map(([championId, championTags]) => ({ championId, tags: championTags })),
  itemBuilds: [],
  items: [],
  ...overrides,
});

export const createGameData = (options) => createGameDataIndex(createBundle(options));
