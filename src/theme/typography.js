import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Sora_700Bold } from '@expo-google-fonts/sora/700Bold';
import { getLongestWordLength } from '../utils/text';

const MAX_TITLE_WORD_LENGTH = 10;

export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Sora_700Bold };

export const FONT_FAMILIES = { display: 'Sora_700Bold', regular: 'Inter_400Regular', strong: 'Inter_600SemiBold' };

export const TEXT_STYLES = {
  score: { fontFamily: FONT_FAMILIES.display, fontSize: 34, lineHeight: 40, letterSpacing: -1 },
  headline: { fontFamily: FONT_FAMILIES.display, fontSize: 26, lineHeight: 33, letterSpacing: -0.6 },
  title: { fontFamily: FONT_FAMILIES.display, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  heading: { fontFamily: FONT_FAMILIES.display, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: FONT_FAMILIES.strong, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  small: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: FONT_FAMILIES.strong, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.strong, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
  stamp: { fontFamily: FONT_FAMILIES.display, fontSize: 12, lineHeight: 16 },
  tile: { fontFamily: FONT_FAMILIES.strong, fontSize: 12, lineHeight: 15, letterSpacing: -0.3 },
  section: {
    fontFamily: FONT_FAMILIES.strong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 2,
    textTransform: 'uppercase',
  },
};

/** The variant for a prominent name. A long word in the title size would split on a narrow phone with large text. */
export const getNameVariant = (name) => (getLongestWordLength(name) > MAX_TITLE_WORD_LENGTH ? 'heading' : 'title');
