import { once } from 'node:events';
import { createApp } from './app.js';
import { parseConfig } from './config.js';

// stdout carries only the JSON log lines, so status messages go to stderr.
try {
  const { port, trustedProxyCount } = parseConfig(process.env);
  const server = createApp({ trustedProxyCount }).listen(port);
  await once(server, 'listening');
  console.error(`Data host listening on http://localhost:${server.address().port}`);
} catch (error) {
  console.error(`Data host failed to start: ${error.message}`);
  process.exitCode = 1;
}
