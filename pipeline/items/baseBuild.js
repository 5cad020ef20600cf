import { sumBy } from '../../src/domain/collections.js';
import { canAddItem, canHoldTogether } from './inventory.js';

const INVENTORY_SIZE = 6;

/** Relative to the game count of the champion's most held core item. */
const COMMON_ITEM_MIN_GAME_RATIO = 0.5;

const sumGameCounts = (items) => sumBy(items, ({ gameCount }) => gameCount);

/** The route whose items are held most often. The sort is stable, so the most played order of those items wins. */
const selectCoreItems = (routes, itemsById) =>
  routes
    .filter((itemIds) => itemIds.every((itemId) => itemsById.has(itemId)))
    .map((itemIds) => itemIds.map((itemId) => itemsById.get(itemId)))
    .filter(canHoldTogether)
    .sort((first, second) => sumGameCounts(second) - sumGameCounts(first))[0];

/**
 * The holdings mix every way to build a champion (tank and ability power Malphite), so the rest of the build draws
 * only on the archetype that shares the most core items. Returns its items, the most held first.
 */
const selectItemPool = (coreItems, archetypes, itemsById) => {
  const [bestMatch] = archetypes
    .map(({ itemIds, coreOnlyItemIds }) => ({
      coreItemCount: coreItems.filter(({ id }) => itemIds.includes(id) || coreOnlyItemIds.includes(id)).length,
      items: itemIds.map((itemId) => itemsById.get(itemId)),
    }))
    .sort(
      (first, second) =>
        second.coreItemCount - first.coreItemCount || sumGameCounts(second.items) - sumGameCounts(first.items),
    );
  return bestMatch?.items.sort((first, second) => second.gameCount - first.gameCount) ?? [];
};

export const isCommonItem = (item, coreItems) =>
  item.gameCount >= COMMON_ITEM_MIN_GAME_RATIO * Math.max(...coreItems.map(({ gameCount }) => gameCount));

/** Penetration and uncommon swap candidates are never late items: they enter a build through a swap. */
const isSituational = (item, coreItems) =>
  item.counteredTags.includes('tank') || (item.counteredTags.length > 0 && !isCommonItem(item, coreItems));

const selectLateItems = (earlyItems, candidates) => {
  const heldItems = [...earlyItems];
  for (const candidate of candidates) {
    if (canAddItem(heldItems, candidate)) heldItems.push(candidate);
  }
  return heldItems.slice(earlyItems.length, INVENTORY_SIZE);
};

/**
 * Returns `{ coreItems, bootsItems, lateItems, itemPool }`, or `undefined` when the inputs cannot fill the inventory.
 * Each item of `itemsById` carries the champion's `gameCount`.
 */
export const selectBaseBuild = ({ routes, itemsById, archetypes, hasBoots }) => {
  const coreItems = selectCoreItems(routes, itemsById);
  if (!coreItems) return undefined;

  const itemPool = selectItemPool(coreItems, archetypes, itemsById);
  const bootsItems = hasBoots ? itemPool.filter((item) => item.isBoots && canAddItem(coreItems, item)).slice(0, 1) : [];
  const earlyItems = [...coreItems, ...bootsItems];
  const lateCandidates = itemPool.filter((item) => !item.isBoots && !isSituational(item, coreItems));
  const lateItems = selectLateItems(earlyItems, lateCandidates);
  if (earlyItems.length + lateItems.length < INVENTORY_SIZE) return undefined;

  return { coreItems, bootsItems, lateItems, itemPool };
};
