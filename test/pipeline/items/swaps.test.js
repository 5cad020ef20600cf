import { selectSwaps } from '../../../pipeline/items/swaps.js';
import { createShopItem } from './fixtures.js';

const createCounter = (id, enemyTag, overrides) => createShopItem(id, { counteredTags: [enemyTag], ...overrides });

const DOMINIK = createCounter('dominik', 'tank', { exclusiveGroups: ['Last Whisper'] });
const SERYLDA = createCounter('serylda', 'tank', { exclusiveGroups: ['Last Whisper'] });
const MORTAL = createCounter('mortal', 'healer', { exclusiveGroups: ['Last Whisper'] });
const CHEMPUNK = createCounter('chempunk', 'healer');
const MAW = createCounter('maw', 'magic', { gameCount: 10 });
const DANCE = createCounter('dance', 'physical', { gameCount: 20 });
const SCIMITAR = createCounter('scimitar', 'crowd-control');
const TREADS = createCounter('treads', 'crowd-control', { isBoots: true });

/** `heldItems` maps a slot (core1 to core3, late1, late2) to an item other than the plain one named after the slot. */
const describeSwaps = (itemPool, heldItems = {}) => {
  const getItems = (slots) => slots.map((slot) => heldItems[slot] ?? createShopItem(slot));
  return selectSwaps({
    coreItems: getItems(['core1', 'core2', 'core3']),
    bootsItems: [createShopItem('boots', { isBoots: true })],
    lateItems: getItems(['late1', 'late2']),
    itemPool,
  }).map(({ enemyTag, replaceItem, withItem }) => `${enemyTag}: ${replaceItem.id} -> ${withItem.id}`);
};

describe('added item', () => {
  it('is listed for tanks, healers, a damage type and crowd control, in that order', () => {
    expect(describeSwaps([SCIMITAR, MAW, MORTAL, DOMINIK])).toEqual([
      'tank: late1 -> dominik',
      'healer: late1 -> mortal',
      'magic: late2 -> maw',
      'crowd-control: late2 -> scimitar',
    ]);
  });

  it('is the first candidate of the item pool', () => {
    expect(describeSwaps([SERYLDA, DOMINIK])).toEqual(['tank: late1 -> serylda']);
  });

  it('is omitted when the build already counters the tag', () => {
    expect(describeSwaps([MORTAL], { core2: CHEMPUNK })).toEqual([]);
  });

  it('is the more held of the two resistances', () => {
    expect(describeSwaps([MAW, DANCE])).toEqual(['physical: late2 -> dance']);
  });

  it('is the resistance that the build lacks', () => {
    const core2 = createCounter('despair', 'physical');

    expect(describeSwaps([MAW, DANCE], { core2 })).toEqual(['magic: late2 -> maw']);
  });

  it('is never an item of the build', () => {
    expect(describeSwaps([DANCE], { core2: DANCE })).toEqual([]);
  });

  it('is omitted when the item of an earlier swap excludes it', () => {
    const conflictingItem = { ...MAW, exclusiveGroups: ['Last Whisper'] };

    expect(describeSwaps([DOMINIK, conflictingItem])).toEqual(['tank: late1 -> dominik']);
  });

  it('is omitted when two held items exclude it', () => {
    const terminus = createCounter('terminus', 'tank', { exclusiveGroups: ['Last Whisper', 'Blight'] });
    const core3 = createShopItem('jewel', { exclusiveGroups: ['Blight'] });

    expect(describeSwaps([terminus], { core2: MORTAL, core3 })).toEqual([]);
  });
});

describe('replaced item', () => {
  it('is the held item of the same exclusive group', () => {
    expect(describeSwaps([MORTAL], { core2: DOMINIK })).toEqual(['healer: dominik -> mortal']);
  });

  it('is the boots when the swap adds boots', () => {
    expect(describeSwaps([TREADS])).toEqual(['crowd-control: boots -> treads']);
  });

  it('is never the first core item', () => {
    expect(describeSwaps([MORTAL], { core1: DOMINIK })).toEqual([]);
  });

  it.each([
    ['an item that counters another tag', DANCE],
    ['a common key item', createShopItem('edge', { isKeyItem: true, gameCount: 50 })],
  ])('is never %s', (_title, late2) => {
    expect(describeSwaps([DOMINIK, MAW], { late2 })).toEqual(['tank: core3 -> dominik', 'magic: late1 -> maw']);
  });

  it('can be an uncommon key item', () => {
    const late2 = createShopItem('edge', { isKeyItem: true, gameCount: 49 });

    expect(describeSwaps([MAW], { late2 })).toEqual(['magic: edge -> maw']);
  });

  it('is not an anti-tank item for the tank swap', () => {
    const late1 = createShopItem('blade', { isAntiTank: true });

    expect(describeSwaps([DOMINIK, MAW], { late1 })).toEqual(['tank: late2 -> dominik', 'magic: blade -> maw']);
  });

  it('is not an anti-tank item for any swap of a build with penetration', () => {
    const late1 = createShopItem('blade', { isAntiTank: true });

    expect(describeSwaps([MAW], { core3: DOMINIK, late1 })).toEqual(['magic: late2 -> maw']);
  });
});
