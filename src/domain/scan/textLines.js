import { sumBy } from '../collections.js';
import { toNameKey } from '../names/normalization.js';

// A game screen has fewer than 100 lines. These limits bound the parsing time of any other frame.
const MAX_LINE_COUNT = 150;
const MAX_TEXT_LENGTH = 120;

const MIN_KEY_LENGTH = 2;
const LETTER_PATTERN = /[a-z]/i;

export const getBoxCenter = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

export const centerBoxAt = ({ width, height }, center) => ({
  x: center.x - width / 2,
  y: center.y - height / 2,
  width,
  height,
});

export const mergeBoxes = (first, second) => {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  const right = Math.max(first.x + first.width, second.x + second.width);
  const bottom = Math.max(first.y + first.height, second.y + second.height);
  return { x, y, width: right - x, height: bottom - y };
};

/** The measure of font size, in pixels. Box height is unusable for that, because it grows with tilt. */
export const getCharacterWidth = (lines) =>
  sumBy(lines, (line) => line.box.width) / sumBy(lines, (line) => line.text.length);

const isValidBox = (box) =>
  Boolean(box) && Number.isFinite(box.x + box.y + box.width + box.height) && box.width > 0 && box.height > 0;

const compareLines = (first, second) =>
  second.box.height - first.box.height ||
  first.box.y - second.box.y ||
  first.box.x - second.box.x ||
  first.box.width - second.box.width ||
  (first.text < second.text ? -1 : 1);

/** Returns the usable recognized lines as `{ text, key, box, center }`, tallest first whatever the input order. */
export const prepareLines = (recognizedLines) =>
  recognizedLines
    .filter(({ text, box }) => text?.length <= MAX_TEXT_LENGTH && isValidBox(box))
    .sort(compareLines)
    .slice(0, MAX_LINE_COUNT)
    .map(({ text, box }) => ({ text: text.trim(), key: toNameKey(text), box, center: getBoxCenter(box) }))
    .filter(({ text, key }) => key.length >= MIN_KEY_LENGTH && LETTER_PATTERN.test(text));
