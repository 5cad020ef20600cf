import { jest } from '@jest/globals';
import { createBundle, createChampion } from '../factories/bundle.js';
import { startHost } from '../server/hostFixture.js';
import {
  createDevice,
  createDeviceWithBundle,
  getStoredState,
  loadStoredData,
  NEW_BUNDLE,
  NEW_STORED_STATE,
  OLD_BUNDLE,
  runUpdate,
  startPatchServer,
} from './updateFixture.js';

describe('fresh install', () => {
  it('has no stored data', async () => {
    expect(await loadStoredData(createDevice())).toBeNull();
  });

  it('downloads and indexes the published bundle from the real host', async () => {
    const { gameData } = await runUpdate(createDevice(), await startHost());

    expect(gameData.getChampion('222').name).toBe('Jinx');
  });

  it('stores the version, download time and checksum', async () => {
    const device = await createDeviceWithBundle(NEW_BUNDLE);

    expect((await loadStoredData(device)).patch).toEqual({
      version: '26.24',
      downloadedAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/),
      checksum: expect.stringMatching(/^sha256:[0-9a-f]{64}$/),
    });
  });

  it('verifies a bundle with non-ASCII text', async () => {
    const device = await createDeviceWithBundle(createBundle({ champions: [createChampion('Café Cuties')] }));

    expect((await loadStoredData(device)).gameData.champions[0].name).toBe('Café Cuties');
  });

  it('requests both files under the path of the base URL', async () => {
    const server = await startPatchServer();

    await runUpdate(createDevice(), { origin: `${server.origin}/snappick/` });

    expect(server.requestedUrls).toEqual(['/snappick/manifest.json', '/snappick/bundles/26.24.json']);
  });
});

describe('with stored data', () => {
  let device;

  beforeEach(async () => {
    device = await createDeviceWithBundle(OLD_BUNDLE);
  });

  it('requests only the manifest when it is unchanged', async () => {
    const server = await startPatchServer({ bundle: OLD_BUNDLE });

    expect(await runUpdate(device, server)).toBeNull();
    expect(server.requestedUrls).toEqual(['/manifest.json']);
  });

  it('replaces the stored bundle with a new version', async () => {
    await runUpdate(device, await startPatchServer());

    expect(await getStoredState(device)).toEqual(NEW_STORED_STATE);
  });

  it('passes the new version to onDownloadStart', async () => {
    const onDownloadStart = jest.fn();

    await runUpdate(device, await startPatchServer(), { onDownloadStart });

    expect(onDownloadStart.mock.calls).toEqual([['26.24']]);
  });

  it('updates when only the checksum differs', async () => {
    const bundle = createBundle({ version: '26.23', baseScores: { deft: 70 } });

    const { gameData } = await runUpdate(device, await startPatchServer({ bundle }));

    expect(gameData.getRating('jinx', 'deft').baseScore).toBe(70);
  });

  it('records the version without rewriting the file when only the version differs', async () => {
    const server = await startPatchServer({ bundle: OLD_BUNDLE, manifestOverrides: { version: '26.23b' } });
    const writeFile = jest.spyOn(device.bundleStore, 'writeFile');

    await runUpdate(device, server);

    expect((await getStoredState(device)).patchVersion).toBe('26.23b');
    expect(writeFile).not.toHaveBeenCalled();
  });

  it('follows a rollback to an older version', async () => {
    const { patch } = await runUpdate(device, await startPatchServer({ bundle: createBundle({ version: '26.22' }) }));

    expect(patch.version).toBe('26.22');
  });
});
