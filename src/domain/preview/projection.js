import { rotateBox, rotateSize } from './rotation.js';

/** The image is centred and scaled to cover the view, so the result can lie in the cropped area outside the view. */
const scaleBoxToCover = (box, imageSize, viewSize) => {
  const scale = Math.max(viewSize.width / imageSize.width, viewSize.height / imageSize.height);
  return {
    x: box.x * scale + (viewSize.width - imageSize.width * scale) / 2,
    y: box.y * scale + (viewSize.height - imageSize.height * scale) / 2,
    width: box.width * scale,
    height: box.height * scale,
  };
};

/**
 * Converts a recognized line's `box` to points in the camera view.
 * `box` is in the pixels of `frame` after a clockwise rotation of `textRotationDegrees`.
 */
export const projectBoxToPreview = (box, { frame, textRotationDegrees = 0, previewSize }) => {
  const uprightFrameSize = rotateSize(frame, textRotationDegrees);
  const previewBox = rotateBox(box, uprightFrameSize, frame.previewRotationDegrees - textRotationDegrees);
  return scaleBoxToCover(previewBox, rotateSize(frame, frame.previewRotationDegrees), previewSize);
};
