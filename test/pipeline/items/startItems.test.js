import { selectStartItems } from '../../../pipeline/items/startItems.js';
import { createItemsById, createShopItem, getIds } from './fixtures.js';

const itemsById = createItemsById({
  sword: { cost: 350 },
  ruby: { cost: 400 },
  cloak: { cost: 600 },
  belt: { cost: 900, componentIds: ['ruby'] },
  dirk: { cost: 1000, componentIds: ['sword', 'sword'] },
  armguard: { cost: 1600, componentIds: ['cloak', 'ruby'] },
});

describe('selectStartItems', () => {
  it.each([
    ['buys the most expensive component first', ['cloak', 'dirk'], ['dirk']],
    ['spends up to 1,400 gold', ['dirk', 'ruby'], ['dirk', 'ruby']],
    ['spends the remainder on a part of the next component', ['dirk', 'belt'], ['dirk', 'ruby']],
    ['buys the parts of a component that costs more than 1,400 gold', ['armguard'], ['cloak', 'ruby']],
    ['lists a repeated component once', ['sword', 'sword'], ['sword']],
    ['skips a component that the shop does not sell', ['removed', 'cloak'], ['cloak']],
  ])('%s', (_title, componentIds, expectedIds) => {
    expect(getIds(selectStartItems(createShopItem('first', { componentIds }), itemsById))).toEqual(expectedIds);
  });
});
