import { getUprightRotation } from '../../../src/domain/preview/textRotation.js';

/** Returns the two top corners of a line that is rotated clockwise by `angleDegrees`. */
const createOutline = (angleDegrees, lengthPx = 200) => {
  const angleRadians = (angleDegrees * Math.PI) / 180;
  return [
    { x: 500, y: 500 },
    { x: 500 + lengthPx * Math.cos(angleRadians), y: 500 + lengthPx * Math.sin(angleRadians) },
  ];
};

describe('getUprightRotation', () => {
  it.each([
    [0, 0],
    [12, 0],
    [-12, 0],
    [80, 270],
    [170, 180],
    [-170, 180],
    [-100, 90],
  ])('rotates text at %i degrees by %i', (angleDegrees, expectedDegrees) => {
    expect(getUprightRotation([createOutline(angleDegrees)])).toBe(expectedDegrees);
  });

  it('returns 0 when there are no lines', () => {
    expect(getUprightRotation([])).toBe(0);
  });

  it('prefers one long line to several short ones', () => {
    expect(getUprightRotation([createOutline(0, 20), createOutline(0, 20), createOutline(90, 300)])).toBe(270);
  });
});
