import { createWorker, OEM, PSM } from 'tesseract.js';
import { httpClient } from '../adapters/httpClient';
import { convertBlocksToLines } from './tesseractLines.mjs';

// Luma from 0 to 255. The values between the two keep the glyphs' smooth edges.
const MAX_BACKGROUND_LUMA = 125;
const MIN_TEXT_LUMA = 175;

let workerPromise;
const linesByUri = new Map();

const startWorker = async () => {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: httpClient.getUri({ url: '/ocr/worker/worker.min.js' }),
    corePath: httpClient.getUri({ url: '/ocr/core' }),
    langPath: httpClient.getUri({ url: '/ocr/language' }),
    // The default cache shares idb-keyval's store with the bundle files.
    cacheMethod: 'none',
  });
  // Without a resolution, Tesseract logs its estimate as a console error.
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT, user_defined_dpi: '150' });
  return worker;
};

/** Tesseract expects dark text on white, and the game draws light text over artwork. Modifies `rgba` in place. */
const isolateText = (rgba) => {
  for (let offset = 0; offset < rgba.length; offset += 4) {
    const luma = 0.21 * rgba[offset] + 0.72 * rgba[offset + 1] + 0.07 * rgba[offset + 2];
    rgba.fill((255 * (MIN_TEXT_LUMA - luma)) / (MIN_TEXT_LUMA - MAX_BACKGROUND_LUMA), offset, offset + 3);
  }
};

const prepareImage = async (uri) => {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const canvas = new OffscreenCanvas(image.width, image.height);
  const context = canvas.getContext('2d');
  context.drawImage(image, 0, 0);
  const imageData = context.getImageData(0, 0, image.width, image.height);
  isolateText(imageData.data);
  context.putImageData(imageData, 0, 0);
  return canvas;
};

const runOcr = async (uri) => {
  workerPromise ??= startWorker();
  const [worker, canvas] = await Promise.all([workerPromise, prepareImage(uri)]);
  const { data } = await worker.recognize(canvas, {}, { text: false, blocks: true });
  return convertBlocksToLines(data.blocks);
};

/** Resolves to `{ text, box }` lines in the image's pixels. A stream repeats one image, so each is read once. */
export const recognizeImage = (uri) => {
  if (!linesByUri.has(uri)) linesByUri.set(uri, runOcr(uri));
  return linesByUri.get(uri);
};
