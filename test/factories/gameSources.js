export const CHAMPION_LIST_PATH = 'ddragon/cdn/16.24.1/data/en_US/champion.json';
export const JINX_SKINS_PATH = 'ddragon/cdn/16.24.1/data/en_US/champion/Jinx.json';
export const AUGMENT_LIST_PATH = 'communitydragon/v1/cherry-augments.json';
export const AUGMENT_STATISTICS_PATH = 'aramhex/patches/16.24/normal/hero_augments.json';

const ITEM_NAMES = ['Dirk', 'Collector', 'Greaves', 'Hurricane', 'Edge', 'Bloodthirster', 'Shieldbow'];
const ITEM_ROWS = ITEM_NAMES.map((name, index) => ({ id: String(index + 1), name }));

const createShopItem = (name) => ({
  name,
  gold: { total: 1000, purchasable: true },
  maps: { 12: true },
  image: { full: `${name}.png` },
  tags: name === 'Greaves' ? ['Boots'] : [],
  from: name === 'Collector' ? ['1'] : [],
});

const createSummary = (name, key, tags) => ({ id: name, key, name, tags, image: { full: `${name}.png` } });

const createProfile = (damageType, championTagPrimary, championTagSecondary) => ({
  tacticalInfo: { damageType },
  championTagInfo: { championTagPrimary, championTagSecondary },
});

export const createSkinsFile = (championName, skins) => ({
  data: { [championName]: { skins: [{ num: 0, name: 'default' }, ...skins] } },
});

export const createAugmentRow = (id, name, overrides) => ({
  id,
  augmentNameId: `ARAM_${name}`,
  nameTRA: name,
  augmentLargeIconPath: `/lol-game-data/assets/ASSETS/Icons/${name}_large.png`,
  rarity: 'kSilver',
  augmentDisplayTags: ['kDamage'],
  ...overrides,
});

export const createStatisticsIndex = (overrides) => ({
  patch: '16.24',
  path: 'patches/16.24/normal',
  files: {},
  ...overrides,
});

/** A patch with two champions and three augments, as JSON content by relative path. */
export const createSourceFiles = (overrides) => {
  const routes = [{ games: 500, items: ['2', '4', '5'] }];
  const holdings = { 3: { games: 400 }, 6: { games: 300 }, 7: { games: 200 } };
  return {
    'aramhex/latest.json': createStatisticsIndex(),
    [AUGMENT_STATISTICS_PATH]: {
      222: { 1022: { games: 2700, wins: 1512 }, 1028: { games: 2700, wins: 1296 } },
      54: { 1028: { games: 1000, wins: 500 } },
    },
    'aramhex/patches/16.24/normal/core_builds.json': { 222: routes, 54: routes },
    'aramhex/patches/16.24/normal/hero_item_holdings.json': { 222: holdings, 54: holdings },
    [AUGMENT_LIST_PATH]: [
      createAugmentRow(1028, 'Erosion'),
      createAugmentRow(1022, 'Deft'),
      createAugmentRow(7004, 'Drink Up'),
    ],
    'communitydragon/v1/champions/222.json': createProfile('kPhysical', 'Auto-attack', 'Hypercarry'),
    'communitydragon/v1/champions/54.json': createProfile('kMagic', 'Initiator', 'Crowd Control'),
    'ddragon/api/versions.json': ['17.1.1', '16.24.1', '16.23.1', 'lolpatch_7.20'],
    [CHAMPION_LIST_PATH]: {
      data: {
        Jinx: createSummary('Jinx', '222', ['Marksman']),
        Malphite: createSummary('Malphite', '54', ['Tank', 'Mage']),
      },
    },
    [JINX_SKINS_PATH]: createSkinsFile('Jinx', [{ num: 1, name: 'Firecracker Jinx' }]),
    'ddragon/cdn/16.24.1/data/en_US/champion/Malphite.json': createSkinsFile('Malphite', []),
    'ddragon/cdn/16.24.1/data/en_US/item.json': {
      data: Object.fromEntries(ITEM_ROWS.map(({ id, name }) => [id, createShopItem(name)])),
    },
    ...overrides,
  };
};

export const createModifierGroup = (modifierOverrides, augments = [{ id: '1028', name: 'Erosion' }]) => ({
  mechanic: 'Resistance shred',
  modifiers: [{ enemyTag: 'tank', delta: 2, reasonFragment: 'it cuts through tanks', ...modifierOverrides }],
  augments,
});

/** The curated tables that match `createSourceFiles`. */
export const createTableFiles = (overrides) => ({
  'augmentEffects.json': [
    { id: '1022', name: 'Deft', effect: 'it adds attack speed' },
    { id: '7004', name: 'Drink Up', effect: null },
    { id: '1028', name: 'Erosion', effect: 'every hit shreds armor' },
  ],
  'championTags.json': [
    { id: '222', name: 'Jinx', tags: ['physical', 'auto-attacker'] },
    { id: '54', name: 'Malphite', tags: ['tank', 'dive', 'magic'] },
  ],
  'matchupModifiers.json': [createModifierGroup()],
  'itemArchetypes.json': [{ archetype: 'Marksman', coreOnlyItems: [], items: ITEM_ROWS.slice(1) }],
  'itemBootlessChampions.json': [],
  'itemExclusiveGroups.json': [],
  'itemSwapCandidates.json': [],
  'itemSwapExemptions.json': { keyItems: [], antiTankItems: [] },
  ...overrides,
});
