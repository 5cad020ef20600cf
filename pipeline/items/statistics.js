import { object } from 'yup';
import { createListSchema, createRecordSchema, integerSchema, numericIdSchema } from '../schemas.js';

const CORE_ITEM_COUNT = 3;

const gameCountSchema = integerSchema.min(0);
const routeSchema = object({
  games: gameCountSchema,
  items: createListSchema(numericIdSchema).length(CORE_ITEM_COUNT),
});
const routesSchema = createRecordSchema(createListSchema(routeSchema));
const holdingsSchema = createRecordSchema(createRecordSchema(object({ games: gameCountSchema })));

export const getRoutesPath = (statisticsPath) => `${statisticsPath}/core_builds.json`;

export const getHoldingsPath = (statisticsPath) => `${statisticsPath}/hero_item_holdings.json`;

/**
 * Returns `getStatistics(championId)`, which gives the champion's `routes` (three item ids in purchase order, the
 * most played route first) and `getGameCount(item)`, the number of games that it ended holding the item.
 */
export const readItemStatistics = (readSource, statisticsPath) => {
  const routesByChampionId = readSource(getRoutesPath(statisticsPath), routesSchema);
  const holdingsByChampionId = readSource(getHoldingsPath(statisticsPath), holdingsSchema);

  return (championId) => {
    const routes = routesByChampionId[championId] ?? [];
    const countGames = (itemId) => holdingsByChampionId[championId]?.[itemId]?.games ?? 0;
    return {
      routes: routes.toSorted((first, second) => second.games - first.games).map(({ items }) => items),
      getGameCount: (item) => countGames(item.id) + countGames(item.transformedId),
    };
  };
};
