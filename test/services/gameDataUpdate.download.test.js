import { createHttpClient } from '../../src/api/client.js';
import { createBundle } from '../factories/bundle.js';
import {
  createDeviceWithBundle,
  getStoredState,
  OLD_BUNDLE,
  OLD_STORED_STATE,
  runUpdate,
  startPatchServer,
} from './updateFixture.js';

const SHORT_TIMEOUT_MS = 200;
const CHUNK_INTERVAL_MS = 10;

const sendNothing = () => {};
const sendServerError = (response) => response.writeHead(500).end();
const sendNoContent = (response) => response.writeHead(204).end();
const sendPortalPage = (response) => response.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Sign in</h1>');
const sendTruncatedFile = (response, body) => response.end(body.slice(0, 100));
const sendStalledBody = (response, body) => response.write(body.slice(0, 100));
const sendInterruptedBody = (response, body) => response.write(body.slice(0, 100), () => response.destroy());

const sendEndlessBody = (response) => {
  const interval = setInterval(() => response.write(' '), CHUNK_INTERVAL_MS);
  response.on('close', () => clearInterval(interval));
};

let device;

beforeEach(async () => {
  device = await createDeviceWithBundle(OLD_BUNDLE);
});

const expectFailureWithOldData = async (update, failure) => {
  await expect(update).rejects.toMatchObject({ failure });
  expect(await getStoredState(device)).toEqual(OLD_STORED_STATE);
};

describe('keeps the old data and reports a network failure', () => {
  it.each([
    ['status 500 for the manifest', { sendManifest: sendServerError }],
    ['status 500 for the bundle', { sendBundle: sendServerError }],
    ['a success status other than 200', { sendBundle: sendNoContent }],
    ["a captive portal's HTML with status 200", { sendManifest: sendPortalPage }],
    ['a connection that closes during the body', { sendBundle: sendInterruptedBody }],
  ])('on %s', async (_, serverOptions) => {
    const server = await startPatchServer(serverOptions);

    await expectFailureWithOldData(runUpdate(device, server), 'network');
  });

  it('on a manifest request that times out', async () => {
    const server = await startPatchServer({ sendManifest: sendNothing });
    const httpClient = createHttpClient(server.origin);
    httpClient.defaults.timeout = SHORT_TIMEOUT_MS;

    await expectFailureWithOldData(runUpdate(device, server, { httpClient }), 'network');
  });

  it.each([
    ['stalls', sendStalledBody],
    ['keeps arriving', sendEndlessBody],
  ])('on a bundle body that %s until the timeout', async (_, sendBundle) => {
    const server = await startPatchServer({ sendBundle });
    const httpClient = createHttpClient(server.origin);
    const onDownloadStart = () => {
      httpClient.defaults.timeout = SHORT_TIMEOUT_MS;
    };

    await expectFailureWithOldData(runUpdate(device, server, { httpClient, onDownloadStart }), 'network');
  });
});

describe('keeps the old data and reports invalid data', () => {
  it.each([
    ['a wrong checksum', { manifestOverrides: { checksum: `sha256:${'0'.repeat(64)}` } }],
    ['a truncated bundle file', { sendBundle: sendTruncatedFile }],
    ['HTML with status 200 for the bundle', { sendBundle: sendPortalPage }],
    ['a verified bundle that cannot be indexed', { bundle: createBundle({ ratings: null }) }],
    ['a null manifest', { sendManifest: (response) => response.end('null') }],
    ['a manifest without a version', { manifestOverrides: { version: undefined } }],
    ['a manifest with a numeric version', { manifestOverrides: { version: 26.2 } }],
    ['a manifest with another checksum algorithm', { manifestOverrides: { checksum: 'md5:0' } }],
  ])('on %s', async (_, serverOptions) => {
    const server = await startPatchServer(serverOptions);

    await expectFailureWithOldData(runUpdate(device, server), 'invalidData');
  });

  it.each([
    ['an absolute', 'http:'],
    ['a protocol-relative', ''],
  ])('on %s bundleUrl of another origin, without requesting it', async (_, protocol) => {
    const otherServer = await startPatchServer();
    const bundleUrl = `${otherServer.origin.replace('http:', protocol)}/bundles/26.24.json`;
    const server = await startPatchServer({ manifestOverrides: { bundleUrl } });

    await expectFailureWithOldData(runUpdate(device, server), 'invalidData');
    expect(otherServer.requestedUrls).toEqual([]);
  });
});

it('keeps the old data and reports an unknown schemaVersion', async () => {
  const server = await startPatchServer({ bundle: { schemaVersion: 999, version: '26.24' } });

  await expectFailureWithOldData(runUpdate(device, server), 'unsupportedSchema');
});
