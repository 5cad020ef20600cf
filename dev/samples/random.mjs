import { sortByScore } from '../../src/domain/collections.js';

const HASH_MULTIPLIER = 0x9e3779b1;

/** Hashes the string `seed` to a number in [0, 1). */
export const getRandomFraction = (seed) => {
  let hash = 0;
  for (const character of seed) {
    hash = Math.imul(hash ^ character.codePointAt(0), HASH_MULTIPLIER);
    hash = Math.imul(hash ^ (hash >>> 15), HASH_MULTIPLIER);
  }
  return (hash >>> 0) / 2 ** 32;
};

export const pickValue = (values, seed) => values[Math.floor(getRandomFraction(seed) * values.length)];

export const shuffleStrings = (strings, seed) => sortByScore(strings, (text) => getRandomFraction(`${seed}/${text}`));
