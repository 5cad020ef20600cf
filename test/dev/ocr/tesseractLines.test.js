import { convertBlocksToLines } from '../../../dev/ocr/tesseractLines.mjs';

const createWord = (text, x0, confidence = 90) => ({ text, confidence, bbox: { x0, y0: 10, x1: x0 + 50, y1: 30 } });

const convertWords = (words) => convertBlocksToLines([{ paragraphs: [{ lines: [{ words }] }] }]);

it('joins the legible words of a line in one box', () => {
  const lines = convertWords([createWord('~f', 0, 12), createWord('Blade', 100), createWord('Waltz', 160)]);

  expect(lines).toEqual([{ text: 'Blade Waltz', box: { x: 100, y: 10, width: 110, height: 20 } }]);
});

it('omits a line with no legible word', () => {
  expect(convertWords([createWord('~f', 0, 12)])).toEqual([]);
});
