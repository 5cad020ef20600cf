import { array, boolean, number, object, string } from 'yup';
import { createListSchema, createRecordSchema, integerSchema, numericIdSchema } from '../schemas.js';
import { getUpstreamUrl } from '../upstream.js';

const ARAM_MAP_ID = '12';

const rowSchema = object({
  name: string().defined(),
  gold: object({ total: integerSchema.min(0), purchasable: boolean().required() }).required(),
  maps: object({ [ARAM_MAP_ID]: boolean().required() }).required(),
  image: object({ full: string().required() }).required(),
  tags: createListSchema(string()),
  from: array(numericIdSchema),
  specialRecipe: number(),
});

const itemListSchema = object({ data: createRecordSchema(rowSchema) }).required();

export const getItemListPath = (ddragonVersion) => `ddragon/cdn/${ddragonVersion}/data/en_US/item.json`;

/**
 * Returns the items that this mode's shop sells. `transformedId` is the item that one turns into during a match
 * (Muramana for Manamune), if any.
 */
export const readShopItems = (readSource, ddragonVersion) => {
  const entries = Object.entries(readSource(getItemListPath(ddragonVersion), itemListSchema).data).filter(
    ([, row]) => row.maps[ARAM_MAP_ID],
  );
  const findTransformedId = (itemId) => entries.find(([, row]) => row.specialRecipe === Number(itemId))?.[0];

  return entries
    .filter(([, row]) => row.gold.purchasable)
    .map(([id, row]) => ({
      id,
      name: row.name,
      cost: row.gold.total,
      iconUrl: getUpstreamUrl(`ddragon/cdn/${ddragonVersion}/img/item/${row.image.full}`),
      isBoots: row.tags.includes('Boots'),
      componentIds: row.from ?? [],
      transformedId: findTransformedId(id),
    }));
};
