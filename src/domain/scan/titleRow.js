import { MAX_OFFER_SIZE, MIN_OFFER_SIZE } from '../gameRules.js';
import { createRange, sortByScore } from './collections.js';
import { canFormRow, createAxis, findCells } from './rowGeometry.js';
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
const MIN_LONE_TITLE_KEY_LENGTH = 6;
const MAX_ANCHOR_COUNT = 16;
const END_COLUMNS = createRange(1, MAX_OFFER_SIZE - 1);

/** False for counters, key hints and icons that were recognized as characters. */
export const containsWord = (line) => WORD_PATTERN.test(line.text);

/** A title is the first text of its card. A name under other text, or before a full stop, is usually a description. */
const isHeading = (line, lines) => {
  const clearance = TITLE_CLEARANCE_CHARACTERS * getCharacterWidth([line]);
  const isAbove = ({ center, box }) =>
    center.y < line.center.y &&
    line.center.y - center.y <= clearance &&
    Math.abs(line.center.x - center.x) <= box.width / 2;
  return !SENTENCE_END_PATTERN.test(line.text) && !lines.some((other) => isAbove(other) && containsWord(other));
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

const findMultipleTitleRow = (matchedLines, headings) => {
  const countHeadings = ({ titles }) => titles.filter(({ line }) => headings.includes(line)).length;
  // Any two lines are collinear, so two names form a row only when both are headings.
  const rows = createRows(matchedLines, matchedLines, matchedLines).filter(
    (row) => row.titles.length >= MIN_OFFER_SIZE || countHeadings(row) === 2,
  );
  return sortByScore(rows, (row) => row.titles.length + countHeadings(row) + getPitchPlausibility(row))[0];
};

const createHorizontalRow = (title) => {
  const pitch = TYPICAL_PITCH_CHARACTERS * getCharacterWidth([title]);
  const axis = createAxis(title.center, { x: title.center.x + pitch, y: title.center.y }, 1);
  return { axis, titles: [{ line: title, column: 0 }] };
};

/** Fits the row through an unmatched heading at card spacing. A short name alone ("Stats") is too common to trust. */
const findSingleTitleRow = (title, lines) => {
  const headings = lines.filter((line) => containsWord(line) && isHeading(line, lines));
  const rows = [...createRows([title], headings, [title]), ...createRows(headings, [title], [title])];
  const [row] = sortByScore(rows.filter(hasCardPitch), getPitchPlausibility);
  return row || title.key.length < MIN_LONE_TITLE_KEY_LENGTH ? row : createHorizontalRow(title);
};

/** Returns `{ axis, titles }`, where `titles` are the cells that name an augment, or undefined when there is no row. */
export const findTitleRow = (lines) => {
  const matchedLines = lines.filter((line) => line.augmentId).slice(0, MAX_ANCHOR_COUNT);
  const headings = matchedLines.filter((line) => isHeading(line, lines));
  const row = findMultipleTitleRow(matchedLines, headings);
  return !row && headings.length === 1 ? findSingleTitleRow(headings[0], lines) : row;
};
