import { object, string } from 'yup';
import { createTableSchema } from '../curatedTable.js';
import { createListSchema } from '../schemas.js';
import { SWAP_TAGS } from './swaps.js';

const getIds = (rows) => rows.map(({ id }) => id);

/**
 * Reads the curated item tables, which may name only `shopItems`, and annotates each shop item with its entries.
 * - `coreOnlyItems` identify an archetype but are never late items, typically because they stack over a match.
 * - `keyItems` are not replaced on a champion that commonly holds them.
 * - `antiTankItems` are not replaced by the tank swap when another item can be.
 */
export const readItemTables = ({ readTable, shopItems, champions }) => {
  const itemsSchema = createTableSchema(shopItems);
  const readGroups = (fileName, fields) =>
    readTable(fileName, createListSchema(object({ ...fields, items: itemsSchema })));

  const exclusiveGroups = readGroups('itemExclusiveGroups.json', { group: string().required() });
  const swapCandidates = readGroups('itemSwapCandidates.json', { enemyTag: string().required().oneOf(SWAP_TAGS) });
  const archetypes = readGroups('itemArchetypes.json', { archetype: string().required(), coreOnlyItems: itemsSchema });
  const exemptions = readTable(
    'itemSwapExemptions.json',
    object({ keyItems: itemsSchema, antiTankItems: itemsSchema }),
  );
  const bootlessChampions = readTable('itemBootlessChampions.json', createTableSchema(champions));

  const annotateItem = (item) => {
    const isListedIn = (rows) => getIds(rows).includes(item.id);
    return {
      ...item,
      exclusiveGroups: exclusiveGroups.filter(({ items }) => isListedIn(items)).map(({ group }) => group),
      counteredTags: swapCandidates.filter(({ items }) => isListedIn(items)).map(({ enemyTag }) => enemyTag),
      isKeyItem: isListedIn(exemptions.keyItems),
      isAntiTank: isListedIn(exemptions.antiTankItems),
    };
  };

  return {
    items: shopItems.map(annotateItem),
    archetypes: archetypes.map((row) => ({ itemIds: getIds(row.items), coreOnlyItemIds: getIds(row.coreOnlyItems) })),
    bootlessChampionIds: getIds(bootlessChampions),
  };
};
