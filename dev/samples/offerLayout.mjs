import { sortByScore } from '../../src/domain/collections.js';
import { createLine, getCardBox } from './sceneLayout.mjs';

const ROW_WIDTH = 300;
const CARD_GAP = 9;
const CARD_TOP = 12;
const CARD_HEIGHT = 130;
const CARD_PADDING = 9;
const TITLE_OFFSET_Y = 84;
const LINE_HEIGHT_EM = 1.15;
const MAX_UNWRAPPED_TITLE_LENGTH = 17;

// The parser infers the card spacing from the character width, so titles keep roughly the game's proportions.
const FONT_SIZE_PITCHES = 0.084;
const MAX_CHARACTER_WIDTH_PITCHES = 0.045;

/** Splits a long title at the space nearest to its middle. */
const wrapTitle = (title) => {
  const spaceIndexes = [...title.matchAll(/ /g)].map((match) => match.index);
  if (title.length <= MAX_UNWRAPPED_TITLE_LENGTH || spaceIndexes.length === 0) return [title];
  const [splitIndex] = sortByScore(spaceIndexes, (index) => -Math.abs(index - title.length / 2));
  return [title.slice(0, splitIndex), title.slice(splitIndex + 1)];
};

/** Returns a `{ box, titleLines }` card for each title. As in the game, a long title wraps upward. */
export const layOutOffer = (titles, measureText) => {
  const columnCount = titles.length;
  const pitch = ROW_WIDTH / columnCount;
  const width = pitch - CARD_GAP;
  const fontSize = FONT_SIZE_PITCHES * pitch;

  return titles.map((title, columnIndex) => {
    const box = getCardBox({ columnIndex, columnCount, pitch, y: CARD_TOP, width, height: CARD_HEIGHT });
    const titleLines = wrapTitle(title).map((text, lineIndex, texts) => {
      const offsetY = TITLE_OFFSET_Y - (texts.length - 1 - lineIndex) * fontSize * LINE_HEIGHT_EM;
      const maxWidth = Math.min(width - CARD_PADDING, text.length * MAX_CHARACTER_WIDTH_PITCHES * pitch);
      return createLine({ text, cardBox: box, offsetY, fontSize, maxWidth }, measureText);
    });
    return { box, titleLines };
  });
};
