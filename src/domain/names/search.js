import { distance } from 'fastest-levenshtein';
import { splitWords } from './normalization.js';

export const MAX_QUERY_LENGTH = 60;
const MIN_FALLBACK_QUERY_LENGTH = 3;
const MIN_TWO_TYPO_QUERY_LENGTH = 7;
const MAX_FALLBACK_RESULT_COUNT = 8;

const toSearchTerm = (text) => {
  const words = splitWords(text.replace(/&/g, ' and '));
  return { words, key: words.join('') };
};

const sortCharacters = (text) => [...text].sort().join('');

const isExact = (name, query) => name.key === query.key;

const isPrefix = (name, query) => name.key.startsWith(query.key);

const hasWordPrefixes = (name, query) =>
  query.words.every((queryWord) => name.words.some((word) => word.startsWith(queryWord)));

/** "mf", "asol", "j4" and "jarvan 4". */
const isAbbreviation = (name, query) => {
  const words = name.words.map((word) => (word === 'iv' ? '4' : word));
  const initials = words.map((word) => word[0]).join('');
  const abbreviations = [initials, initials.slice(0, -1) + words[words.length - 1], words.join('')];
  return abbreviations.some((abbreviation) => abbreviation.startsWith(query.key));
};

const isSubstring = (name, query) => name.key.includes(query.key);

/** The first letter and a later one: "gp" for Gangplank, "ww" for Warwick. */
const isContraction = (name, { key }) => key.length === 2 && name.key[0] === key[0] && name.key.includes(key[1], 1);

const isTypo = (expectedKey, typedKey) => {
  if (typedKey.length < MIN_FALLBACK_QUERY_LENGTH) return false;
  const editDistance = distance(expectedKey, typedKey);
  if (editDistance !== 2) return editDistance < 2;
  const isTransposition = sortCharacters(expectedKey) === sortCharacters(typedKey);
  return isTransposition || typedKey.length >= MIN_TWO_TYPO_QUERY_LENGTH;
};

const isMistypedName = (name, query) => [name.key, ...name.words].some((key) => isTypo(key, query.key));

const isMistypedPrefix = (name, { key }) =>
  [key.length, key.length + 1].some((length) => isTypo(name.key.slice(0, length), key));

const matchesAlias = ({ entity }, query) =>
  query.key.length >= MIN_FALLBACK_QUERY_LENGTH &&
  entity.aliases.map(toSearchTerm).some((alias) => isPrefix(alias, query) || hasWordPrefixes(alias, query));

// Both lists are in descending order of relevance.
const NAME_MATCHERS = [isExact, isPrefix, hasWordPrefixes, isAbbreviation, isSubstring];
const FALLBACK_MATCHERS = [isContraction, isMistypedName, isMistypedPrefix, matchesAlias];

const rankEntities = (names, query, matchers) => {
  const matchedNames = matchers.flatMap((isMatch) => names.filter((name) => isMatch(name, query)));
  return [...new Set(matchedNames)].map((name) => name.entity);
};

/** Normalizes and sorts the names once, so that a keystroke only matches them. */
export const createSearchIndex = (entities) =>
  entities
    .map((entity) => ({ entity, ...toSearchTerm(entity.name) }))
    .sort((first, second) => (first.key < second.key ? -1 : 1));

/**
 * Returns the champions or augments that match `queryText`, best match first, or all of them in alphabetical order
 * for a blank query. Typos and aliases (skin names) are considered only when no name matches.
 */
export const searchByName = (searchIndex, queryText) => {
  const trimmedText = queryText.trim();
  if (trimmedText === '') return searchIndex.map((name) => name.entity);

  const query = toSearchTerm(trimmedText.slice(0, MAX_QUERY_LENGTH).toLowerCase());
  if (query.key === '') return [];

  const results = rankEntities(searchIndex, query, NAME_MATCHERS);
  if (results.length > 0) return results;
  return rankEntities(searchIndex, query, FALLBACK_MATCHERS).slice(0, MAX_FALLBACK_RESULT_COUNT);
};
