import { nativeCamera } from '../mocks/nativeCamera';
import { createPhoto, failOperation, getDisposalStates, imageRegistry } from '../mocks/nativeImages';
import { advanceTime, renderCameraView } from './cameraHarness';

const delayNextPhoto = (delayMs) =>
  nativeCamera.capturePhoto.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(() => resolve(createPhoto()), delayMs)),
  );

describe('captureFrame in photo mode', () => {
  let cameraView;

  beforeEach(async () => {
    cameraView = await renderCameraView('photo');
  });

  it('returns a JPEG data URI whose long side is 3,000 px', async () => {
    await expect(cameraView.captureFrame()).resolves.toEqual({
      uri: 'data:image/jpeg;base64,/9j/2Q==',
      width: 2250,
      height: 3000,
      previewRotationDegrees: 0,
    });
  });

  it('disables the flash and the shutter sound', async () => {
    await cameraView.captureFrame();

    expect(nativeCamera.capturePhoto.mock.calls).toEqual([[{ flashMode: 'off', enableShutterSound: false }, {}]]);
  });

  it('redraws a small photo at its own size', async () => {
    nativeCamera.capturePhoto.mockResolvedValueOnce(createPhoto({ width: 1600, height: 1200 }));

    await expect(cameraView.captureFrame()).resolves.toMatchObject({ width: 1600, height: 1200 });
    expect(imageRegistry.onOperation).toHaveBeenCalledWith('resizeAsync');
  });

  it('calls no method that writes a file', async () => {
    await cameraView.captureFrame();

    expect(imageRegistry.writeFile).not.toHaveBeenCalled();
  });

  it('disposes the photo and both images', async () => {
    await cameraView.captureFrame();

    expect(getDisposalStates()).toEqual(['Photo disposed', 'Image disposed', 'Image disposed']);
  });

  it.each([
    ['toImageAsync', ['Photo disposed']],
    ['resizeAsync', ['Photo disposed', 'Image disposed']],
    ['toEncodedImageDataAsync', ['Photo disposed', 'Image disposed', 'Image disposed']],
  ])('rejects and disposes every object when %s fails', async (operationName, expectedStates) => {
    failOperation(operationName);

    await expect(cameraView.captureFrame()).rejects.toThrow(`${operationName} failed`);
    expect(getDisposalStates()).toEqual(expectedStates);
  });

  it('rejects an empty JPEG', async () => {
    imageRegistry.jpegBytes = [];

    await expect(cameraView.captureFrame()).rejects.toThrow('JPEG encoding of a 2250x3000 image returned 0 bytes');
  });

  it('takes one photo for concurrent callers', async () => {
    await Promise.all([cameraView.captureFrame(), cameraView.captureFrame()]);

    expect(nativeCamera.capturePhoto).toHaveBeenCalledTimes(1);
  });

  it('captures again after a failure', async () => {
    nativeCamera.capturePhoto.mockRejectedValueOnce(new Error('Camera is closed.'));

    await expect(cameraView.captureFrame()).rejects.toThrow('Camera is closed.');
    await expect(cameraView.captureFrame()).resolves.toMatchObject({ height: 3000 });
  });

  it('rejects after 10 seconds without a photo', async () => {
    delayNextPhoto(11_000);

    const framePromise = cameraView.captureFrame();
    await advanceTime(10_000);

    await expect(framePromise).rejects.toThrow('Camera capture timed out after 10000 ms');
  });

  it('disposes a photo that arrives after the timeout', async () => {
    delayNextPhoto(11_000);

    cameraView.captureFrame();
    await advanceTime(11_000);

    expect(getDisposalStates()).toEqual(['Photo disposed']);
  });

  it('disposes a photo that arrives after unmount', async () => {
    delayNextPhoto(500);

    cameraView.captureFrame();
    cameraView.unmount();
    await advanceTime(500);

    expect(getDisposalStates()).toEqual(['Photo disposed', 'Image disposed', 'Image disposed']);
  });
});
