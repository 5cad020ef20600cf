import { createHttpClient } from '../../src/api/client.js';
import { createAnalytics } from '../../src/services/analytics.js';
import { startHost } from '../server/hostFixture.js';
import { startLoopbackServer } from '../support/loopbackServer.js';

const trackEvent = (server, event, props) => createAnalytics(createHttpClient(server.origin)).track(event, props);

it('posts an event that the host accepts', async () => {
  const host = await startHost();

  await trackEvent(host, 'offer_ranked', { source: 'scan' });

  expect(JSON.parse(host.logLines[0])).toMatchObject({ event: 'offer_ranked', props: { source: 'scan' } });
});

it('posts empty props by default', async () => {
  const host = await startHost();

  await trackEvent(host, 'app_opened');

  expect(JSON.parse(host.logLines[0]).props).toEqual({});
});

it('resolves when the connection is reset', async () => {
  const server = await startLoopbackServer((request) => request.socket.destroy());

  await expect(trackEvent(server, 'app_opened')).resolves.toBeUndefined();
});

it('does not retry a refused event', async () => {
  const server = await startLoopbackServer((request, response) => response.writeHead(429).end());

  await trackEvent(server, 'app_opened');

  expect(server.requestedUrls).toEqual(['/events']);
});
