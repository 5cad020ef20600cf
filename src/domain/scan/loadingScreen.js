import { TEAM_SIZE } from '../gameRules.js';
import { matchChampionLabel } from '../names/championLabel.js';
import { averageBy, createRange, sortByScore } from './collections.js';
import { getColumn, getLineInColumn, getOffset, getTiltDegrees } from './rowGeometry.js';
import { countChampions, findTeamRows } from './teamRows.js';
import { prepareLines } from './textLines.js';

const TEAM_DISTANCE_PITCHES = 1.77;
const TEAM_DISTANCE_TOLERANCE_PITCHES = 0.5;
// Less than half of the distance from a label to its player name.
const LABEL_DISTANCE_TOLERANCE_PITCHES = 0.11;
const MIN_SHEET_ROW_DISTANCE_PITCHES = 0.1;

// The differences that perspective causes between the two rows.
const MAX_TILT_DIFFERENCE_DEGREES = 10;
const MAX_COLUMN_DIFFERENCE_PITCHES = 0.45;

const getCells = (row) => [...row.labels, ...row.playerNames];

const hasPlayerNames = (row) => row.playerNames.length > 0;

const isMostlyChampions = ({ labels }) => labels.length - countChampions(labels) <= 1;

/** The distance between the rows' labels in their mean pitch; positive when `otherRow` is below `row`. */
const getRowDistance = (row, otherRow) => {
  const getLabelOffset = ({ labels }) => averageBy(labels, ({ line }) => getOffset(row.axis, line.center));
  const meanPitch = (row.axis.pitch + otherRow.axis.pitch) / 2;
  return ((getLabelOffset(otherRow) - getLabelOffset(row)) * row.axis.pitch) / meanPitch;
};

const getTeamDistanceError = (row, otherRow) =>
  Math.abs(Math.abs(getRowDistance(row, otherRow)) - TEAM_DISTANCE_PITCHES);

/** The column of `row` that holds column 0 of `otherRow`. */
const getColumnShift = (row, otherRow) => Math.round(getColumn(row.axis, otherRow.axis.origin));

const areOnSameGrid = (row, otherRow) => {
  const columnShift = getColumnShift(row, otherRow);
  const isAligned = ({ line, column }) =>
    Math.abs(getColumn(row.axis, line.center) - column - columnShift) <= MAX_COLUMN_DIFFERENCE_PITCHES;
  const tiltDifference = Math.abs(getTiltDegrees(row.axis) - getTiltDegrees(otherRow.axis));
  return tiltDifference <= MAX_TILT_DIFFERENCE_DEGREES && otherRow.labels.every(isAligned);
};

/** Returns `[topRow, bottomRow]`, both numbered in the columns of `row`. */
const pairRows = (row, otherRow, rowDistance) => {
  const columnShift = getColumnShift(row, otherRow);
  const shiftCells = (cells) => cells.map((cell) => ({ ...cell, column: cell.column + columnShift }));
  const shiftedRow = { labels: shiftCells(otherRow.labels), playerNames: shiftCells(otherRow.playerNames) };
  return rowDistance > 0 ? [row, shiftedRow] : [shiftedRow, row];
};

/** The game's layout: player names confirm one team's labels, and the other team is at a known distance. */
const findScreenRows = (rows) => {
  const row = rows.find(hasPlayerNames);
  if (!row) return null;
  const otherRow = rows.find(
    (candidate) =>
      getTeamDistanceError(row, candidate) <= TEAM_DISTANCE_TOLERANCE_PITCHES && areOnSameGrid(row, candidate),
  );
  if (!otherRow) return null;

  const isAtLabelDistance = getTeamDistanceError(row, otherRow) <= LABEL_DISTANCE_TOLERANCE_PITCHES;
  const hasLabels = hasPlayerNames(otherRow) || (isAtLabelDistance && isMostlyChampions(otherRow));
  const checkedRow = hasLabels ? otherRow : { ...otherRow, labels: [], playerNames: otherRow.labels };
  return pairRows(row, checkedRow, getRowDistance(row, otherRow));
};

/** A printed sheet: two rows of champion names at any distance, with no player names. */
const findSheetRows = (rows) => {
  // Rows as close as a label and its player name are a sheet only when all ten lines are champions.
  const isSheetRow = (row) =>
    hasPlayerNames(row) ? countChampions(getCells(row)) === 2 * TEAM_SIZE : isMostlyChampions(row);
  const [row] = rows;
  if (!row || !isSheetRow(row)) return null;
  if (hasPlayerNames(row)) return [row.labels, row.playerNames].map((labels) => ({ labels, playerNames: [] }));

  const otherRow = rows.find(
    (candidate) =>
      Math.abs(getRowDistance(row, candidate)) >= MIN_SHEET_ROW_DISTANCE_PITCHES && areOnSameGrid(row, candidate),
  );
  return otherRow && isSheetRow(otherRow) ? pairRows(row, otherRow, getRowDistance(row, otherRow)) : null;
};

/** Returns the first of the five adjacent columns that hold the most text, or null when that is ambiguous. */
const findFirstColumn = (rows) => {
  const columns = rows.flatMap(getCells).map((cell) => cell.column);
  const minColumn = Math.min(...columns);
  const countCellsFrom = (first) => columns.filter((column) => column >= first && column < first + TEAM_SIZE).length;
  const [best, secondBest] = sortByScore(createRange(minColumn - 1, Math.max(...columns)), countCellsFrom);
  if (countCellsFrom(best) > countCellsFrom(secondBest)) return best;

  // A photo that crops one outer column still gives the teams and the order of eight champions.
  const isCropped = rows.every(({ labels }) => countChampions(labels) === TEAM_SIZE - 1);
  return isCropped ? minColumn : null;
};

const getChampionIds = ({ labels }, firstColumn) =>
  createRange(firstColumn, firstColumn + TEAM_SIZE - 1).map(
    (column) => getLineInColumn(labels, column)?.championId ?? null,
  );

/** Returns `{ topRow, bottomRow }`, each five champion ids from left to right, with null for an unresolved card. */
export const parseLoadingScreen = (recognizedLines, gameData) => {
  const lines = prepareLines(recognizedLines).map((line) => ({
    ...line,
    championId: matchChampionLabel(line.text, gameData.championNameIndex),
  }));
  const candidateRows = findTeamRows(lines);
  const rows = findScreenRows(candidateRows) ?? findSheetRows(candidateRows);
  const firstColumn = rows && findFirstColumn(rows);
  if (firstColumn === null) return { topRow: Array(TEAM_SIZE).fill(null), bottomRow: Array(TEAM_SIZE).fill(null) };

  const [topRow, bottomRow] = rows.map((row) => getChampionIds(row, firstColumn));
  return { topRow, bottomRow };
};
