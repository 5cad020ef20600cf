/** A shop item as the selection functions receive it, with its table entries and a champion's game count. */
export const createShopItem = (id, overrides) => ({
  id,
  cost: 3000,
  componentIds: [],
  isBoots: false,
  exclusiveGroups: [],
  counteredTags: [],
  isKeyItem: false,
  isAntiTank: false,
  gameCount: 100,
  ...overrides,
});

/** `overridesById` maps item ids to the arguments of `createShopItem`. */
export const createItemsById = (overridesById) =>
  new Map(Object.entries(overridesById).map(([id, overrides]) => [id, createShopItem(id, overrides)]));

export const getIds = (items) => items.map(({ id }) => id);
