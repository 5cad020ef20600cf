import { averageBy, sortByScore } from '../collections.js';
import { TEAM_SIZE } from '../gameRules.js';
import { findAlignedLines, getColumn, getOffset, getTiltDegrees } from './rowGeometry.js';
import { countChampions, findTeamRows, getCells } from './teamRows.js';

const TEAM_DISTANCE_PITCHES = 1.77;
const TEAM_DISTANCE_TOLERANCE_PITCHES = 0.5;
// Less than half of the distance from a label to its player name.
const LABEL_DISTANCE_TOLERANCE_PITCHES = 0.11;
// A label has no other text this close. A player name has its label above, and often a player title below.
const LABEL_CLEARANCE_BAND = { minOffset: -0.34, maxOffset: 0.18 };
const MIN_SHEET_ROW_DISTANCE_PITCHES = 0.1;

// The differences that perspective causes between the two rows.
const MAX_TILT_DIFFERENCE_DEGREES = 10;
const MAX_COLUMN_DIFFERENCE_PITCHES = 0.45;

const hasPlayerNames = (row) => row.playerNames.length > 0;

/** Player names often resemble or contain a champion's name, but few equal one. */
const hasMostlyExactNames = ({ labels }) => labels.filter(({ line }) => line.isExactName).length > labels.length / 2;

const isIsolated = ({ axis, labels }, lines) =>
  findAlignedLines(axis, lines, LABEL_CLEARANCE_BAND).length === labels.length;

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
const findScreenRows = (rows, lines) => {
  const row = rows.find((candidate) => hasPlayerNames(candidate) && countChampions(candidate.labels) > 0);
  if (!row) return null;
  const otherRow = rows.find(
    (candidate) =>
      getTeamDistanceError(row, candidate) <= TEAM_DISTANCE_TOLERANCE_PITCHES && areOnSameGrid(row, candidate),
  );
  if (!otherRow) return null;

  const isAtLabelDistance = getTeamDistanceError(row, otherRow) <= LABEL_DISTANCE_TOLERANCE_PITCHES;
  const hasLabels =
    hasPlayerNames(otherRow) || (isAtLabelDistance && hasMostlyExactNames(otherRow) && isIsolated(otherRow, lines));
  const checkedRow = hasLabels ? otherRow : { ...otherRow, labels: [], playerNames: otherRow.labels };
  return pairRows(row, checkedRow, getRowDistance(row, otherRow));
};

/** A printed sheet: two rows of champion names at any distance, with no player names. */
const findSheetRows = (candidateRows) => {
  const isSheetRow = (row) => Boolean(row) && !hasPlayerNames(row) && hasMostlyExactNames(row);
  const [row, ...otherRows] = sortByScore(candidateRows, ({ labels }) => labels.length);
  if (!isSheetRow(row)) return null;

  const otherRow = otherRows.find(
    (candidate) =>
      Math.abs(getRowDistance(row, candidate)) >= MIN_SHEET_ROW_DISTANCE_PITCHES && areOnSameGrid(row, candidate),
  );
  return isSheetRow(otherRow) ? pairRows(row, otherRow, getRowDistance(row, otherRow)) : null;
};

/** A sheet whose rows are as close as a label and its player name. They must hold all ten champions of the frame. */
const findCompactSheetRows = ([row], lines) => {
  if (!row) return null;
  const championCounts = [countChampions(getCells(row)), lines.filter((line) => line.championId).length];
  if (championCounts.some((count) => count !== 2 * TEAM_SIZE)) return null;
  return [row.labels, row.playerNames].map((labels) => ({ labels, playerNames: [] }));
};

/** Returns both teams' rows, top first, as `{ labels, playerNames }` with common column numbers, or null. */
export const findTeamGrid = (lines) => {
  const candidateRows = findTeamRows(lines);
  return (
    findScreenRows(candidateRows, lines) ?? findSheetRows(candidateRows) ?? findCompactSheetRows(candidateRows, lines)
  );
};
