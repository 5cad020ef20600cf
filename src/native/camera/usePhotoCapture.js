import { CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import { encodeAndDisposeImage } from './encodeImage';
import { waitForCapture } from './waitForCapture';

const PHOTO_TIMEOUT_MS = 10_000;

/** A loading-screen label is 1.3% of the monitor's height, too small to read in a video frame. */
const PHOTO_MAX_SIDE_PX = 3000;

const decodeAndDisposePhoto = async (photo) => {
  try {
    return await photo.toImageAsync();
  } finally {
    photo.dispose();
  }
};

/** Resizes even at scale 1: iOS keeps the orientation as a flag, and only a resize draws the pixels upright. */
const resizeImage = (image) => {
  const scale = Math.min(1, PHOTO_MAX_SIDE_PX / Math.max(image.width, image.height));
  return image.resizeAsync(Math.round(image.width * scale), Math.round(image.height * scale));
};

/** Captures still photos in memory. */
export const usePhotoCapture = () => {
  const output = usePhotoOutput({ targetResolution: CommonResolutions.UHD_4_3 });

  const captureImage = async () => {
    const photoPromise = output.capturePhoto({ flashMode: 'off', enableShutterSound: false }, {});
    const fullSizeImage = await decodeAndDisposePhoto(await waitForCapture(photoPromise, PHOTO_TIMEOUT_MS));
    try {
      return await encodeAndDisposeImage(await resizeImage(fullSizeImage));
    } finally {
      // Not before the encoding: at scale 1, both images share one bitmap on Android.
      fullSizeImage.dispose();
    }
  };

  return { output, captureImage };
};
