import { computeChecksum } from '../fakes/dataHost.js';
import { startHost } from './hostFixture.js';

let host;
let manifest;

beforeEach(async () => {
  host = await startHost();
  manifest = await host.getJson('/manifest.json');
});

it('serves the manifest uncached', async () => {
  const response = await host.sendRequest('/manifest.json');

  expect(response.headers.get('Cache-Control')).toBe('no-store');
});

it('serves a bundle that matches the manifest checksum', async () => {
  const bundleText = await host.getText(manifest.bundleUrl);

  expect(computeChecksum(bundleText)).toBe(manifest.checksum);
});

it('marks the bundle immutable for a year', async () => {
  const response = await host.sendRequest(manifest.bundleUrl, { method: 'HEAD' });

  expect(response.headers.get('Cache-Control')).toBe('public, max-age=31536000, immutable');
});

it.each(['gzip', 'br'])('compresses the bundle with %s', async (encoding) => {
  const response = await host.sendRequest(manifest.bundleUrl, { headers: { 'Accept-Encoding': encoding } });
  await response.arrayBuffer();

  expect(response.headers.get('Content-Encoding')).toBe(encoding);
});

it('answers 404 for an unknown bundle', async () => {
  const response = await host.sendRequest('/bundles/unknown.json');

  expect(response.status).toBe(404);
});

it('does not mark an error response for a bundle immutable', async () => {
  const response = await host.sendRequest(manifest.bundleUrl, { headers: { Range: 'bytes=999999999-' } });

  expect([response.status, response.headers.get('Cache-Control')]).toEqual([416, 'no-store']);
});

it('answers 404 without a file path when no manifest is published', async () => {
  const emptyHost = await startHost({ publicDirectory: 'test/server' });

  const response = await emptyHost.sendRequest('/manifest.json');

  expect([response.status, await response.text()]).toEqual([404, '{"error":"Not Found"}']);
});
