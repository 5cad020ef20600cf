import TextRecognition from '@react-native-ml-kit/text-recognition';
import { textRecognizer } from '../../src/native/textRecognizer';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));

const FRAME = { uri: 'data:image/jpeg;base64,/9j/2Q==', width: 1080, height: 1920, previewRotationDegrees: 0 };

/** `firstCornerIndex` selects the rectangle's corner, clockwise from the top left, at which the text starts. */
const createLine = (text, { left = 100, top = 200, width = 300, height = 40, firstCornerIndex = 0 } = {}) => {
  const corners = [
    { x: left, y: top },
    { x: left + width, y: top },
    { x: left + width, y: top + height },
    { x: left, y: top + height },
  ];
  const cornerPoints = [...corners.slice(firstCornerIndex), ...corners.slice(0, firstCornerIndex)];
  return { text, frame: { left, top, width, height }, cornerPoints };
};

const recognizeBlocks = (...linesByBlock) => {
  TextRecognition.recognize.mockResolvedValueOnce({ blocks: linesByBlock.map((lines) => ({ lines })) });
  return textRecognizer.recognize(FRAME);
};

describe('textRecognizer', () => {
  it("passes the frame's data URI to ML Kit", async () => {
    await recognizeBlocks();

    expect(TextRecognition.recognize).toHaveBeenLastCalledWith('data:image/jpeg;base64,/9j/2Q==');
  });

  it('returns no lines for an image without text', async () => {
    await expect(recognizeBlocks()).resolves.toEqual([]);
  });

  it('returns the lines of every block with their boxes', async () => {
    const lines = await recognizeBlocks([createLine('Deft')], [createLine('Erosion', { left: 600 })]);

    expect(lines).toEqual([
      { text: 'Deft', box: { x: 100, y: 200, width: 300, height: 40 }, rotationDegrees: 0 },
      { text: 'Erosion', box: { x: 600, y: 200, width: 300, height: 40 }, rotationDegrees: 0 },
    ]);
  });

  it('rotates the box upright when the text runs down the frame', async () => {
    const lines = await recognizeBlocks([createLine('Deft', { width: 40, height: 300, firstCornerIndex: 1 })]);

    expect(lines).toEqual([{ text: 'Deft', box: { x: 200, y: 940, width: 300, height: 40 }, rotationDegrees: 270 }]);
  });

  it('omits a line without a bounding rectangle', async () => {
    const lines = await recognizeBlocks([{ text: 'Zealot' }, createLine('Deft')]);

    expect(lines).toMatchObject([{ text: 'Deft' }]);
  });

  it('keeps a line without cornerPoints', async () => {
    const lines = await recognizeBlocks([{ ...createLine('Deft'), cornerPoints: undefined }]);

    expect(lines).toMatchObject([{ text: 'Deft', rotationDegrees: 0 }]);
  });

  it('rejects when ML Kit fails', async () => {
    TextRecognition.recognize.mockRejectedValueOnce(new Error('Text recognition failed'));

    await expect(textRecognizer.recognize(FRAME)).rejects.toThrow('Text recognition failed');
  });
});
