import path from 'node:path';
import { fileURLToPath } from 'node:url';
import compression from 'compression';
import express from 'express';
import { createErrorHandler } from './errorHandler.js';
import { createEventsRouter } from './eventsRouter.js';

export const PUBLIC_DIRECTORY = fileURLToPath(new URL('public', import.meta.url));

/**
 * `trustedProxyCount` is the number of reverse proxies in front of the host. Too low, and all clients share the
 * proxy's rate limit; too high, and a client can choose its own address with X-Forwarded-For.
 */
export const createApp = ({
  publicDirectory = PUBLIC_DIRECTORY,
  trustedProxyCount = 0,
  writeLogLine = console.log,
} = {}) => {
  const logEntry = (entry) => writeLogLine(JSON.stringify({ time: new Date().toISOString(), ...entry }));

  const app = express();
  app.disable('x-powered-by');
  // Left unset for 0, so that express-rate-limit warns when a request arrives through an undeclared proxy.
  if (trustedProxyCount > 0) app.set('trust proxy', trustedProxyCount);

  app.use(compression());
  app.get('/manifest.json', (request, response) => {
    response.sendFile('manifest.json', { root: publicDirectory, headers: { 'Cache-Control': 'no-store' } });
  });
  app.use('/bundles', express.static(path.join(publicDirectory, 'bundles'), { immutable: true, maxAge: '365d' }));
  app.use('/events', createEventsRouter(logEntry));
  app.use(createErrorHandler(logEntry));
  return app;
};
