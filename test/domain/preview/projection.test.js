import { projectBoxToPreview } from '../../../src/domain/preview/projection.js';

const BOX = { x: 200, y: 100, width: 400, height: 40 };

describe('projectBoxToPreview', () => {
  it('scales the box when the frame and the preview have the same aspect ratio', () => {
    const frame = { width: 1600, height: 800, previewRotationDegrees: 0 };

    const previewBox = projectBoxToPreview(BOX, { frame, previewSize: { width: 800, height: 400 } });

    expect(previewBox).toEqual({ x: 100, y: 50, width: 200, height: 20 });
  });

  it('subtracts the left crop when the frame is wider than the preview', () => {
    const frame = { width: 1000, height: 1600, previewRotationDegrees: 0 };

    const previewBox = projectBoxToPreview(BOX, { frame, previewSize: { width: 400, height: 800 } });

    expect(previewBox).toEqual({ x: 50, y: 50, width: 200, height: 20 });
  });

  it('subtracts the top crop when the frame is taller than the preview', () => {
    const frame = { width: 1600, height: 1200, previewRotationDegrees: 0 };

    const previewBox = projectBoxToPreview(BOX, { frame, previewSize: { width: 800, height: 400 } });

    expect(previewBox).toEqual({ x: 100, y: -50, width: 200, height: 20 });
  });

  it('rotates the box of a landscape frame into a preview that is locked to portrait', () => {
    const frame = { width: 1600, height: 800, previewRotationDegrees: 90 };

    const previewBox = projectBoxToPreview(BOX, { frame, previewSize: { width: 400, height: 800 } });

    expect(previewBox).toEqual({ x: 330, y: 100, width: 20, height: 200 });
  });

  it('reverses textRotationDegrees', () => {
    const frame = { width: 800, height: 1600, previewRotationDegrees: 0 };
    const previewSize = { width: 400, height: 800 };

    const previewBox = projectBoxToPreview(BOX, { frame, textRotationDegrees: 90, previewSize });

    expect(previewBox).toEqual({ x: 50, y: 500, width: 20, height: 200 });
  });

  it('only scales the box when textRotationDegrees equals previewRotationDegrees', () => {
    const frame = { width: 800, height: 1600, previewRotationDegrees: 270 };
    const previewSize = { width: 800, height: 400 };

    const previewBox = projectBoxToPreview(BOX, { frame, textRotationDegrees: 270, previewSize });

    expect(previewBox).toEqual({ x: 100, y: 50, width: 200, height: 20 });
  });
});
