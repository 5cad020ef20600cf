/** The integers from `first` to `last`, inclusive. */
export const createRange = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

export const sumBy = (values, getNumber) => values.reduce((sum, value) => sum + getNumber(value), 0);

export const averageBy = (values, getNumber) => sumBy(values, getNumber) / values.length;

/** Returns a copy of `values` in descending order of score. */
export const sortByScore = (values, getScore) =>
  values
    .map((value) => ({ value, score: getScore(value) }))
    .sort((first, second) => second.score - first.score)
    .map(({ value }) => value);

export const getMedian = (values) => {
  const sortedValues = values.toSorted((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
};
