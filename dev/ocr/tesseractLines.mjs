import { mergeBoxes } from '../../src/domain/scan/textLines.js';

/** Tesseract reports highlights in artwork as words, with a low confidence. */
const MIN_WORD_CONFIDENCE = 40;

const isLegible = (word) => word.confidence >= MIN_WORD_CONFIDENCE;

const getWordBox = ({ bbox: { x0, y0, x1, y1 } }) => ({ x: x0, y: y0, width: x1 - x0, height: y1 - y0 });

export const convertBlocksToLines = (blocks) =>
  blocks
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .map((line) => line.words.filter(isLegible))
    .filter((words) => words.length > 0)
    .map((words) => ({
      text: words.map((word) => word.text).join(' '),
      box: words.map(getWordBox).reduce(mergeBoxes),
    }));
