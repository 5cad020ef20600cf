// An axis is the coordinate system of a row of evenly spaced cards. Its unit is the pitch, the distance between two
// adjacent cards. `column` runs along the row and `offset` runs downward from it, so neither depends on tilt or scale.
// A band, `{ minOffset, maxOffset, columnTolerance? }`, is a strip parallel to the row.

// A 12° camera tilt plus the convergence of perspective.
const MAX_ROW_TILT_DEGREES = 20;
const MAX_ROW_SLOPE = Math.tan((MAX_ROW_TILT_DEGREES * Math.PI) / 180);
const COLUMN_TOLERANCE_PITCHES = 0.25;

export const canFormRow = (leftLine, rightLine) => {
  const deltaX = rightLine.center.x - leftLine.center.x;
  const deltaY = rightLine.center.y - leftLine.center.y;
  return deltaX >= Math.max(leftLine.box.width, rightLine.box.width) && Math.abs(deltaY) <= MAX_ROW_SLOPE * deltaX;
};

/** Creates the axis that has `origin` in column 0 and `end` in column `endColumn`, with a constant pitch. */
export const createAxis = (origin, end, endColumn) => {
  const step = { x: (end.x - origin.x) / endColumn, y: (end.y - origin.y) / endColumn };
  return { origin, step, pitch: Math.hypot(step.x, step.y), endColumn, keystone: 0 };
};

export const getTiltDegrees = ({ step }) => (Math.atan2(step.y, step.x) * 180) / Math.PI;

// Perspective makes the pitch grow toward the nearer end of a row. The correction is zero at both ends of the axis.
const getKeystoneWeight = ({ endColumn }, column) => column * (endColumn - column);

export const getColumn = (axis, point) => {
  const { origin, step, pitch, keystone } = axis;
  const column = ((point.x - origin.x) * step.x + (point.y - origin.y) * step.y) / (pitch * pitch);
  return column + keystone * getKeystoneWeight(axis, column);
};

/** Corrects a constant-pitch `axis` for perspective, so that `point`, between its ends, is exactly in `column`. */
export const fitKeystone = (axis, point, column) => {
  const measuredColumn = getColumn(axis, point);
  return { ...axis, keystone: (column - measuredColumn) / getKeystoneWeight(axis, measuredColumn) };
};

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

const createCell = (axis, line, { minOffset, maxOffset, columnTolerance = COLUMN_TOLERANCE_PITCHES }) => {
  const exactColumn = getColumn(axis, line.center);
  const column = Math.round(exactColumn);
  const columnError = Math.abs(exactColumn - column) / columnTolerance;
  const offsetError = Math.abs(2 * getOffset(axis, line.center) - minOffset - maxOffset) / (maxOffset - minOffset);
  return { line, column, error: Math.max(columnError, offsetError) };
};

/**
 * Returns a cell, `{ line, column, error }`, for each line in `band` that is centred on a column and fits on one card.
 * `error` is 0 at the centre of the column and the band, and 1 at the limit of either.
 */
export const findAlignedLines = (axis, lines, band) =>
  filterLinesInBand(axis, lines, band)
    .map((line) => createCell(axis, line, band))
    .filter(({ line, error }) => error <= 1 && line.box.width <= axis.pitch);

/** Like `findAlignedLines`, but keeps only the best-centred line of each column. */
export const findCells = (axis, lines, band) =>
  findAlignedLines(axis, lines, band)
    .sort((first, second) => first.error - second.error)
    .filter((cell, index, cells) => cells.findIndex(({ column }) => column === cell.column) === index);

export const getLineInColumn = (cells, column) => cells.find((cell) => cell.column === column)?.line;
