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

/** Skins of one theme differ only in their last word, so a similar theme alone does not identify a champion. */
const hasSimilarEnding = (text, skinName) => {
  const lastWordKey = toNameKey(getLabelWords(skinName).slice(-1).join(''));
  const textKey = toNameKey(getLabelWords(text).join(''));
  const maxEditDistance = MAX_LAST_WORD_ERROR_RATE * lastWordKey.length;
  const endingLengths = [lastWordKey.length - 1, lastWordKey.length, lastWordKey.length + 1];
  return endingLengths.some((length) => distance(textKey.slice(-length), lastWordKey) <= maxEditDistance);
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

  return match && (!match.isAlias || hasSimilarEnding(text, match.text)) ? match.id : null;
};
