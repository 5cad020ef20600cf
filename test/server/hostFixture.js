import { createApp } from '../../server/app.js';
import { startLoopbackServer } from '../support/loopbackServer.js';

/** Starts the app from `createHostApp`, and collects its log lines in `logLines`. */
export const startHost = async (options, createHostApp = createApp) => {
  const logLines = [];
  const server = await startLoopbackServer(createHostApp({ writeLogLine: (line) => logLines.push(line), ...options }));

  const sendRequest = (urlPath, init) => fetch(server.origin + urlPath, init);
  const sendJson = (method, urlPath, body, headers) =>
    sendRequest(urlPath, {
      method,
      headers: { 'Content-Type': 'application/json', ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });

  return {
    ...server,
    logLines,
    sendRequest,
    sendJson,
    getJson: async (urlPath) => (await sendRequest(urlPath)).json(),
    getText: async (urlPath) => (await sendRequest(urlPath)).text(),
    postEvent: (body, headers) => sendJson('POST', '/events', body, headers),
  };
};
