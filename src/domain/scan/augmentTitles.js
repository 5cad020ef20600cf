import { sortByScore } from '../collections.js';
import { hasNameKey, isPartOfLongerName, matchNameKey } from '../names/nameIndex.js';
import { getBoxCenter, mergeBoxes } from './textLines.js';

const MAX_LINE_SPACING_HEIGHTS = 2.5;
const MAX_WORD_GAP_HEIGHTS = 1;
const MAX_PRECEDING_LINE_COUNT = 3;
const MAX_SPURIOUS_CHARACTER_COUNT = 2;
const QUEST_PREFIX = 'quest';

const isWrappedAbove = (first, second) => {
  const lineHeight = Math.min(first.box.height, second.box.height);
  const deltaY = second.center.y - first.center.y;
  return deltaY <= MAX_LINE_SPACING_HEIGHTS * lineHeight && Math.abs(second.center.x - first.center.x) < deltaY;
};

const isAdjacentOnLeft = (first, second) => {
  const lineHeight = Math.min(first.box.height, second.box.height);
  const gap = second.box.x - (first.box.x + first.box.width);
  return (
    first.center.x < second.box.x &&
    Math.abs(gap) <= MAX_WORD_GAP_HEIGHTS * lineHeight &&
    Math.abs(second.center.y - first.center.y) < lineHeight
  );
};

/** Whether `first` and `second` can be consecutive parts of one title. */
const areConsecutive = (first, second) => isWrappedAbove(first, second) || isAdjacentOnLeft(first, second);

/** A quest's card can print "Quest:" before the name. */
const matchTitleKey = (key, nameIndex) => {
  const match = matchNameKey(key, nameIndex);
  return match || !key.startsWith(QUEST_PREFIX) ? match : matchNameKey(key.slice(QUEST_PREFIX.length), nameIndex);
};

const countMatchedCharacters = ({ match }) => (match ? match.key.length - match.editDistance : 0);

const joinLines = (first, second, nameIndex) => {
  const key = first.key + second.key;
  const box = mergeBoxes(first.box, second.box);
  // A title wraps upward, so its last line is the one on the title row.
  const center = isWrappedAbove(first, second) ? second.center : getBoxCenter(box);
  const text = `${first.text} ${second.text}`;
  return { text, key, box, center, match: matchTitleKey(key, nameIndex), parts: [first, second] };
};

const isBetterThanParts = (joinedLine) =>
  joinedLine.parts.every((part) => countMatchedCharacters(joinedLine) > countMatchedCharacters(part));

const findPrecedingLines = (line, lines) => {
  const getProximity = ({ center }) => -Math.hypot(center.x - line.center.x, center.y - line.center.y);
  const precedingLines = lines.filter((other) => areConsecutive(other, line));
  return sortByScore(precedingLines, getProximity).slice(0, MAX_PRECEDING_LINE_COUNT);
};

/** Replaces each pair of lines that matches a name better together than apart with one line. */
const joinTitleParts = (lines, nameIndex) => {
  const joinedLines = lines
    .flatMap((second) => findPrecedingLines(second, lines).map((first) => joinLines(first, second, nameIndex)))
    .filter(isBetterThanParts);

  const result = new Set(lines);
  for (const joinedLine of sortByScore(joinedLines, countMatchedCharacters)) {
    if (!joinedLine.parts.every((part) => result.has(part))) continue;
    joinedLine.parts.forEach((part) => result.delete(part));
    result.add(joinedLine);
  }
  return [...result];
};

/** "Recursion" under or beside an illegible word can be "Infinite Recursion". */
const isPossibleFragment = (line, lines, nameIndex) =>
  lines
    .filter((other) => areConsecutive(other, line) || isAdjacentOnLeft(line, other))
    .map((other) => line.key.length + other.key.length - MAX_SPURIOUS_CHARACTER_COUNT)
    .some((minKeyLength) => isPartOfLongerName(line.match, minKeyLength, nameIndex));

/** A fuzzy match can be exactly another text: "Thresh" is not "THRASH", and "Stats on Stats on" lacks its last line. */
const isOtherName = ({ key, match }, { championNameIndex, augmentNameIndex }) =>
  match.editDistance > 0 &&
  (hasNameKey(key, championNameIndex) || isPartOfLongerName({ id: match.id, key }, key.length, augmentNameIndex));

/** Returns `lines` with wrapped and split titles joined, each with the `augmentId` that it names or null. */
export const matchAugmentTitles = (lines, gameData) => {
  const nameIndex = gameData.augmentNameIndex;
  const matchedLines = lines.map((line) => ({ ...line, match: matchTitleKey(line.key, nameIndex) }));
  const joinedLines = joinTitleParts(matchedLines, nameIndex);
  const isReliable = (line) => !isOtherName(line, gameData) && !isPossibleFragment(line, joinedLines, nameIndex);
  return joinedLines.map((line) => ({ ...line, augmentId: line.match && isReliable(line) ? line.match.id : null }));
};
