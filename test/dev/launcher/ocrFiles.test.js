import express from 'express';
import { createOcrFilesRouter } from '../../../dev/launcher/ocrFiles.mjs';
import { startLoopbackServer } from '../../support/loopbackServer.js';

const URL_PATHS = ['/worker/worker.min.js', '/core/tesseract-core-simd-lstm.wasm.js', '/language/eng.traineddata.gz'];

it.each(URL_PATHS)('serves %s from the installed packages', async (urlPath) => {
  const { origin } = await startLoopbackServer(express().use(createOcrFilesRouter()));

  const response = await fetch(`${origin}${urlPath}`, { method: 'HEAD' });

  expect(response.status).toBe(200);
});
