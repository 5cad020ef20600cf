import { distance } from 'fastest-levenshtein';
import { matchNameKey } from './nameIndex.js';
import { splitWords, toNameKey } from './normalization.js';

const NAME_WORD_COUNTS = [3, 2, 1];
const MAX_LAST_WORD_ERROR_RATE = 0.4;
const EDITION_YEAR_PATTERN = /\(?\d{4}\)?\s*$/;

const getLabelWords = (text) => splitWords(text.replace(EDITION_YEAR_PATTERN, ''));

const matchTrailingName = (text, { entriesByKey }) => {
  const words = getLabelWords(text);
  const keys = NAME_WORD_COUNTS.map((wordCount) => toNameKey(words.slice(-wordCount).join('')));
  return keys.flatMap((key) => entriesByKey.get(key) ?? []).find((entry) => !entry.isAlias);
};

const getEndingErrorRate = (textKey, nameKey) => {
  const endingLengths = [nameKey.length - 1, nameKey.length, nameKey.length + 1];
  return Math.min(...endingLengths.map((length) => distance(textKey.slice(-length), nameKey))) / nameKey.length;
};

/**
 * Skins of one theme differ only in their last word, so a similar theme does not identify a champion. The end of
 * `text` must resemble the last word of the matched skin name more than any other champion's name.
 */
const isConfirmedByEnding = (text, skinMatch, { primaryNames }) => {
  const textKey = toNameKey(getLabelWords(text).join(''));
  const errorRate = getEndingErrorRate(textKey, toNameKey(getLabelWords(skinMatch.text).slice(-1).join('')));
  if (errorRate === 0) return true;
  const isEquallyNear = ({ id, key }) => id !== skinMatch.id && getEndingErrorRate(textKey, key) <= errorRate;
  return errorRate <= MAX_LAST_WORD_ERROR_RATE && !primaryNames.some(isEquallyNear);
};

/**
 * Returns the id of the champion that a loading-screen label (a champion or skin name) denotes, or null.
 * A trailing champion name precedes a fuzzy match, which would read a new "Star Guardian Vex" as Lux's skin.
 */
export const matchChampionLabel = (text, nameIndex) => {
  const match = matchNameKey(toNameKey(text), nameIndex);
  if (match?.editDistance === 0) return match.id;

  const trailingMatch = matchTrailingName(text, nameIndex);
  if (trailingMatch) return trailingMatch.id;

  return match && (!match.isAlias || isConfirmedByEnding(text, match, nameIndex)) ? match.id : null;
};
