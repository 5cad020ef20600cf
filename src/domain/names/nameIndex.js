import { distance } from 'fastest-levenshtein';
import { toNameKey } from './normalization.js';

const MIN_SIMILARITY_PERCENT = 80;

const isSimilar = (editDistance, longerLength) =>
  100 * (longerLength - editDistance) >= MIN_SIMILARITY_PERCENT * longerLength;

/** The largest edit distance at which a name of any length can be similar to a key of `keyLength`. */
const getMaxEditDistance = (keyLength) => Math.floor((100 * keyLength) / MIN_SIMILARITY_PERCENT) - keyLength;

/** Indexes the names and aliases of `entities` by key and by key length. */
export const createNameIndex = (entities) => {
  const entriesByKey = new Map();
  const entriesByLength = [];
  for (const { id, name, aliases } of entities) {
    for (const text of [name, ...aliases]) {
      const key = toNameKey(text);
      const entry = { id, text, key, isAlias: text !== name };
      entriesByKey.set(key, [...(entriesByKey.get(key) ?? []), entry]);
      (entriesByLength[key.length] ??= []).push(entry);
    }
  }
  const primaryNames = entities.map(({ id, name }) => ({ id, key: toNameKey(name) }));
  return { entriesByKey, entriesByLength, primaryNames };
};

export const hasNameKey = (key, { entriesByKey }) => entriesByKey.has(key);

const splitKey = (key, segmentCount) => {
  const getBoundary = (index) => Math.floor((index * key.length) / segmentCount);
  return Array.from({ length: segmentCount }, (_, index) => key.slice(getBoundary(index), getBoundary(index + 1)));
};

const findNearestEntries = (key, { entriesByKey, entriesByLength }) => {
  if (entriesByKey.has(key)) return { entries: entriesByKey.get(key), editDistance: 0 };

  let entries = [];
  let editDistance = getMaxEditDistance(key.length);
  // N edits leave one of N + 1 segments intact, and a substring search costs far less than an edit distance.
  const segments = splitKey(key, editDistance + 1);
  // The length difference is a lower bound of the edit distance.
  for (let length = key.length - editDistance; length <= key.length + editDistance; length += 1) {
    for (const entry of entriesByLength[length] ?? []) {
      if (!segments.some((segment) => entry.key.includes(segment))) continue;
      const entryDistance = distance(key, entry.key);
      if (entryDistance > editDistance) continue;
      entries = entryDistance === editDistance ? [...entries, entry] : [entry];
      editDistance = entryDistance;
    }
  }
  return { entries, editDistance };
};

/**
 * Returns the index entry nearest to `key` (see `toNameKey`) with its `editDistance`. Returns null when the
 * similarity is below 80% or when two entities are equally near.
 */
export const matchNameKey = (key, nameIndex) => {
  const { entries, editDistance } = findNearestEntries(key, nameIndex);
  const match = entries.find((entry) => isSimilar(editDistance, Math.max(key.length, entry.key.length)));
  return match && entries.every((entry) => entry.id === match.id) ? { ...match, editDistance } : null;
};

/** Whether another entity's name of at least `minKeyLength` starts or ends with `part.key`. */
export const isPartOfLongerName = (part, minKeyLength, { entriesByLength }) =>
  entriesByLength
    .slice(minKeyLength)
    .flat()
    .some(({ id, key }) => id !== part.id && (key.startsWith(part.key) || key.endsWith(part.key)));
