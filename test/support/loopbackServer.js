import { once } from 'node:events';
import { createServer } from 'node:http';

const runningServers = [];

const stopServer = (server) =>
  new Promise((resolve) => {
    server.close(resolve);
    server.closeAllConnections();
  });

afterEach(() => Promise.all(runningServers.splice(0).map(stopServer)));

/** Serves `requestListener`, such as an Express app, on a free loopback port until the test ends. */
export const startLoopbackServer = async (requestListener) => {
  const requestedUrls = [];
  const server = createServer((request, response) => {
    requestedUrls.push(request.url);
    requestListener(request, response);
  });
  runningServers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { origin: `http://127.0.0.1:${server.address().port}`, requestedUrls };
};
