import { countEnemyTags } from './enemyTags.js';

const SWAP_MIN_ENEMY_COUNT = 2;
const MAX_SWAP_COUNT = 2;

const hasCommonItem = (first, second) =>
  first.replaceItemId === second.replaceItemId || first.withItemId === second.withItemId;

/** Selects the swaps that match the most opponents. The sort is stable, so ties stay in bundle order. */
const selectSwaps = ({ stages, swaps }, enemyCounts) => {
  const baseItemIds = stages.flatMap(({ itemIds }) => itemIds);
  const matchingSwaps = swaps
    .map((swap) => ({ ...swap, enemyCount: enemyCounts.get(swap.enemyTag) ?? 0 }))
    .filter(({ enemyCount, withItemId }) => enemyCount >= SWAP_MIN_ENEMY_COUNT && !baseItemIds.includes(withItemId))
    .sort((first, second) => second.enemyCount - first.enemyCount);

  const compatibleSwaps = [];
  for (const swap of matchingSwaps) {
    if (!compatibleSwaps.some((selectedSwap) => hasCommonItem(selectedSwap, swap))) compatibleSwaps.push(swap);
  }
  return compatibleSwaps.slice(0, MAX_SWAP_COUNT);
};

const applySwap = (itemId, swaps) => {
  const swap = swaps.find(({ replaceItemId }) => replaceItemId === itemId);
  if (!swap) return { itemId, replacedItemId: null, enemyTag: null, enemyCount: 0 };
  return { itemId: swap.withItemId, replacedItemId: itemId, enemyTag: swap.enemyTag, enemyCount: swap.enemyCount };
};

/** Returns the champion's stages with the swaps for these opponents applied, or [] when the bundle has no build. */
export const getItemBuild = ({ myChampionId, enemyIds }, gameData) => {
  const baseBuild = gameData.getBaseBuild(myChampionId);
  if (!baseBuild) return [];
  const swaps = selectSwaps(baseBuild, countEnemyTags(enemyIds, gameData));
  return baseBuild.stages.map(({ level, itemIds }) => ({
    level,
    items: itemIds.map((itemId) => applySwap(itemId, swaps)),
  }));
};
