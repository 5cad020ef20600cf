import { getItemBuild } from '../../../src/domain/advice/itemBuild.js';
import { createGameData } from '../../factories/bundle.js';
import { createRoster } from '../../factories/roster.js';
import { ENEMY_TAGS } from './fixtures.js';

const STAGES = [
  { level: 3, itemIds: ['greaves'] },
  { level: 15, itemIds: ['bloodthirster', 'collector'] },
];

const createSwap = (enemyTag, replaceItemId, withItemId) => ({ enemyTag, replaceItemId, withItemId });

const getBuild = (swaps, roster = createRoster()) => {
  const itemBuilds = [{ championId: 'jinx', stages: STAGES, swaps }];
  return getItemBuild(roster, createGameData({ tags: ENEMY_TAGS, itemBuilds }));
};

const getItemIds = (swaps) => getBuild(swaps).flatMap(({ items }) => items.map(({ itemId }) => itemId));

describe('getItemBuild', () => {
  it('returns the stages, with the replaced item and the cause on a swapped item', () => {
    expect(getBuild([createSwap('tank', 'collector', 'dominik')])).toStrictEqual([
      { level: 3, items: [{ itemId: 'greaves', replacedItemId: null, enemyTag: null, enemyCount: 0 }] },
      {
        level: 15,
        items: [
          { itemId: 'bloodthirster', replacedItemId: null, enemyTag: null, enemyCount: 0 },
          { itemId: 'dominik', replacedItemId: 'collector', enemyTag: 'tank', enemyCount: 3 },
        ],
      },
    ]);
  });

  it('applies a swap that matches 2 opponents', () => {
    expect(getItemIds([createSwap('poke', 'collector', 'warmog')])).toEqual(['greaves', 'bloodthirster', 'warmog']);
  });

  it('skips a swap that matches 1 opponent', () => {
    expect(getItemIds([createSwap('healer', 'collector', 'mortal')])).toEqual([
      'greaves',
      'bloodthirster',
      'collector',
    ]);
  });

  it('applies only the two swaps that match the most opponents', () => {
    const swaps = [
      createSwap('poke', 'bloodthirster', 'warmog'),
      createSwap('tank', 'collector', 'dominik'),
      createSwap('magic', 'greaves', 'treads'),
    ];

    expect(getItemIds(swaps)).toEqual(['treads', 'bloodthirster', 'dominik']);
  });

  it('breaks a tie in bundle order', () => {
    const swaps = [
      createSwap('crowd-control', 'greaves', 'treads'),
      createSwap('tank', 'collector', 'dominik'),
      createSwap('magic', 'bloodthirster', 'maw'),
    ];

    expect(getItemIds(swaps)).toEqual(['treads', 'maw', 'collector']);
  });

  it('applies the next swap instead of replacing an item twice', () => {
    const swaps = [
      createSwap('magic', 'collector', 'maw'),
      createSwap('tank', 'collector', 'dominik'),
      createSwap('poke', 'bloodthirster', 'warmog'),
    ];

    expect(getItemIds(swaps)).toEqual(['greaves', 'warmog', 'maw']);
  });

  it('skips a swap to an item that another swap added', () => {
    const swaps = [createSwap('magic', 'collector', 'scimitar'), createSwap('tank', 'bloodthirster', 'scimitar')];

    expect(getItemIds(swaps)).toEqual(['greaves', 'bloodthirster', 'scimitar']);
  });

  it('skips a swap to an item of the base build', () => {
    const swaps = [createSwap('tank', 'collector', 'bloodthirster')];

    expect(getItemIds(swaps)).toEqual(['greaves', 'bloodthirster', 'collector']);
  });

  it('returns no stages for a champion that the bundle lacks', () => {
    expect(getBuild([], createRoster({ myChampionId: 'retired' }))).toEqual([]);
  });
});
