import { createRange, sortByScore, sumBy } from '../collections.js';
import { TEAM_SIZE } from '../gameRules.js';
import { canFormRow, createAxis, filterLinesInBand, findCells, getColumn, getLineInColumn } from './rowGeometry.js';

// Offsets in pitches. A player name is 0.27 below its label, and only that position tells the two apart.
const ROW_BAND = { minOffset: -0.05, maxOffset: 0.05 };
const BAND_BELOW = { minOffset: 0.2, maxOffset: 0.34 };
const BAND_ABOVE = { minOffset: -0.34, maxOffset: -0.2 };

const MIN_CELL_COUNT = 3;
const MAX_ROW_LINE_COUNT = 2 * TEAM_SIZE;
const MIN_STACKED_PAIR_COUNT = 2;
const MAX_ANCHOR_COUNT = 40;
const CELL_SCORE = 2;
const CHAMPION_SCORE = 0.5;
const END_COLUMNS = createRange(MIN_CELL_COUNT - 1, TEAM_SIZE - 1);

export const getCells = (row) => [...row.labels, ...row.playerNames];

export const countChampions = (cells) => cells.filter((cell) => cell.line.championId).length;

/** Returns an axis for each way in which two lines can be the ends of a row of at least three. */
const createAxes = (leftLine, rightLine, lines) => {
  const widestAxis = createAxis(leftLine.center, rightLine.center, END_COLUMNS[0]);
  const collinearLines = filterLinesInBand(widestAxis, lines, ROW_BAND).filter(
    ({ center }) => center.x >= leftLine.center.x && center.x <= rightLine.center.x,
  );
  if (collinearLines.length < MIN_CELL_COUNT || collinearLines.length > MAX_ROW_LINE_COUNT) return [];
  return END_COLUMNS.map((endColumn) => createAxis(leftLine.center, rightLine.center, endColumn))
    .filter((axis) => axis.pitch >= Math.max(leftLine.box.width, rightLine.box.width))
    .filter((axis) => findCells(axis, collinearLines, ROW_BAND).length >= MIN_CELL_COUNT);
};

/** Whether enough of `lowerCells` are directly below one of `upperCells` to be the player names of labels. */
const areStacked = (upperCells, lowerCells) =>
  lowerCells.filter(({ column }) => getLineInColumn(upperCells, column)).length >= MIN_STACKED_PAIR_COUNT;

/** Also true below labels that were merged into one line, which is too wide to be a cell. */
const isBelowLabel = (axis, { column }, linesAbove) =>
  linesAbove.some(
    ({ championId, center, box }) =>
      championId && Math.abs(getColumn(axis, center) - column) * axis.pitch <= box.width / 2,
  );

const createTeamRow = (axis, lines) => {
  const isInTeam = ({ column }) => column > axis.endColumn - TEAM_SIZE && column < TEAM_SIZE;
  const [above, cells, below] = [BAND_ABOVE, ROW_BAND, BAND_BELOW].map((band) =>
    findCells(axis, lines, band).filter(isInTeam),
  );
  if (areStacked(above, cells) && above.length >= below.length) return { axis, labels: above, playerNames: cells };

  const linesAbove = filterLinesInBand(axis, lines, BAND_ABOVE);
  if (cells.some((cell) => isBelowLabel(axis, cell, linesAbove))) return null;
  return { axis, labels: cells, playerNames: areStacked(cells, below) ? below : [] };
};

const scoreTeamRow = (row) =>
  sumBy(getCells(row), (cell) => CELL_SCORE - cell.error) + CHAMPION_SCORE * countChampions(row.labels);

/**
 * Returns every candidate for a team's row of cards as `{ axis, labels, playerNames }`, best first. The `labels` of a
 * candidate without `playerNames` are unconfirmed: they can be player names whose labels were not recognized.
 */
export const findTeamRows = (lines) => {
  const anchors = sortByScore(lines, (line) => (line.championId ? 1 : 0)).slice(0, MAX_ANCHOR_COUNT);
  const axes = anchors.flatMap((left) =>
    anchors.filter((right) => canFormRow(left, right)).flatMap((right) => createAxes(left, right, anchors)),
  );
  const rows = axes.map((axis) => createTeamRow(axis, lines)).filter(Boolean);
  return sortByScore(rows, scoreTeamRow);
};
