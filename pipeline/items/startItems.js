const STARTING_GOLD = 1400;

/**
 * Spends the starting gold on distinct components of `firstItem`, the most expensive first. An unaffordable component
 * gives way to its own components.
 */
export const selectStartItems = (firstItem, itemsById) => {
  const getComponents = (item) => item.componentIds.flatMap((componentId) => itemsById.get(componentId) ?? []);

  const selectComponents = (components, gold) => {
    if (components.length === 0) return [];
    const [component, ...otherComponents] = components.toSorted((first, second) => second.cost - first.cost);
    if (component.cost > gold) return selectComponents([...otherComponents, ...getComponents(component)], gold);
    const distinctComponents = otherComponents.filter(({ id }) => id !== component.id);
    return [component, ...selectComponents(distinctComponents, gold - component.cost)];
  };

  return selectComponents(getComponents(firstItem), STARTING_GOLD);
};
