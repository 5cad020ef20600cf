import { createRange, sortByScore } from '../collections.js';
import { MAX_OFFER_SIZE, MIN_OFFER_SIZE } from '../gameRules.js';
import { canFormRow, createAxis, findCells, fitKeystone } from './rowGeometry.js';
import { getCharacterWidth } from './textLines.js';

// Offsets in pitches. The tags are 0.08 below the title, and the first line of a wrapped title is 0.08 above it.
export const TITLE_BAND = { minOffset: -0.05, maxOffset: 0.05 };

// Distances in character widths of the title.
const TYPICAL_PITCH_CHARACTERS = 33;
const MIN_PITCH_CHARACTERS = 22;
const MAX_PITCH_CHARACTERS = 50;
const TITLE_CLEARANCE_CHARACTERS = 8;

const WORD_PATTERN = /[a-z]{3}/i;
const SENTENCE_END_PATTERN = /[.,]$/;
const MIN_HEADING_SIZE_RATIO = 1.5;
const MAX_SHORT_KEY_LENGTH = 5;
const MAX_ANCHOR_COUNT = 16;
const END_COLUMNS = createRange(1, MAX_OFFER_SIZE - 1);

/** False for counters, key hints and icons that were recognized as characters. */
export const containsWord = (line) => WORD_PATTERN.test(line.text);

/** A short name is a common word ("Power", "Stats"), and box padding inflates its character width. */
const isShort = (line) => line.key.length <= MAX_SHORT_KEY_LENGTH;

const endsSentence = (line) => SENTENCE_END_PATTERN.test(line.text);

/** A name that ends a sentence, or is below text of a similar or larger size, is usually part of a description. */
const isHeading = (line, lines) => {
  const characterWidth = getCharacterWidth([line]);
  const isAbove = ({ center, box }) =>
    center.y < line.center.y &&
    line.center.y - center.y <= TITLE_CLEARANCE_CHARACTERS * characterWidth &&
    Math.abs(line.center.x - center.x) <= box.width / 2;
  const isSmaller = (other) => !isShort(line) && characterWidth >= MIN_HEADING_SIZE_RATIO * getCharacterWidth([other]);
  return !endsSentence(line) && lines.filter(isAbove).filter(containsWord).every(isSmaller);
};

const createAxes = (firstLine, secondLine) =>
  END_COLUMNS.map((endColumn) => createAxis(firstLine.center, secondLine.center, endColumn));

const getPitchInCharacters = ({ axis, titles }) =>
  axis.pitch / getCharacterWidth(titles.flatMap(({ line }) => line.parts ?? line));

/** From 0 to 1. The font size tells whether two titles are on adjacent cards or have unread cards between them. */
const getPitchPlausibility = (row) => {
  const ratio = getPitchInCharacters(row) / TYPICAL_PITCH_CHARACTERS;
  return Math.min(ratio, 1 / ratio);
};

const hasCardPitch = (row) => {
  const pitch = getPitchInCharacters(row);
  return pitch >= MIN_PITCH_CHARACTERS && pitch <= MAX_PITCH_CHARACTERS;
};

/** Returns a row for each axis through one of `leftLines` and one of `rightLines`. */
const createRows = (leftLines, rightLines, matchedLines) =>
  leftLines
    .flatMap((left) =>
      rightLines.filter((right) => canFormRow(left, right)).flatMap((right) => createAxes(left, right)),
    )
    .map((axis) => ({ axis, titles: findCells(axis, matchedLines, TITLE_BAND) }));

/** Refits the axis through all the titles, so that it also locates a card beyond the outer ones. */
const refitRow = ({ titles }) => {
  const sortedTitles = sortByScore(titles, (cell) => -cell.column);
  const cells = sortedTitles.map(({ line, column }) => ({ line, column: column - sortedTitles[0].column }));
  const [first, second] = cells;
  const last = cells[cells.length - 1];
  const axis = createAxis(first.line.center, last.line.center, last.column);
  return { axis: second === last ? axis : fitKeystone(axis, second.line.center, second.column), titles: cells };
};

const findMultipleTitleRow = (matchedLines, headings) => {
  const countHeadings = ({ titles }) => titles.filter(({ line }) => headings.includes(line)).length;
  // Any two lines are collinear, so they must be headings. Three can be titles below another program's overlay.
  const isTitleRow = (row) =>
    countHeadings(row) > 1 || row.titles.filter(({ line }) => !endsSentence(line)).length >= MIN_OFFER_SIZE;
  const scoreRow = (row) => row.titles.length + countHeadings(row) + getPitchPlausibility(row);
  const [bestRow] = sortByScore(createRows(matchedLines, matchedLines, matchedLines).filter(isTitleRow), scoreRow);
  return bestRow && refitRow(bestRow);
};

const createHorizontalRow = (title) => {
  const pitch = TYPICAL_PITCH_CHARACTERS * getCharacterWidth([title]);
  const axis = createAxis(title.center, { x: title.center.x + pitch, y: title.center.y }, 1);
  return { axis, titles: [{ line: title, column: 0 }] };
};

/** Fits the row through an unmatched heading at card spacing. Without one, only a long name is a title. */
const findSingleTitleRow = (title, lines) => {
  const headings = lines.filter((line) => containsWord(line) && isHeading(line, lines));
  const rows = [...createRows([title], headings, [title]), ...createRows(headings, [title], [title])];
  const [row] = sortByScore(rows.filter(hasCardPitch), getPitchPlausibility);
  return row || isShort(title) ? row : createHorizontalRow(title);
};

/** Returns `{ axis, titles }`, where `titles` are the cells that name an augment, or undefined when there is no row. */
export const findTitleRow = (lines) => {
  const matchedLines = lines.filter((line) => line.augmentId).slice(0, MAX_ANCHOR_COUNT);
  const headings = matchedLines.filter((line) => isHeading(line, lines));
  const row = findMultipleTitleRow(matchedLines, headings);
  return !row && headings.length === 1 ? findSingleTitleRow(headings[0], lines) : row;
};
