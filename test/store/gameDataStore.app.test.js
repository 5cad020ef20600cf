import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { checkForUpdate, useGameDataStore } from '../../src/store/gameDataStore';
import { createBundle } from '../factories/bundle';
import { createFakeBundleStore } from '../fakes/bundleStore';
import { createFakeDataHost } from '../fakes/dataHost';

const { getState } = useGameDataStore;

let dataHost;
let bundleStore;
let onFailure;

const resetStore = () => useGameDataStore.setState(useGameDataStore.getInitialState(), true);
const runCheck = () => checkForUpdate({ httpClient: dataHost.httpClient, bundleStore, onFailure });

/** Resolves to the distinct values that `selectValue` returned during one check, in order. */
const recordDuringCheck = async (selectValue) => {
  const values = new Set();
  const unsubscribe = useGameDataStore.subscribe((state) => values.add(selectValue(state)));
  await runCheck();
  unsubscribe();
  return [...values];
};

beforeEach(async () => {
  await AsyncStorage.clear();
  resetStore();
  dataHost = createFakeDataHost(createBundle({ version: '26.24', baseScores: { deft: 70 } }));
  bundleStore = createFakeBundleStore();
  onFailure = jest.fn();
});

describe('fresh install', () => {
  it('goes through checking and downloading to updated', async () => {
    expect(await recordDuringCheck((state) => state.updateStatus)).toEqual(['checking', 'downloading', 'updated']);
  });

  it('sets pendingVersion only during the download', async () => {
    const releaseResponses = dataHost.holdResponses('/bundles');
    const check = runCheck();
    await waitFor(() => expect(getState().pendingVersion).toBe('26.24'));

    releaseResponses();
    await check;

    expect(getState().pendingVersion).toBeNull();
  });

  it('fails with no data when offline', async () => {
    dataHost.setOffline(true);

    await runCheck();

    expect(getState()).toMatchObject({
      gameData: null,
      hasLoadedStoredData: true,
      updateStatus: 'failed',
      updateFailure: 'network',
    });
  });

  it('clears the failure on a successful retry', async () => {
    dataHost.setOffline(true);
    await runCheck();
    dataHost.setOffline(false);

    await runCheck();

    expect(getState()).toMatchObject({ patch: { version: '26.24' }, updateStatus: 'updated', updateFailure: null });
  });
});

describe('two checks at once', () => {
  it('share one manifest request and one download', async () => {
    await Promise.all([runCheck(), runCheck()]);

    expect(dataHost.requests.map(({ url }) => url)).toEqual(['/manifest.json', '/bundles/26.24.json']);
  });

  it('report a failure once', async () => {
    dataHost.setErrorStatus(500);

    await Promise.all([runCheck(), runCheck()]);

    expect(onFailure.mock.calls).toEqual([['network']]);
  });
});

describe('relaunch', () => {
  beforeEach(async () => {
    await runCheck();
    resetStore();
  });

  it('provides the stored data before the host responds', async () => {
    dataHost.holdResponses();

    runCheck();

    await waitFor(() => expect(getState().hasLoadedStoredData).toBe(true));
    expect(getState()).toMatchObject({ gameData: { version: '26.24' }, updateStatus: 'checking' });
  });

  it('is up to date when the manifest is unchanged', async () => {
    await runCheck();

    expect(getState().updateStatus).toBe('upToDate');
  });

  it('keeps the stored data when the update fails', async () => {
    dataHost.publish(createBundle({ version: '26.25' }), { checksum: `sha256:${'0'.repeat(64)}` });

    await runCheck();

    expect(getState()).toMatchObject({
      gameData: { version: '26.24' },
      patch: { version: '26.24' },
      pendingVersion: null,
      updateFailure: 'invalidData',
    });
  });

  it('downloads a missing bundle again', async () => {
    bundleStore.files.clear();

    await runCheck();

    expect(getState()).toMatchObject({ gameData: { version: '26.24' }, updateStatus: 'updated' });
  });
});

describe('check during a match', () => {
  beforeEach(runCheck);

  it("switches to a new patch's ratings with no state that lacks data", async () => {
    dataHost.publish(createBundle({ version: '26.25', baseScores: { deft: 40 } }));

    const baseScores = await recordDuringCheck((state) => state.gameData?.getRating('jinx', 'deft').baseScore);

    expect(baseScores).toEqual([70, 40]);
  });

  it('keeps the same index object when up to date', async () => {
    const { gameData } = getState();

    await runCheck();

    expect(getState().gameData).toBe(gameData);
  });
});
