import { recognizeImage } from '../ocr/recognizeImage';

/** A sample's frame carries the lines that it shows. A screenshot's frame goes through OCR. */
export const textRecognizer = {
  recognize: async ({ uri, sampleLines, sceneOrigin }) => {
    const lines = sampleLines ?? (await recognizeImage(uri));
    return lines.map(({ text, box }) => ({
      text,
      box: { ...box, x: box.x + sceneOrigin.x, y: box.y + sceneOrigin.y },
    }));
  },
};
