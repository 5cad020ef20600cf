import { normalizeRotation } from './rotation.js';

/**
 * Returns the clockwise rotation (0, 90, 180 or 270) that makes most of an image's text upright. Each outline lists a
 * line's corners clockwise from the top left of its first letter. A line counts by its length, so stray marks count
 * for little.
 */
export const getUprightRotation = (lineOutlines) => {
  const textLengthByRotation = { 0: 0, 90: 0, 180: 0, 270: 0 };
  for (const [start, end] of lineOutlines) {
    const quarterTurnCount = Math.round(Math.atan2(end.y - start.y, end.x - start.x) / (Math.PI / 2));
    textLengthByRotation[normalizeRotation(-90 * quarterTurnCount)] += Math.hypot(end.x - start.x, end.y - start.y);
  }
  return [0, 90, 180, 270].reduce((bestRotation, rotation) =>
    textLengthByRotation[rotation] > textLengthByRotation[bestRotation] ? rotation : bestRotation,
  );
};
