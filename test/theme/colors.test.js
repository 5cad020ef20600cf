import { CHAMPION_CLASS_COLORS, THEME_COLORS } from '../../src/theme/colors.js';

const MIN_CONTRAST_RATIO = 4.5;
const CONTENT_COLORS = ['text', 'textSecondary', 'accent', 'warning', 'danger'];

/** The text colours that the components draw on each background. */
const TEXT_COLORS_BY_BACKGROUND = {
  background: CONTENT_COLORS,
  surface: CONTENT_COLORS,
  sheet: CONTENT_COLORS,
  accentGradient: CONTENT_COLORS,
  accentTint: ['text', 'textSecondary', 'accent'],
  warningTint: ['text', 'warning'],
  dangerTint: ['text', 'danger'],
  accentFill: ['onAccentFill'],
  primaryButton: ['background'],
  text: ['background'],
  danger: ['background'],
  slate: ['onArtwork'],
};

/** Returns red, green and blue from 0 to 1. A translucent colour is composited over white. */
const parseChannels = (hexColor) => {
  const [red, green, blue, alpha = 1] = hexColor.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
  return [red, green, blue].map((channel) => channel * alpha + 1 - alpha);
};

/** Relative luminance as WCAG 2 defines it. */
const getLuminance = (hexColor) => {
  const [red, green, blue] = parseChannels(hexColor).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (...hexColors) => {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

it('computes the known ratio of #767676 on white', () => {
  expect(getContrastRatio('#767676', '#ffffff')).toBeCloseTo(4.54);
});

describe.each(Object.entries(THEME_COLORS))('the %s theme', (_, colors) => {
  it.each(Object.entries(TEXT_COLORS_BY_BACKGROUND))('has a contrast of 4.5 on %s for %j', (background, textColors) => {
    const isUnreadable = (textColor) =>
      [colors[background]].flat().some((stop) => getContrastRatio(colors[textColor], stop) < MIN_CONTRAST_RATIO);

    expect(textColors.filter(isUnreadable)).toEqual([]);
  });
});

it.each(['text', 'warning'])('keeps a scan hint in the colour %s readable over a white camera image', (textColor) => {
  const { dark } = THEME_COLORS;

  expect(getContrastRatio(dark[textColor], dark.scrim)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});

it.each(Object.entries(CHAMPION_CLASS_COLORS))('keeps a monogram readable on the %s colour', (_, classColor) => {
  expect(getContrastRatio(THEME_COLORS.dark.onArtwork, classColor)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
