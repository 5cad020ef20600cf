/** The coordinate space of a sample scene, which the camera view scales to the guide frame. */
export const SCENE_SIZE = { width: 320, height: 180 };

/** Returns the box of one card in a horizontally centred row. */
export const getCardBox = ({ columnIndex, columnCount, pitch, y, width, height }) => ({
  x: (SCENE_SIZE.width - width) / 2 + (columnIndex - (columnCount - 1) / 2) * pitch,
  y,
  width,
  height,
});

/**
 * Centres `text` on a card, `offsetY` below its top, and reduces `fontSize` until it fits `maxWidth`.
 * `measureText(text)` returns the width in em.
 */
export const createLine = ({ text, cardBox, offsetY, fontSize, maxWidth }, measureText) => {
  const widthEm = measureText(text);
  const height = Math.min(fontSize, maxWidth / widthEm);
  const width = widthEm * height;
  return {
    text,
    box: { x: cardBox.x + (cardBox.width - width) / 2, y: cardBox.y + offsetY - height / 2, width, height },
  };
};

/** Returns the lines as OCR reports them: a blurred line is detected, but its text matches no name. */
export const toRecognizedLines = (lines) =>
  lines.map(({ text, box, isBlurred }) => ({ text: isBlurred ? 'x'.repeat(text.length) : text, box }));
