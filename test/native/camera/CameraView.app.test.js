import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { nativeCamera } from '../mocks/nativeCamera';
import { renderCameraView } from './cameraHarness';

describe.each(['photo', 'stream'])('CameraView in %s mode', (mode) => {
  it('calls onReady each time the camera starts', async () => {
    const { onReady, setActive } = await renderCameraView(mode);

    await setActive(false);
    await setActive(true);

    expect(onReady).toHaveBeenCalledTimes(2);
  });

  it('stops the camera when isActive is false', async () => {
    const { setActive } = await renderCameraView(mode);

    await setActive(false);

    expect(nativeCamera.isRunning).toBe(false);
  });

  it('does not reconfigure the session on a render', async () => {
    const { setActive } = await renderCameraView(mode);

    await setActive(true);

    expect(nativeCamera.configurationCount).toBe(1);
  });

  it('calls onError instead of onReady when the phone has no back camera', async () => {
    nativeCamera.hasBackCamera = false;

    const { onError, onReady } = await renderCameraView(mode);

    expect(onError.mock.calls).toEqual([[new Error('No CameraDevice exists at position "back"!')]]);
    expect(onReady).not.toHaveBeenCalled();
  });

  it('calls onError when the running camera fails', async () => {
    const { onError } = await renderCameraView(mode);

    nativeCamera.listeners.error(new Error('Encountered a fatal Camera error!'));

    expect(onError.mock.calls).toEqual([[new Error('Encountered a fatal Camera error!')]]);
  });
});

describe('previewRotationDegrees', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['ios', 'clockwise', 270, 'right'],
    ['ios', 'counterclockwise', 90, 'left'],
    ['ios', 'upside down', 180, 'down'],
    ['android', 'clockwise', 270, 'left'],
    ['android', 'counterclockwise', 90, 'right'],
    ['android', 'upside down', 180, 'down'],
  ])('on %s, turned %s under portrait lock, is %i', async (platform, _direction, expectedDegrees, orientation) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const { captureFrame } = await renderCameraView('photo');

    nativeCamera.orientationBySource.device = orientation;
    act(() => nativeCamera.listeners.deviceOrientation(orientation));

    await expect(captureFrame()).resolves.toMatchObject({ previewRotationDegrees: expectedDegrees });
  });

  it.each(['ios', 'android'])('on %s is 0 when the interface rotates with the phone', async (platform) => {
    jest.replaceProperty(Platform, 'OS', platform);
    nativeCamera.orientationBySource = { device: 'left', interface: 'left' };

    const { captureFrame } = await renderCameraView('photo');

    await expect(captureFrame()).resolves.toMatchObject({ previewRotationDegrees: 0 });
  });
});
