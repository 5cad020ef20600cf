import { selectBaseBuild } from '../../../pipeline/items/baseBuild.js';
import { createItemsById, getIds } from './fixtures.js';

const MAGE_ROUTE = ['luden', 'shadowflame', 'rabadon'];
const TANK_ROUTE = ['heartsteel', 'warmog', 'despair'];

const MAGE_ITEMS = {
  luden: { gameCount: 100 },
  shadowflame: { gameCount: 90 },
  rabadon: { gameCount: 80 },
  ionian: { gameCount: 44, isBoots: true },
  sorcerer: { gameCount: 45, isBoots: true },
  cosmic: { gameCount: 10 },
  horizon: { gameCount: 20 },
  stormsurge: { gameCount: 40 },
};

const TANK_ITEMS = {
  heartsteel: { gameCount: 80 },
  warmog: { gameCount: 80 },
  despair: { gameCount: 80 },
  treads: { gameCount: 80, isBoots: true },
  jaksho: { gameCount: 70 },
  randuin: { gameCount: 60 },
};

/** `items` adds to or replaces the items of the mage archetype. */
const selectBuild = ({ items = {}, ...options } = {}) =>
  selectBaseBuild({
    routes: [MAGE_ROUTE],
    itemsById: createItemsById({ ...MAGE_ITEMS, ...TANK_ITEMS, rodOfAges: { gameCount: 60 }, ...items }),
    archetypes: [
      { itemIds: Object.keys({ ...MAGE_ITEMS, ...items }), coreOnlyItemIds: ['rodOfAges'] },
      { itemIds: Object.keys(TANK_ITEMS), coreOnlyItemIds: ['rodOfAges'] },
    ],
    hasBoots: true,
    ...options,
  });

describe('core items', () => {
  it('come from the route whose items are held most often', () => {
    expect(getIds(selectBuild({ routes: [TANK_ROUTE, MAGE_ROUTE] }).coreItems)).toEqual(MAGE_ROUTE);
  });

  it('skip a route with an item that the shop does not sell', () => {
    const routes = [['luden', 'shadowflame', 'removed'], TANK_ROUTE];

    expect(getIds(selectBuild({ routes }).coreItems)).toEqual(TANK_ROUTE);
  });

  it('skip a route with two items of one exclusive group', () => {
    const items = { luden: { exclusiveGroups: ['Mana'] }, rabadon: { exclusiveGroups: ['Mana'] } };

    expect(getIds(selectBuild({ items, routes: [MAGE_ROUTE, TANK_ROUTE] }).coreItems)).toEqual(TANK_ROUTE);
  });
});

describe('boots', () => {
  it('are the most held pair of the archetype that shares the most core items', () => {
    expect(getIds(selectBuild().bootsItems)).toEqual(['sorcerer']);
  });

  it('come from the more held of two archetypes that share equally many core items', () => {
    expect(getIds(selectBuild({ routes: [['rodOfAges', 'luden', 'warmog']] }).bootsItems)).toEqual(['treads']);
  });

  it('give way to a third late item for a champion without boots', () => {
    const { bootsItems, lateItems } = selectBuild({ hasBoots: false });

    expect(getIds([...bootsItems, ...lateItems])).toEqual(['stormsurge', 'horizon', 'cosmic']);
  });
});

describe('late items', () => {
  const getLateItemIds = (items) => getIds(selectBuild({ items }).lateItems);

  it('are the most held of the archetype, without boots and core-only items', () => {
    expect(getLateItemIds({})).toEqual(['stormsurge', 'horizon']);
  });

  it('take one item of an exclusive group', () => {
    const exclusiveGroups = ['Spellblade'];
    const items = { lichBane: { gameCount: 70, exclusiveGroups }, duskAndDawn: { gameCount: 60, exclusiveGroups } };

    expect(getLateItemIds(items)).toEqual(['lichBane', 'stormsurge']);
  });

  it('include a swap candidate that is held half as often as the most held core item', () => {
    expect(getLateItemIds({ zhonya: { gameCount: 50, counteredTags: ['physical'] } })).toContain('zhonya');
  });

  it('omit a swap candidate that is held less often than that', () => {
    expect(getLateItemIds({ zhonya: { gameCount: 49, counteredTags: ['physical'] } })).not.toContain('zhonya');
  });

  it('omit a penetration item however often it is held', () => {
    expect(getLateItemIds({ voidStaff: { gameCount: 100, counteredTags: ['tank'] } })).not.toContain('voidStaff');
  });
});

describe('selectBaseBuild', () => {
  it.each([
    ['without a route', { routes: [] }],
    ['without an archetype', { archetypes: [] }],
    ['when the archetype cannot fill six slots', { archetypes: [{ itemIds: ['cosmic'], coreOnlyItemIds: [] }] }],
  ])('returns undefined %s', (_title, options) => {
    expect(selectBuild(options)).toBeUndefined();
  });
});
