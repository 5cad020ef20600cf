import express from 'express';
import { boolean, object, string } from 'yup';
import { createApp } from '../../server/app.js';
import { createErrorHandler } from '../../server/errorHandler.js';
import { allowLoopbackOrigins } from './loopbackCors.mjs';
import { createNextPatch, NEXT_BUNDLE_URL, readManifest } from './patches.mjs';

/** Long enough to read the update banner, and below the app's request timeout. */
const BUNDLE_DELAY_MS = 4000;
const WRONG_CHECKSUM = `sha256:${'0'.repeat(64)}`;

const switchesSchema = object({
  fault: string().oneOf(['none', 'delay', 'serverError', 'wrongChecksum']),
  hasNewPatch: boolean(),
})
  .label('JSON body')
  .required()
  .noUnknown()
  .strict();

/**
 * Wraps the real host. `GET /dev/faults` returns `{ fault, hasNewPatch }`, and `PUT /dev/faults` sets either or both.
 * `delay` applies to the bundle, so it shows only when the app has one to download.
 */
export const createStandInHost = ({ writeLogLine, scheduleCallback = setTimeout } = {}) => {
  const switches = { fault: 'none', hasNewPatch: false };

  const handleSwitchesUpdate = (request, response) => {
    Object.assign(switches, switchesSchema.validateSync(request.body));
    response.json(switches);
  };

  // A bundle from the browser's cache would bypass the faults.
  const disableCaching = (request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  };

  const applyServerError = (request, response, next) => {
    if (switches.fault === 'serverError') response.sendStatus(500);
    else next();
  };

  const applyDelay = (request, response, next) => {
    if (switches.fault === 'delay') scheduleCallback(next, BUNDLE_DELAY_MS);
    else next();
  };

  const sendManifest = async (request, response) => {
    const manifest = switches.hasNewPatch ? (await createNextPatch()).manifest : await readManifest();
    response.json(switches.fault === 'wrongChecksum' ? { ...manifest, checksum: WRONG_CHECKSUM } : manifest);
  };

  const sendNextBundle = async (request, response) => {
    const { bundleText } = await createNextPatch();
    response.type('json').send(bundleText);
  };

  return express()
    .use(allowLoopbackOrigins, disableCaching)
    .get('/dev/faults', (request, response) => response.json(switches))
    .put('/dev/faults', express.json(), handleSwitchesUpdate)
    .get('/manifest.json', applyServerError, sendManifest)
    .use('/bundles', applyServerError, applyDelay)
    .get(NEXT_BUNDLE_URL, sendNextBundle)
    .use(createApp({ writeLogLine }))
    .use(createErrorHandler(console.error));
};
