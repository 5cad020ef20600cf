const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** The browser preview runs on another port, so it needs CORS. A phone does not, and the real host sends none. */
export const allowLoopbackOrigins = (request, response, next) => {
  const origin = request.get('Origin') ?? '';
  response.vary('Origin');
  if (LOOPBACK_ORIGIN_PATTERN.test(origin)) {
    response.set({
      'Access-Control-Allow-Origin': origin,
      'Access-Control-Allow-Methods': 'GET, POST, PUT',
      'Access-Control-Allow-Headers': 'Content-Type',
    });
  }

  if (request.method === 'OPTIONS') response.sendStatus(204);
  else next();
};
