import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { camera } from '../../../src/native/camera';
import { resetNativeCamera } from '../mocks/nativeCamera';

jest.mock('react-native-nitro-modules', () => require('../mocks/nativeCamera').nitroModulesMock);
jest.mock('react-native-vision-camera-worklets', () => require('../mocks/nativeCamera').cameraWorkletsMock);
jest.mock('react-native-worklets', () => require('../mocks/nativeCamera').workletsMock);

beforeEach(() => {
  jest.useFakeTimers();
  resetNativeCamera();
});

/** The production adapter on the mocked native layer. */
export { camera };

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

export const renderCameraView = async (mode) => {
  const ref = createRef();
  const handlers = { onReady: jest.fn(), onError: jest.fn() };
  const createElement = (isActive) => <camera.CameraView ref={ref} mode={mode} isActive={isActive} {...handlers} />;

  const { rerender, unmount } = render(createElement(true));
  await advanceTime(0);

  const setActive = async (isActive) => {
    rerender(createElement(isActive));
    await advanceTime(0);
  };

  const captureFrame = () => {
    const framePromise = ref.current.captureFrame();
    // A test asserts on a rejection only after it has advanced the time.
    framePromise.catch(() => {});
    return framePromise;
  };

  return { ...handlers, captureFrame, setActive, unmount };
};
