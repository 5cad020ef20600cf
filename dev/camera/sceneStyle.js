import { FONT_FAMILIES } from '../../src/theme/typography';

/** The game's colours, which do not follow the app's theme. */
export const SCENE_COLORS = {
  vignette: 'radial-gradient(ellipse at center, #2b2a55 0%, #191833 50%, #08080f 100%)',
  glare: 'radial-gradient(closest-side, #ffffffe6, #ffffff59 45%, #ffffff00)',
  portraitFade: 'linear-gradient(#0b141700 35%, #0b1417 70%)',
  card: '#0b1417',
  text: '#f8f4e8',
  mutedText: '#94a0a6',
  rule: '#39444a',
  gold: '#f0c96b',
  bronze: '#7d6234',
};

export const SCENE_FONT_FAMILY = FONT_FAMILIES.strong;

const REFERENCE_FONT_SIZE = 100;
const canvasContext = document.createElement('canvas').getContext('2d');

/** Returns the width of `text` in em. */
export const measureText = (text) => {
  canvasContext.font = `${REFERENCE_FONT_SIZE}px ${SCENE_FONT_FAMILY}`;
  return canvasContext.measureText(text).width / REFERENCE_FONT_SIZE;
};

export const getBoxStyle = ({ x, y, width, height }) => ({ position: 'absolute', left: x, top: y, width, height });
