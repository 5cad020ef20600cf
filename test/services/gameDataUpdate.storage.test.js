import { jest } from '@jest/globals';
import {
  createDeviceWithBundle,
  getStoredState,
  NEW_BUNDLE,
  NEW_STORED_STATE,
  OLD_BUNDLE,
  OLD_STORED_STATE,
  runUpdate,
  startPatchServer,
} from './updateFixture.js';

const DISK_FULL_ERROR = new Error('No space left on device');

let device;
let server;

beforeEach(async () => {
  device = await createDeviceWithBundle(OLD_BUNDLE);
  server = await startPatchServer();
});

describe('full disk', () => {
  it.each([
    ['bundleStore', 'writeFile'],
    ['bundleStore', 'renameFile'],
    ['keyValueStorage', 'setItem'],
  ])('keeps the old data and reports a storage failure when %s.%s fails', async (storeName, methodName) => {
    jest.spyOn(device[storeName], methodName).mockRejectedValueOnce(DISK_FULL_ERROR);

    await expect(runUpdate(device, server)).rejects.toMatchObject({ failure: 'storage' });
    expect(await getStoredState(device)).toMatchObject({ patchVersion: '26.23', bundleVersion: '26.23' });
  });

  it('deletes a partially written file', async () => {
    jest.spyOn(device.bundleStore, 'writeFile').mockImplementationOnce(async (fileName, text) => {
      device.bundleStore.files.set(fileName, text.slice(0, 100));
      throw DISK_FULL_ERROR;
    });

    await expect(runUpdate(device, server)).rejects.toThrow('No space left on device');
    expect(await getStoredState(device)).toEqual(OLD_STORED_STATE);
  });
});

it('completes the update when the old file cannot be deleted', async () => {
  jest.spyOn(device.bundleStore, 'deleteFile').mockRejectedValueOnce(new Error('Permission denied'));

  const { patch } = await runUpdate(device, server);

  expect(patch.version).toBe('26.24');
});

describe.each([
  ['bundleStore', 'writeFile', '26.23'],
  ['bundleStore', 'renameFile', '26.23'],
  ['keyValueStorage', 'setItem', '26.23'],
  ['bundleStore', 'deleteFile', '26.24'],
])('termination before %s.%s', (storeName, methodName, expectedVersion) => {
  // A call that never settles models termination: unlike a rejection, it runs no error handling.
  const runUntilTermination = () =>
    new Promise((resolve) => {
      jest.spyOn(device[storeName], methodName).mockImplementationOnce(() => {
        resolve();
        return new Promise(() => {});
      });
      runUpdate(device, server);
    });

  beforeEach(runUntilTermination);

  it(`leaves patch ${expectedVersion} for the next launch`, async () => {
    expect(await getStoredState(device)).toMatchObject({
      patchVersion: expectedVersion,
      bundleVersion: expectedVersion,
    });
  });

  it('leaves only the new bundle after the next check', async () => {
    await runUpdate(device, server);

    expect(await getStoredState(device)).toEqual(NEW_STORED_STATE);
  });
});

describe('downloads again under an unchanged manifest', () => {
  const OUTDATED_BUNDLE_TEXT = JSON.stringify({ ...NEW_BUNDLE, schemaVersion: 0 });

  it.each([
    ['bundle is missing', (fileName) => device.bundleStore.deleteFile(fileName)],
    ['bundle is truncated', (fileName) => device.bundleStore.writeFile(fileName, '{"schemaVersion":1,"vers')],
    ['bundle lacks its tables', (fileName) => device.bundleStore.writeFile(fileName, '{"schemaVersion":1}')],
    ['bundle has an older schemaVersion', (fileName) => device.bundleStore.writeFile(fileName, OUTDATED_BUNDLE_TEXT)],
    ['patch record is corrupt', () => device.keyValueStorage.setItem('dataPatch', '{"vers')],
  ])('when the stored %s', async (_, corruptStorage) => {
    await runUpdate(device, server);
    const [fileName] = await device.bundleStore.listFiles();
    await corruptStorage(fileName);

    expect(await runUpdate(device, server)).not.toBeNull();
    expect(await getStoredState(device)).toEqual(NEW_STORED_STATE);
  });
});
