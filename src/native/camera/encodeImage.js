import { fromByteArray } from 'base64-js';

const JPEG_QUALITY_PERCENT = 80;

/** Encodes a native image as a `data:` URI, which lets ML Kit read it without a file, and disposes the image. */
export const encodeAndDisposeImage = async (image) => {
  try {
    const { buffer, width, height } = await image.toEncodedImageDataAsync('jpg', JPEG_QUALITY_PERCENT);
    // The ML Kit wrapper has no nil check on iOS, so an empty image would terminate the app.
    if (buffer.byteLength === 0) throw new Error(`JPEG encoding of a ${width}x${height} image returned 0 bytes`);
    return { uri: `data:image/jpeg;base64,${fromByteArray(new Uint8Array(buffer))}`, width, height };
  } finally {
    image.dispose();
  }
};
