// An axis is the coordinate system of a row of evenly spaced cards. Its unit is the pitch, the distance between two
// adjacent cards. `column` runs along the row and `offset` runs downward from it, so neither depends on tilt or scale.

// A 12° camera tilt plus the convergence of perspective.
const MAX_ROW_TILT_DEGREES = 20;
const MAX_ROW_SLOPE = Math.tan((MAX_ROW_TILT_DEGREES * Math.PI) / 180);
const COLUMN_TOLERANCE_PITCHES = 0.25;

export const canFormRow = (leftLine, rightLine) => {
  const deltaX = rightLine.center.x - leftLine.center.x;
  const deltaY = rightLine.center.y - leftLine.center.y;
  return deltaX >= Math.max(leftLine.box.width, rightLine.box.width) && Math.abs(deltaY) <= MAX_ROW_SLOPE * deltaX;
};

/** Creates the axis that has `origin` in column 0 and `end` in column `endColumn`. */
export const createAxis = (origin, end, endColumn) => {
  const step = { x: (end.x - origin.x) / endColumn, y: (end.y - origin.y) / endColumn };
  return { origin, step, pitch: Math.hypot(step.x, step.y) };
};

export const getTiltDegrees = ({ step }) => (Math.atan2(step.y, step.x) * 180) / Math.PI;

export const getColumn = ({ origin, step, pitch }, point) =>
  ((point.x - origin.x) * step.x + (point.y - origin.y) * step.y) / (pitch * pitch);

export const getOffset = ({ origin, step, pitch }, point) =>
  ((point.y - origin.y) * step.x - (point.x - origin.x) * step.y) / (pitch * pitch);

export const getColumnCenter = ({ origin, step }, column) => ({
  x: origin.x + column * step.x,
  y: origin.y + column * step.y,
});

export const filterLinesInBand = (axis, lines, { minOffset, maxOffset }) =>
  lines.filter((line) => {
    const offset = getOffset(axis, line.center);
    return offset >= minOffset && offset <= maxOffset;
  });

const createCell = (axis, line) => {
  const exactColumn = getColumn(axis, line.center);
  const column = Math.round(exactColumn);
  return { line, column, columnError: Math.abs(exactColumn - column) };
};

/** Returns `{ line, column, columnError }` for each line in `band` that is centred on a column and fits on one card. */
export const findAlignedLines = (axis, lines, band) =>
  filterLinesInBand(axis, lines, band)
    .map((line) => createCell(axis, line))
    .filter(({ line, columnError }) => columnError <= COLUMN_TOLERANCE_PITCHES && line.box.width <= axis.pitch);

/** Like `findAlignedLines`, but keeps only the best-centred line of each column. */
export const findCells = (axis, lines, band) =>
  findAlignedLines(axis, lines, band)
    .sort((first, second) => first.columnError - second.columnError)
    .filter((cell, index, cells) => cells.findIndex(({ column }) => column === cell.column) === index);

export const getLineInColumn = (cells, column) => cells.find((cell) => cell.column === column)?.line;
