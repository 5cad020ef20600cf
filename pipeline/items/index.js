import { BUILD_STAGE_LEVELS } from '../../src/domain/bundleFormat.js';
import { selectBaseBuild } from './baseBuild.js';
import { getItemListPath, readShopItems } from './catalog.js';
import { selectStartItems } from './startItems.js';
import { getHoldingsPath, getRoutesPath, readItemStatistics } from './statistics.js';
import { selectSwaps } from './swaps.js';
import { readItemTables } from './tables.js';

export const listItemSourcePaths = ({ ddragonVersion, statisticsPath }) => [
  getItemListPath(ddragonVersion),
  getRoutesPath(statisticsPath),
  getHoldingsPath(statisticsPath),
];

const buildStages = ({ coreItems, bootsItems, lateItems }, itemsById) => {
  const [firstItem, secondItem, thirdItem] = coreItems;
  const startItems = selectStartItems(firstItem, itemsById);
  return [startItems, [firstItem, ...bootsItems], [secondItem], [thirdItem], lateItems].map((items, stageIndex) => ({
    level: BUILD_STAGE_LEVELS[stageIndex],
    itemIds: items.map(({ id }) => id),
  }));
};

const buildItemBuild = (championId, { routes, getGameCount }, tables) => {
  const itemsById = new Map(tables.items.map((item) => [item.id, { ...item, gameCount: getGameCount(item) }]));
  const hasBoots = !tables.bootlessChampionIds.includes(championId);
  const baseBuild = selectBaseBuild({ routes, itemsById, archetypes: tables.archetypes, hasBoots });
  if (!baseBuild) return undefined;
  return {
    championId,
    stages: buildStages(baseBuild, itemsById),
    swaps: selectSwaps(baseBuild).map(({ enemyTag, replaceItem, withItem }) => ({
      enemyTag,
      replaceItemId: replaceItem.id,
      withItemId: withItem.id,
    })),
  };
};

const listItemIds = ({ stages, swaps }) => [
  ...stages.flatMap(({ itemIds }) => itemIds),
  ...swaps.map(({ withItemId }) => withItemId),
];

/** Returns the builds and the items that they refer to. A champion without a usable route gets a warning instead. */
export const buildItemData = ({ readSource, readTable, reportWarning, champions, ddragonVersion, statisticsPath }) => {
  const shopItems = readShopItems(readSource, ddragonVersion);
  const tables = readItemTables({ readTable, shopItems, champions });
  const getStatistics = readItemStatistics(readSource, statisticsPath);

  const itemBuilds = champions.flatMap(({ id, name }) => {
    const itemBuild = buildItemBuild(id, getStatistics(id), tables);
    if (!itemBuild) reportWarning(`${getRoutesPath(statisticsPath)}: no item build for ${name} (${id})`);
    return itemBuild ?? [];
  });

  const referencedItemIds = new Set(itemBuilds.flatMap(listItemIds));
  const items = shopItems
    .filter(({ id }) => referencedItemIds.has(id))
    .map(({ id, name, cost, iconUrl }) => ({ id, name, cost, iconUrl }));
  return { items, itemBuilds };
};
