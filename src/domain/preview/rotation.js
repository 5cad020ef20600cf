// Rotations are clockwise multiples of 90 degrees, in image coordinates: x points right and y points down.

/** Returns the equivalent rotation among 0, 90, 180 and 270. */
export const normalizeRotation = (rotationDegrees) => ((rotationDegrees % 360) + 360) % 360;

export const rotateSize = ({ width, height }, rotationDegrees) =>
  rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };

/** Returns the position of `box` after its image, of `imageSize` before the rotation, is rotated. */
export const rotateBox = (box, imageSize, rotationDegrees) => {
  const rightMargin = imageSize.width - box.x - box.width;
  const bottomMargin = imageSize.height - box.y - box.height;
  const originByRotation = {
    0: { x: box.x, y: box.y },
    90: { x: bottomMargin, y: box.x },
    180: { x: rightMargin, y: bottomMargin },
    270: { x: box.y, y: rightMargin },
  };
  return { ...originByRotation[normalizeRotation(rotationDegrees)], ...rotateSize(box, rotationDegrees) };
};
