/** Returns the first of `values` that equals an earlier one, or `undefined`. */
export const findDuplicate = (values) => {
  const earlierValues = new Set();
  for (const value of values) {
    if (earlierValues.has(value)) return value;
    earlierValues.add(value);
  }
  return undefined;
};
