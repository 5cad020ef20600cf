export const isConflicting = (first, second) =>
  first.id === second.id ||
  (first.isBoots && second.isBoots) ||
  first.exclusiveGroups.some((group) => second.exclusiveGroups.includes(group));

export const canAddItem = (heldItems, item) => !heldItems.some((heldItem) => isConflicting(heldItem, item));

export const canHoldTogether = (items) => items.every((item, index) => canAddItem(items.slice(0, index), item));
