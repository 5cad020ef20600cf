import fc from 'fast-check';
import { normalizeRotation, rotateBox, rotateSize } from '../../../src/domain/preview/rotation.js';

const IMAGE_SIZE = { width: 1000, height: 600 };

describe('normalizeRotation', () => {
  it.each([
    [-360, 0],
    [-90, 270],
    [180, 180],
    [450, 90],
  ])('maps %i degrees to %i', (rotationDegrees, expectedDegrees) => {
    expect(normalizeRotation(rotationDegrees)).toBe(expectedDegrees);
  });
});

describe('rotateBox', () => {
  it.each([
    [0, { x: 100, y: 50, width: 200, height: 30 }],
    [90, { x: 520, y: 100, width: 30, height: 200 }],
    [180, { x: 700, y: 520, width: 200, height: 30 }],
    [270, { x: 50, y: 700, width: 30, height: 200 }],
  ])('rotates a box near the top left corner clockwise by %i degrees', (rotationDegrees, expectedBox) => {
    expect(rotateBox({ x: 100, y: 50, width: 200, height: 30 }, IMAGE_SIZE, rotationDegrees)).toEqual(expectedBox);
  });

  it('is reversed by the negated rotation', () => {
    const boxArbitrary = fc.record({ x: fc.nat(500), y: fc.nat(300), width: fc.nat(500), height: fc.nat(300) });

    fc.assert(
      fc.property(boxArbitrary, fc.constantFrom(0, 90, 180, 270), (box, rotationDegrees) => {
        const rotatedBox = rotateBox(box, IMAGE_SIZE, rotationDegrees);

        expect(rotateBox(rotatedBox, rotateSize(IMAGE_SIZE, rotationDegrees), -rotationDegrees)).toEqual(box);
      }),
      { seed: 1 },
    );
  });
});
