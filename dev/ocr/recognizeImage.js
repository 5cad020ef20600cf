import { createWorker, OEM, PSM } from 'tesseract.js';
import { httpClient } from '../adapters/httpClient';
import { convertBlocksToLines } from './tesseractLines.mjs';

/** Tesseract expects dark text on white, and the game draws light text over artwork. This keeps only bright pixels. */
const TEXT_ISOLATION_FILTER = 'grayscale(1) brightness(0.85) contrast(6) invert(1)';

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
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT });
  return worker;
};

const isolateText = async (uri) => {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const canvas = new OffscreenCanvas(image.width, image.height);
  const context = canvas.getContext('2d');
  context.filter = TEXT_ISOLATION_FILTER;
  context.drawImage(image, 0, 0);
  return canvas;
};

const runOcr = async (uri) => {
  workerPromise ??= startWorker();
  const [worker, canvas] = await Promise.all([workerPromise, isolateText(uri)]);
  const { data } = await worker.recognize(canvas, {}, { text: false, blocks: true });
  return convertBlocksToLines(data.blocks);
};

/** Resolves to `{ text, box }` lines in the image's pixels. A stream repeats one image, so each is read once. */
export const recognizeImage = (uri) => {
  if (!linesByUri.has(uri)) linesByUri.set(uri, runOcr(uri));
  return linesByUri.get(uri);
};
