import { nativeCamera } from '../mocks/nativeCamera';
import { createFrame, failOperation, getDisposalStates, imageRegistry } from '../mocks/nativeImages';
import { advanceTime, renderCameraView } from './cameraHarness';

/** Runs the frame worklet. Its result reaches the JavaScript thread at the next `await`. */
const emitFrame = () => nativeCamera.listeners.frame(createFrame());

describe('captureFrame in stream mode', () => {
  let cameraView;

  const captureNextFrame = () => {
    const framePromise = cameraView.captureFrame();
    emitFrame();
    return framePromise;
  };

  beforeEach(async () => {
    cameraView = await renderCameraView('stream');
  });

  it('requests physically rotated 4:3 frames in YUV', () => {
    expect(nativeCamera.frameOutputOptions).toMatchObject({
      targetResolution: { width: 1440, height: 1920 },
      pixelFormat: 'yuv',
      enablePhysicalBufferRotation: true,
    });
  });

  it('passes a frame handler that Babel compiled to a worklet', () => {
    const { isWorkletFunction } = jest.requireActual('react-native-worklets/src/mock');

    expect(isWorkletFunction(nativeCamera.listeners.frame)).toBe(true);
  });

  it('returns the next frame as a JPEG data URI', async () => {
    await expect(captureNextFrame()).resolves.toEqual({
      uri: 'data:image/jpeg;base64,/9j/2Q==',
      width: 1440,
      height: 1920,
      previewRotationDegrees: 0,
    });
  });

  it('calls no method that writes a file', async () => {
    await captureNextFrame();

    expect(imageRegistry.writeFile).not.toHaveBeenCalled();
  });

  it('disposes every frame and converts only the requested one', async () => {
    emitFrame();
    await captureNextFrame();
    emitFrame();

    expect(getDisposalStates()).toEqual(['Frame disposed', 'Frame disposed', 'Image disposed', 'Frame disposed']);
  });

  it.each([
    ['convertFrameToImage', ['Frame disposed']],
    ['toEncodedImageDataAsync', ['Frame disposed', 'Image disposed']],
  ])('rejects and disposes every object when %s fails', async (operationName, expectedStates) => {
    failOperation(operationName);

    await expect(captureNextFrame()).rejects.toThrow(`${operationName} failed`);
    expect(getDisposalStates()).toEqual(expectedStates);
  });

  it('gives concurrent callers the same frame', async () => {
    const [firstFrame, secondFrame] = await Promise.all([cameraView.captureFrame(), captureNextFrame()]);

    expect(secondFrame).toBe(firstFrame);
  });

  it('rejects after 3 seconds without a frame', async () => {
    const framePromise = cameraView.captureFrame();
    await advanceTime(3000);

    await expect(framePromise).rejects.toThrow('Camera capture timed out after 3000 ms');
  });

  it('captures again after a timeout', async () => {
    cameraView.captureFrame();
    await advanceTime(3000);

    await expect(captureNextFrame()).resolves.toMatchObject({ height: 1920 });
  });

  it('disposes an image that arrives after the timeout', async () => {
    cameraView.captureFrame();
    await advanceTime(3000);

    emitFrame();
    await advanceTime(0);

    expect(getDisposalStates()).toEqual(['Frame disposed', 'Image disposed']);
  });

  it('disposes both images when a late image overlaps the next request', async () => {
    cameraView.captureFrame();
    await advanceTime(3000);

    emitFrame();
    await captureNextFrame();

    expect(getDisposalStates()).toEqual(['Frame disposed', 'Image disposed', 'Frame disposed', 'Image disposed']);
  });

  it('disposes an image that arrives after unmount', async () => {
    cameraView.captureFrame();
    cameraView.unmount();

    emitFrame();
    await advanceTime(0);

    expect(getDisposalStates()).toEqual(['Frame disposed', 'Image disposed']);
  });

  it('logs no warning for a dropped frame', () => {
    const warnSpy = jest.spyOn(console, 'warn');

    nativeCamera.listeners.frameDropped('frame-was-late');

    expect(warnSpy).not.toHaveBeenCalled();
  });
});
