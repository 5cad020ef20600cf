import { gzipSync } from 'node:zlib';
import { downloadJson } from '../../pipeline/jsonDownload.js';
import { startLoopbackServer } from '../support/loopbackServer.js';

it('returns the decompressed bytes', async () => {
  const { origin } = await startLoopbackServer((request, response) =>
    response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync('{ "name": "灵巧" }')),
  );

  expect(String(await downloadJson(origin, {}))).toBe('{ "name": "灵巧" }');
});

it('times out on a body that never ends', async () => {
  const { origin } = await startLoopbackServer((request, response) => response.write('{'));

  await expect(downloadJson(origin, { timeoutMs: 100 })).rejects.toThrow(`${origin}: timeout after 100 ms`);
});

it('names the URL of a closed connection', async () => {
  const { origin } = await startLoopbackServer((request, response) => response.destroy());

  await expect(downloadJson(origin, {})).rejects.toThrow(`${origin}: socket hang up`);
});
