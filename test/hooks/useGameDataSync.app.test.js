import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { AdaptersContext } from '../../src/context/AdaptersContext';
import { useCheckForUpdate } from '../../src/hooks/useCheckForUpdate';
import { useGameData } from '../../src/hooks/useGameData';
import { useGameDataSync } from '../../src/hooks/useGameDataSync';
import { useGameDataStore } from '../../src/store/gameDataStore';
import { createBundle } from '../factories/bundle';
import { createFakeBundleStore } from '../fakes/bundleStore';
import { createFakeDataHost } from '../fakes/dataHost';

const mockTrackEvent = jest.fn();
jest.mock('../../src/hooks/useTrackEvent', () => ({ useTrackEvent: () => mockTrackEvent }));

const MINUTE_MS = 60_000;

let dataHost;

const waitForCheck = () => act(async () => useGameDataStore.getState().inFlightCheck);
const getCheckCount = () => dataHost.requests.filter(({ url }) => url === '/manifest.json').length;
const advanceClock = (minutes) => jest.setSystemTime(Date.now() + minutes * MINUTE_MS);

const useGameDataHooks = () => {
  useGameDataSync();
  return { gameData: useGameData(), checkForUpdate: useCheckForUpdate() };
};

const renderGameDataHooks = async () => {
  const adapters = { httpClient: dataHost.httpClient, bundleStore: createFakeBundleStore() };
  const wrapper = ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>;
  const view = renderHook(useGameDataHooks, { wrapper });
  await waitForCheck();
  return view;
};

const changeAppState = async (appState) => {
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  act(() => handleChange(appState));
  await waitForCheck();
};

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  await AsyncStorage.clear();
  useGameDataStore.setState(useGameDataStore.getInitialState(), true);
  dataHost = createFakeDataHost(createBundle({ version: '26.24' }));
});

afterEach(() => jest.useRealTimers());

it('provides the downloaded data after launch', async () => {
  const { result } = await renderGameDataHooks();

  expect(result.current.gameData.version).toBe('26.24');
});

it('does not check again on a re-render', async () => {
  const { rerender } = await renderGameDataHooks();

  rerender();
  await waitForCheck();

  expect(getCheckCount()).toBe(1);
});

it.each([
  ['does not check', 'active', 59, 1],
  ['checks', 'active', 60, 2],
  ['does not check', 'background', 60, 1],
])('%s when the app state becomes %s after %i minutes', async (_, appState, minutes, expectedCheckCount) => {
  await renderGameDataHooks();
  advanceClock(minutes);

  await changeAppState(appState);

  expect(getCheckCount()).toBe(expectedCheckCount);
});

it('checks on return to the foreground within the hour when there is no data', async () => {
  dataHost.setOffline(true);
  const { result } = await renderGameDataHooks();
  dataHost.setOffline(false);

  await changeAppState('active');

  expect(result.current.gameData.version).toBe('26.24');
});

it('runs a manual check within the hour', async () => {
  const { result } = await renderGameDataHooks();
  dataHost.publish(createBundle({ version: '26.25' }));

  await act(() => result.current.checkForUpdate());

  expect(result.current.gameData.version).toBe('26.25');
});

it('tracks a failed check with its cause', async () => {
  dataHost.setOffline(true);

  await renderGameDataHooks();

  expect(mockTrackEvent.mock.calls).toEqual([['data_update_failed', { cause: 'network' }]]);
});

it('removes its app state listener on unmount', async () => {
  const { unmount } = await renderGameDataHooks();
  const [{ value: subscription }] = AppState.addEventListener.mock.results;

  unmount();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
