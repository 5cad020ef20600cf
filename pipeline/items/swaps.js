import { isCommonItem } from './baseBuild.js';
import { canHoldTogether, isConflicting } from './inventory.js';

const OFFENSIVE_TAGS = ['tank', 'healer'];
const DAMAGE_TYPE_TAGS = ['magic', 'physical'];

export const SWAP_TAGS = [...OFFENSIVE_TAGS, ...DAMAGE_TYPE_TAGS, 'crowd-control'];

const getHeldItems = ({ coreItems, bootsItems, lateItems }) => [...coreItems, ...bootsItems, ...lateItems];

const filterCounters = (items, enemyTag) => items.filter(({ counteredTags }) => counteredTags.includes(enemyTag));

const countHeldCounters = (build, enemyTag) => filterCounters(getHeldItems(build), enemyTag).length;

/**
 * Returns the item that the tank and healer swaps replace, then the one that the other swaps replace. The app replaces
 * an item only once, so sharing one keeps the frequent resistance and crowd control swaps from displacing the rest.
 */
const listReplaceableItems = (build) => {
  const { coreItems, lateItems } = build;
  const isExempt = (item) => item.counteredTags.length > 0 || (item.isKeyItem && isCommonItem(item, coreItems));
  const items = [coreItems.at(-1), ...lateItems].filter((item) => !isExempt(item)).slice(-2);
  const hasTankSwap = countHeldCounters(build, 'tank') === 0;
  return hasTankSwap && items[0]?.isAntiTank ? items.toReversed() : items;
};

/** An item replaces the held item that excludes it, if any: Mortal Reminder replaces Lord Dominik's Regards. */
const createSwap = (build, enemyTag, withItem) => {
  const excludingItem = getHeldItems(build).find((heldItem) => isConflicting(heldItem, withItem));
  const replaceItem = excludingItem ?? listReplaceableItems(build).at(OFFENSIVE_TAGS.includes(enemyTag) ? 0 : -1);
  return { enemyTag, replaceItem, withItem };
};

/** The most held item comes first. The first core item stays, because the start stage buys its components. */
const listSwapOptions = (build, enemyTag) =>
  filterCounters(build.itemPool, enemyTag)
    .filter((withItem) => !getHeldItems(build).includes(withItem))
    .map((withItem) => createSwap(build, enemyTag, withItem))
    .filter(({ replaceItem }) => replaceItem && replaceItem !== build.coreItems[0]);

const listMissingCounterOptions = (build, enemyTag) =>
  countHeldCounters(build, enemyTag) > 0 ? [] : listSwapOptions(build, enemyTag);

/** Prefers the damage type against which the build holds fewer items, then the most held item. */
const listResistanceOptions = (build) =>
  DAMAGE_TYPE_TAGS.flatMap((enemyTag) => listSwapOptions(build, enemyTag)).sort(
    (first, second) =>
      countHeldCounters(build, first.enemyTag) - countHeldCounters(build, second.enemyTag) ||
      second.withItem.gameCount - first.withItem.gameCount,
  );

/** Of two swaps for the same item, only the first applies, as in the app. */
const canApplySwaps = (build, swaps) =>
  canHoldTogether(
    getHeldItems(build).map((item) => swaps.find(({ replaceItem }) => replaceItem === item)?.withItem ?? item),
  );

/** Returns at most one swap each for tanks, healers, a damage type and crowd control. That order breaks ties. */
export const selectSwaps = (build) => {
  const optionLists = [
    ...OFFENSIVE_TAGS.map((enemyTag) => listMissingCounterOptions(build, enemyTag)),
    listResistanceOptions(build),
    listMissingCounterOptions(build, 'crowd-control'),
  ];
  const swaps = [];
  const isValidSwap = (swap) =>
    canApplySwaps(build, [swap]) && swaps.every((selectedSwap) => canApplySwaps(build, [selectedSwap, swap]));

  for (const options of optionLists) {
    const swap = options.find(isValidSwap);
    if (swap) swaps.push(swap);
  }
  return swaps;
};
