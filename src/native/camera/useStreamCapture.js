import { useState } from 'react';
import { CommonResolutions, HybridFrameConverter, useFrameOutput } from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import { encodeAndDisposeImage } from './encodeImage';
import { waitForCapture } from './waitForCapture';

const FRAME_TIMEOUT_MS = 3000;

/** `handleFrame` runs on the camera thread. It converts the first frame after each `requestImage` and skips the rest. */
const createFrameSampler = () => {
  const isImageRequested = createSynchronizable(false);
  let pendingRequest = null;

  const requestImage = () =>
    new Promise((resolve, reject) => {
      pendingRequest = { resolve, reject };
      isImageRequested.setBlocking(true);
    });

  const resolveRequest = (image) => {
    if (pendingRequest) pendingRequest.resolve(image);
    else image.dispose();
    pendingRequest = null;
  };

  const rejectRequest = (error) => {
    pendingRequest?.reject(error);
    pendingRequest = null;
  };

  const handleFrame = (frame) => {
    'worklet';
    try {
      if (!isImageRequested.getBlocking()) return;
      isImageRequested.setBlocking(false);
      scheduleOnRN(resolveRequest, HybridFrameConverter.convertFrameToImage(frame));
    } catch (error) {
      scheduleOnRN(rejectRequest, error);
    } finally {
      frame.dispose();
    }
  };

  return { requestImage, handleFrame };
};

/** Captures from the video stream, because repeated photos play the shutter sound on some phones. */
export const useStreamCapture = () => {
  const [{ requestImage, handleFrame }] = useState(createFrameSampler);

  const output = useFrameOutput({
    // Android's preview is 4:3 whatever this output requests. A 16:9 frame would crop it and offset the highlights.
    targetResolution: CommonResolutions.FHD_4_3,
    // Without physical rotation, Android converts portrait frames upside down. It rejects the default pixel format.
    enablePhysicalBufferRotation: true,
    pixelFormat: 'yuv',
    allowDeferredStart: false,
    onFrame: handleFrame,
    // Frames are dropped during each conversion, and the default handler logs a warning for every one.
    onFrameDropped: () => {},
  });

  const captureImage = async () => encodeAndDisposeImage(await waitForCapture(requestImage(), FRAME_TIMEOUT_MS));

  return { output, captureImage };
};
