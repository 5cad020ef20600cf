import express from 'express';
import { rateLimit } from 'express-rate-limit';
import { analyticsEventSchema } from '../src/domain/analyticsEvents.js';

const MAX_BODY_BYTES = 4096;
const RATE_LIMIT_WINDOW_MS = 60_000;
const MAX_REQUESTS_PER_WINDOW = 60;

export const createEventsRouter = (logEntry) => {
  const rateLimiter = rateLimit({
    windowMs: RATE_LIMIT_WINDOW_MS,
    limit: MAX_REQUESTS_PER_WINDOW,
    message: { error: 'Too Many Requests' },
    // This validation prints a malformed client address, such as the `address:port` that some proxies forward.
    validate: { ip: false },
  });

  const handleEvent = (request, response) => {
    const { event, props } = analyticsEventSchema.validateSync(request.body);
    logEntry({ event, props });
    response.sendStatus(204);
  };

  return express.Router().post('/', rateLimiter, express.json({ limit: MAX_BODY_BYTES }), handleEvent);
};
