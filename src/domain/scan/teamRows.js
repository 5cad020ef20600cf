import { TEAM_SIZE } from '../gameRules.js';
import { createRange, sortByScore, sumBy } from './collections.js';
import { canFormRow, createAxis, filterLinesInBand, findCells } from './rowGeometry.js';

// Offsets in pitches. A player name is 0.27 below its label, and only that position tells the two apart.
const ROW_BAND = { minOffset: -0.05, maxOffset: 0.05 };
const BAND_BELOW = { minOffset: 0.2, maxOffset: 0.34 };
const BAND_ABOVE = { minOffset: -0.34, maxOffset: -0.2 };

const MIN_CELL_COUNT = 3;
const MIN_CONFIRMING_CELL_COUNT = 2;
const MAX_ANCHOR_COUNT = 40;
const END_COLUMNS = createRange(MIN_CELL_COUNT - 1, TEAM_SIZE - 1);

export const countChampions = (cells) => cells.filter((cell) => cell.line.championId).length;

/** Returns an axis for each way in which two lines can be the ends of a row of at least three. */
const createAxes = (leftLine, rightLine, lines) => {
  const widestAxis = createAxis(leftLine.center, rightLine.center, END_COLUMNS[0]);
  const collinearLines = filterLinesInBand(widestAxis, lines, ROW_BAND).filter(
    ({ center }) => center.x >= leftLine.center.x && center.x <= rightLine.center.x,
  );
  if (collinearLines.length < MIN_CELL_COUNT) return [];
  return END_COLUMNS.map((endColumn) => createAxis(leftLine.center, rightLine.center, endColumn))
    .filter((axis) => axis.pitch >= Math.max(leftLine.box.width, rightLine.box.width))
    .filter((axis) => findCells(axis, collinearLines, ROW_BAND).length >= MIN_CELL_COUNT);
};

const createTeamRow = (axis, lines) => {
  const [above, cells, below] = [BAND_ABOVE, ROW_BAND, BAND_BELOW].map((band) => findCells(axis, lines, band));
  if (below.length - above.length >= MIN_CONFIRMING_CELL_COUNT) return { axis, labels: cells, playerNames: below };
  if (above.length - below.length >= MIN_CONFIRMING_CELL_COUNT) return { axis, labels: above, playerNames: cells };
  return { axis, labels: cells, playerNames: [] };
};

const scoreTeamRow = ({ labels, playerNames }) =>
  countChampions(labels) + sumBy([...labels, ...playerNames], (cell) => 1 - cell.columnError);

/**
 * Returns every candidate for a team's row of cards as `{ axis, labels, playerNames }`, best first. The `labels` of a
 * candidate without `playerNames` are unconfirmed: they can be player names whose labels were not recognized.
 */
export const findTeamRows = (lines) => {
  const anchors = sortByScore(lines, (line) => (line.championId ? 1 : 0)).slice(0, MAX_ANCHOR_COUNT);
  const axes = anchors.flatMap((left) =>
    anchors.filter((right) => canFormRow(left, right)).flatMap((right) => createAxes(left, right, anchors)),
  );
  const rows = axes.map((axis) => createTeamRow(axis, lines));
  return sortByScore(rows, scoreTeamRow);
};
