import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState, BackHandler, Modal } from 'react-native';
import App from '../../App';
import { createAnalytics } from '../../src/services/analytics';
import { useGameDataStore } from '../../src/store/gameDataStore';
import { createBundle } from '../factories/bundle';
import { BASE_SCORES } from '../factories/storedMatch';
import { createFakeBundleStore } from '../fakes/bundleStore';
import { createFakeCamera } from '../fakes/camera';
import { createFakeDataHost } from '../fakes/dataHost';
import { createFakeTextRecognizer } from '../fakes/textRecognizer';
import { createMigratedDatabase } from './database';

const START_TIME = new Date(2026, 11, 15, 20, 0);
const TIME_STEP_MS = 500;

/** The fakes that the app runs on. They are new for each test and outlive a relaunch. */
export const device = {};

const appStateListeners = new Set();
const backListeners = new Set();

const captureListeners = (emitter, listeners) =>
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

beforeEach(async () => {
  Object.assign(device, {
    bundleStore: createFakeBundleStore(),
    camera: createFakeCamera(),
    dataHost: createFakeDataHost(createBundle({ baseScores: BASE_SCORES })),
    database: await createMigratedDatabase(),
    openDatabase: jest.fn(async () => device.database),
    textRecognizer: createFakeTextRecognizer(),
    renderCount: 0,
  });
  await AsyncStorage.clear();
  jest.clearAllMocks();
  jest.useFakeTimers({ now: START_TIME });
  AppState.currentState = 'active';
  captureListeners(AppState, appStateListeners);
  captureListeners(BackHandler, backListeners);
});

afterEach(() => jest.useRealTimers());

/** Runs `action`, then the promises, timers and renders that follow from it, until nothing more renders. */
export const runUntilIdle = async (action) => {
  await act(async () => action());
  let previousRenderCount;
  do {
    previousRenderCount = device.renderCount;
    await act(() => jest.advanceTimersByTimeAsync(1));
  } while (device.renderCount !== previousRenderCount);
};

/** Advances in steps, because React renders only between them. */
export const advanceTime = async (durationMs) => {
  const endTimeMs = Date.now() + durationMs;
  while (Date.now() < endTimeMs) {
    await runUntilIdle(() => jest.advanceTimersByTimeAsync(Math.min(TIME_STEP_MS, endTimeMs - Date.now())));
  }
};

export const launchApp = async () => {
  const { bundleStore, camera, dataHost, openDatabase, textRecognizer } = device;
  const { httpClient } = dataHost;
  const analytics = createAnalytics(httpClient);
  useGameDataStore.setState(useGameDataStore.getInitialState(), true);
  render(
    <Profiler id="app" onRender={() => (device.renderCount += 1)}>
      <App adapters={{ analytics, bundleStore, camera, httpClient, openDatabase, textRecognizer }} />
    </Profiler>,
  );
  await advanceTime(1);
};

/** Terminates the app, which loses everything in memory, and launches it again. */
export const relaunchApp = async () => {
  screen.unmount();
  await launchApp();
};

export const setAppState = (appState) =>
  runUntilIdle(() => {
    AppState.currentState = appState;
    [...appStateListeners].forEach((listener) => listener(appState));
  });

/** As on Android, an open Modal takes the press. Resolves to false when nothing handles it, which exits the app. */
export const pressHardwareBack = async () => {
  const openModal = screen.UNSAFE_queryAllByType(Modal).findLast((modal) => modal.props.visible !== false);
  let isHandled = true;
  await runUntilIdle(() => {
    if (openModal) openModal.props.onRequestClose();
    else isHandled = [...backListeners].reverse().some((listener) => listener());
  });
  return isHandled;
};

/** `options` are those of `createBundle`. The app receives the bundle on its next update check. */
export const publishBundle = (options) =>
  device.dataHost.publish(createBundle({ baseScores: BASE_SCORES, ...options }));

/** Suspends the next call of an async method until the returned function is called. */
export const suspendNextCall = (object, methodName) => {
  let resumeCall;
  const resumed = new Promise((resolve) => {
    resumeCall = resolve;
  });
  const method = jest.spyOn(object, methodName);
  method.mockImplementationOnce((...parameters) => resumed.then(() => method(...parameters)));
  return () => runUntilIdle(resumeCall);
};
