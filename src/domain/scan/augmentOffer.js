import { createRange, sumBy } from '../collections.js';
import { MAX_OFFER_SIZE } from '../gameRules.js';
import { matchAugmentTitles } from './augmentTitles.js';
import { findAlignedLines, findCells, getColumnCenter, getLineInColumn } from './rowGeometry.js';
import { centerBoxAt, prepareLines } from './textLines.js';
import { containsWord, findTitleRow, TITLE_BAND } from './titleRow.js';

// Stricter than for a matched title, because a side panel taken for a fourth card keeps the offer incomplete.
const UNMATCHED_TITLE_BAND = { ...TITLE_BAND, columnTolerance: 0.16 };
// Offsets of a card's tags and description, in pitches.
const BODY_BAND = { ...UNMATCHED_TITLE_BAND, minOffset: TITLE_BAND.maxOffset, maxOffset: 0.45 };
// More than a player name that is visible beside the cards.
const MIN_BODY_TEXT_WIDTH_PITCHES = 0.3;

/** Returns the columns that hold enough tag and description text to be a card, although no title was recognized. */
const findBodyColumns = (axis, lines) => {
  const cells = findAlignedLines(axis, lines, BODY_BAND);
  const getTextWidth = (column) => sumBy(cells, (cell) => (cell.column === column ? cell.line.box.width : 0));
  const columns = [...new Set(cells.map((cell) => cell.column))];
  return columns.filter((column) => getTextWidth(column) >= MIN_BODY_TEXT_WIDTH_PITCHES * axis.pitch);
};

/** Returns the columns from the first title to the last, extended to the nearest other cards that fit in an offer. */
const getOfferColumns = (titleColumns, cardColumns) => {
  let first = Math.min(...titleColumns);
  let last = Math.max(...titleColumns);
  const middle = (first + last) / 2;
  const nearestFirst = [...cardColumns].sort((left, right) => Math.abs(left - middle) - Math.abs(right - middle));
  for (const column of nearestFirst) {
    if (Math.max(last, column) - Math.min(first, column) >= MAX_OFFER_SIZE) continue;
    first = Math.min(first, column);
    last = Math.max(last, column);
  }
  return createRange(first, last);
};

/** An offer never repeats an augment, and either of two equal readings can be the wrong one. */
const clearDuplicates = (slots) =>
  slots.map((slot) =>
    slots.some((other) => other !== slot && other.augmentId === slot.augmentId) ? { ...slot, augmentId: null } : slot,
  );

/**
 * Returns up to four `{ augmentId, box }` slots from left to right, or [] when no title is found. An unresolved slot
 * has a null `augmentId`, an estimated `box` when its title has no text, and `isBlank` when its whole card has none.
 */
export const parseAugmentOffer = (recognizedLines, gameData) => {
  const lines = matchAugmentTitles(prepareLines(recognizedLines), gameData);
  const row = findTitleRow(lines);
  if (!row) return [];

  const { axis, titles } = row;
  const wordLines = lines.filter(containsWord);
  const rowCells = findCells(axis, wordLines, UNMATCHED_TITLE_BAND);
  const titleColumns = titles.map((cell) => cell.column);
  const cardColumns = [...rowCells.map((cell) => cell.column), ...findBodyColumns(axis, wordLines)];
  const columns = getOfferColumns(titleColumns, cardColumns);
  if (columns.length > MAX_OFFER_SIZE) return [];

  const createSlot = (column) => {
    const title = getLineInColumn(titles, column);
    if (title) return { augmentId: title.augmentId, box: title.box };
    const estimatedBox = centerBoxAt(titles[0].line.box, getColumnCenter(axis, column));
    if (!cardColumns.includes(column)) return { augmentId: null, box: estimatedBox, isBlank: true };
    return { augmentId: null, box: getLineInColumn(rowCells, column)?.box ?? estimatedBox };
  };
  return clearDuplicates(columns.map(createSlot));
};
