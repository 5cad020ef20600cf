import { createRange, sortByScore } from '../collections.js';
import { TEAM_SIZE } from '../gameRules.js';
import { matchChampionLabel } from '../names/championLabel.js';
import { hasNameKey } from '../names/nameIndex.js';
import { getLineInColumn } from './rowGeometry.js';
import { findTeamGrid } from './teamGrid.js';
import { countChampions, getCells } from './teamRows.js';
import { prepareLines } from './textLines.js';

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
    isExactName: hasNameKey(line.key, gameData.championNameIndex),
  }));
  const rows = findTeamGrid(lines);
  const firstColumn = rows && findFirstColumn(rows);
  if (firstColumn === null) return { topRow: Array(TEAM_SIZE).fill(null), bottomRow: Array(TEAM_SIZE).fill(null) };

  const [topRow, bottomRow] = rows.map((row) => getChampionIds(row, firstColumn));
  return { topRow, bottomRow };
};
