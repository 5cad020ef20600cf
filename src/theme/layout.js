export const GUTTER = 16;
export const BORDER_WIDTH = 1.5;
export const MIN_TAP_SIZE = 44;
export const BUTTON_MIN_HEIGHT = 54;
export const MAX_CONTENT_WIDTH = 840;

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADIUS = { button: 14, tile: 16, card: 24, pill: 999 };

/** Corner radius of a portrait or icon, as a fraction of its size. */
export const ARTWORK_RADIUS_RATIO = 0.28;

export const ROW = { flexDirection: 'row', alignItems: 'center', gap: SPACING.md };

/** A row whose children move to the next line when large text no longer fits. */
export const WRAPPING_ROW = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  columnGap: SPACING.sm,
  rowGap: SPACING.xs,
};

export const SPREAD_ROW = { ...WRAPPING_ROW, justifyContent: 'space-between' };
