// Pixel positions of an offer at 1920×1080 and of a loading screen at 2560×1440.
const OFFER = { centerX: 960, pitch: 368, titleY: 434, tagY: 467, descriptionY: 510 };
const LOADING = { firstX: 484, pitch: 395, topY: 559, bottomY: 1258, playerNameOffsetY: 105 };
const TITLE_FONT = { characterWidth: 12, height: 28 };
const BODY_FONT = { characterWidth: 8, height: 18 };

/** Creates a recognized line whose box is centred on (`centerX`, `centerY`). */
export const createLine = (text, centerX, centerY, { characterWidth, height } = TITLE_FONT) => {
  const width = text.length * characterWidth;
  return { text, box: { x: centerX - width / 2, y: centerY - height / 2, width, height } };
};

export const createBodyLine = (text, centerX, centerY) => createLine(text, centerX, centerY, BODY_FONT);

/** Each card has a title, a tag and a description. A null title omits the title line only. */
export const createOfferLines = (titles) =>
  titles.flatMap((title, index) => {
    const centerX = OFFER.centerX + (index - (titles.length - 1) / 2) * OFFER.pitch;
    return [
      ...(title === null ? [] : [createLine(title, centerX, OFFER.titleY)]),
      createBodyLine('Damage', centerX, OFFER.tagY),
      createBodyLine('Your attacks hit harder.', centerX, OFFER.descriptionY),
    ];
  });

/** Creates one line per loading-screen column. A null text omits its line. */
export const createRowLines = (texts, centerY) =>
  texts.flatMap((text, index) =>
    text === null ? [] : [createLine(text, LOADING.firstX + index * LOADING.pitch, centerY)],
  );

const PLAYER_NAMES = ['AmberKite', 'Tin Walrus', 'mossy42', 'Paper Comet', 'SlowTrain'];

/** Each card has a label above a player name. A null label or player name omits that line only. */
export const createLoadingLines = (
  topLabels,
  bottomLabels,
  { topPlayerNames = PLAYER_NAMES, bottomPlayerNames = PLAYER_NAMES } = {},
) => [
  ...createRowLines(topLabels, LOADING.topY),
  ...createRowLines(topPlayerNames, LOADING.topY + LOADING.playerNameOffsetY),
  ...createRowLines(bottomLabels, LOADING.bottomY),
  ...createRowLines(bottomPlayerNames, LOADING.bottomY + LOADING.playerNameOffsetY),
];

/**
 * Simulates a handheld camera. `keystone` is the relative change of the camera distance per 1,000 px of x.
 * Each result is the upright bounding box of the transformed text, as a recognizer reports it.
 */
export const transformLines = (lines, { tiltDegrees = 0, keystone = 0, scale = 1 }) => {
  const cosine = Math.cos((tiltDegrees * Math.PI) / 180);
  const sine = Math.sin((tiltDegrees * Math.PI) / 180);
  const transformPoint = (x, y) => {
    const [deltaX, deltaY] = [x - 1100, y - 700];
    const zoom = scale / (1 + (keystone * deltaX) / 1000);
    return { x: 1100 + zoom * (deltaX * cosine - deltaY * sine), y: 700 + zoom * (deltaX * sine + deltaY * cosine) };
  };
  return lines.map(({ text, box }) => {
    const corners = [box.x, box.x + box.width].flatMap((x) =>
      [box.y, box.y + box.height].map((y) => transformPoint(x, y)),
    );
    const xs = corners.map((corner) => corner.x);
    const ys = corners.map((corner) => corner.y);
    const [x, y] = [Math.min(...xs), Math.min(...ys)];
    return { text, box: { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y } };
  });
};
