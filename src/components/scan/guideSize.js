import { GUTTER } from '../../theme/layout';

const MONITOR_ASPECT_RATIO = 16 / 9;

/** Space above the guide for the header, and the same below it for the hint. */
const VERTICAL_MARGIN = 60;

export const getGuideSize = (previewSize) => {
  const maxHeight = previewSize.height - 2 * VERTICAL_MARGIN;
  const width = Math.max(0, Math.min(previewSize.width - 2 * GUTTER, maxHeight * MONITOR_ASPECT_RATIO));
  return { width, height: width / MONITOR_ASPECT_RATIO };
};
