import { buildItemData, listItemSourcePaths } from '../../../pipeline/items/index.js';

const RELEASE = { ddragonVersion: '16.24.1', statisticsPath: 'aramhex/normal' };
const ITEM_LIST_PATH = 'ddragon/cdn/16.24.1/data/en_US/item.json';
const ROUTES_PATH = 'aramhex/normal/core_builds.json';
const HOLDINGS_PATH = 'aramhex/normal/hero_item_holdings.json';
const JINX = { id: '222', name: 'Jinx' };

const createItemRow = (name, overrides) => ({
  name,
  gold: { total: 3000, purchasable: true },
  maps: { 12: true },
  image: { full: `${name}.png` },
  tags: [],
  ...overrides,
});

const ITEM_ROWS = {
  1: createItemRow('Dirk', { gold: { total: 1000, purchasable: true } }),
  2: createItemRow('Collector', { from: ['1'] }),
  3: createItemRow('Greaves', { tags: ['Boots'] }),
  4: createItemRow('Hurricane'),
  5: createItemRow('Edge'),
  6: createItemRow('Bloodthirster'),
  7: createItemRow('Shieldbow'),
  8: createItemRow('Manamune'),
  9: createItemRow('Dominik'),
  10: createItemRow('Muramana', { gold: { total: 3000, purchasable: false }, specialRecipe: 8 }),
  11: createItemRow('Angel', { maps: { 12: false } }),
};

const HOLDINGS = { 6: { games: 30 }, 7: { games: 20 }, 8: { games: 10 } };

const createRows = (...ids) => ids.map((id) => ({ id: String(id), name: ITEM_ROWS[id]?.name ?? 'Unknown' }));

const FILES = {
  [ITEM_LIST_PATH]: { data: ITEM_ROWS },
  [ROUTES_PATH]: {
    222: [
      { games: 10, items: ['2', '5', '4'] },
      { games: 90, items: ['2', '4', '5'] },
    ],
  },
  [HOLDINGS_PATH]: { 222: HOLDINGS },
  'itemArchetypes.json': [{ archetype: 'Marksman', coreOnlyItems: [], items: createRows(3, 6, 7, 8, 9) }],
  'itemBootlessChampions.json': [],
  'itemExclusiveGroups.json': [],
  'itemSwapCandidates.json': [{ enemyTag: 'tank', items: createRows(9) }],
  'itemSwapExemptions.json': { keyItems: [], antiTankItems: [] },
};

const buildFromFiles = (fileOverrides, options) => {
  const files = { ...FILES, ...fileOverrides };
  const readFile = (relativePath, schema) => schema.validateSync(files[relativePath], { strict: true });
  return buildItemData({ readSource: readFile, readTable: readFile, champions: [JINX], ...RELEASE, ...options });
};

const getLateItemIds = (fileOverrides) => buildFromFiles(fileOverrides).itemBuilds[0].stages.at(-1).itemIds;

describe('listItemSourcePaths', () => {
  it('lists the three sources', () => {
    expect(listItemSourcePaths(RELEASE)).toEqual([ITEM_LIST_PATH, ROUTES_PATH, HOLDINGS_PATH]);
  });
});

describe('buildItemData', () => {
  it('builds five stages, in the most played purchase order, and the swaps', () => {
    expect(buildFromFiles().itemBuilds).toStrictEqual([
      {
        championId: '222',
        stages: [
          { level: 0, itemIds: ['1'] },
          { level: 3, itemIds: ['2', '3'] },
          { level: 7, itemIds: ['4'] },
          { level: 11, itemIds: ['5'] },
          { level: 15, itemIds: ['6', '7'] },
        ],
        swaps: [{ enemyTag: 'tank', replaceItemId: '6', withItemId: '9' }],
      },
    ]);
  });

  it('publishes only the items that a stage or a swap refers to', () => {
    expect(buildFromFiles().items.map(({ id }) => id)).toEqual(['1', '2', '3', '4', '5', '6', '7', '9']);
  });

  it('publishes the name, cost and icon URL of an item', () => {
    expect(buildFromFiles().items[0]).toStrictEqual({
      id: '1',
      name: 'Dirk',
      cost: 1000,
      iconUrl: 'https://ddragon.leagueoflegends.com/cdn/16.24.1/img/item/Dirk.png',
    });
  });

  it('adds the games of a transformed item to the item that the shop sells', () => {
    expect(getLateItemIds({ [HOLDINGS_PATH]: { 222: { ...HOLDINGS, 10: { games: 25 } } } })).toEqual(['8', '6']);
  });

  it('applies the table of exclusive groups', () => {
    const groups = [{ group: 'Lifeline', items: createRows(6, 7) }];

    expect(getLateItemIds({ 'itemExclusiveGroups.json': groups })).toEqual(['6', '8']);
  });

  it('applies the table of champions without boots', () => {
    expect(getLateItemIds({ 'itemBootlessChampions.json': [JINX] })).toEqual(['6', '7', '8']);
  });

  it('warns about a champion without statistics and builds the others', () => {
    const warnings = [];
    const champions = [{ id: '999', name: 'Newcomer' }, JINX];

    const { itemBuilds } = buildFromFiles({}, { champions, reportWarning: (message) => warnings.push(message) });

    expect(itemBuilds.map(({ championId }) => championId)).toEqual(['222']);
    expect(warnings).toEqual(['aramhex/normal/core_builds.json: no item build for Newcomer (999)']);
  });

  it.each([
    ['itemArchetypes.json', [{ archetype: 'Marksman', coreOnlyItems: createRows(404), items: [] }]],
    ['itemBootlessChampions.json', createRows(404)],
    ['itemExclusiveGroups.json', [{ group: 'Lifeline', items: createRows(404) }]],
    ['itemSwapCandidates.json', [{ enemyTag: 'tank', items: createRows(404) }]],
    ['itemSwapExemptions.json', { keyItems: createRows(404), antiTankItems: [] }],
  ])('rejects an unknown id in %s', (fileName, table) => {
    expect(() => buildFromFiles({ [fileName]: table })).toThrow('unknown id 404');
  });

  it("rejects a swap candidate that this mode's shop does not sell", () => {
    const candidates = [{ enemyTag: 'physical', items: createRows(11) }];

    expect(() => buildFromFiles({ 'itemSwapCandidates.json': candidates })).toThrow('unknown id 11');
  });

  it('rejects a swap candidate for a tag that has no swap', () => {
    const candidates = [{ enemyTag: 'poke', items: createRows(9) }];

    expect(() => buildFromFiles({ 'itemSwapCandidates.json': candidates })).toThrow('[0].enemyTag must be one of');
  });

  it('names the field of a route that does not have three items', () => {
    const routes = { 222: [{ games: 90, items: ['2', '4'] }] };

    expect(() => buildFromFiles({ [ROUTES_PATH]: routes })).toThrow('222[0].items must have 3 items');
  });
});
