import { createRequire } from 'node:module';
import path from 'node:path';
import express from 'express';
import { allowLoopbackOrigins } from '../host/loopbackCors.mjs';

const require = createRequire(import.meta.url);

const servePackage = (packageName, subdirectory = '') =>
  express.static(path.join(path.dirname(require.resolve(`${packageName}/package.json`)), subdirectory));

/** Serves the files that tesseract.js would otherwise download from a CDN. */
export const createOcrFilesRouter = () =>
  express
    .Router()
    .use(allowLoopbackOrigins)
    .use('/worker', servePackage('tesseract.js', 'dist'))
    .use('/core', servePackage('tesseract.js-core'))
    .use('/language', servePackage('@tesseract.js-data/eng', '4.0.0_best_int'));
