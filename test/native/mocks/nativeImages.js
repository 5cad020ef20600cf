// VisionCamera's frames and photos and Nitro's images, with the behaviour of their Kotlin and Swift sources.

export const imageRegistry = {
  /** Every object created since the last reset. */
  objects: [],
  /** Stands in for every method that writes a file. */
  writeFile: jest.fn(),
  /** Runs at the start of each native image operation, with its name. */
  onOperation: jest.fn(),
  jpegBytes: [],
};

export const resetImageRegistry = () => {
  imageRegistry.objects = [];
  imageRegistry.writeFile.mockReset();
  imageRegistry.onOperation.mockReset();
  imageRegistry.jpegBytes = [0xff, 0xd8, 0xff, 0xd9];
};

export const getDisposalStates = () =>
  imageRegistry.objects.map(({ name, isDisposed }) => `${name} ${isDisposed ? 'disposed' : 'retained'}`);

export const failOperation = (failingOperationName) =>
  imageRegistry.onOperation.mockImplementation((operationName) => {
    if (operationName === failingOperationName) throw new Error(`${operationName} failed`);
  });

const createHybridObject = (name, members, onDispose) => {
  const hybridObject = {
    ...members,
    name,
    isDisposed: false,
    saveToFileAsync: imageRegistry.writeFile,
    saveToTemporaryFileAsync: imageRegistry.writeFile,
    dispose: () => {
      if (hybridObject.isDisposed) throw new Error(`${name} was disposed twice`);
      hybridObject.isDisposed = true;
      onDispose?.();
    },
  };
  imageRegistry.objects.push(hybridObject);
  return hybridObject;
};

const createImage = (bitmap) => {
  const readBitmap = async (operationName) => {
    await imageRegistry.onOperation(operationName);
    if (bitmap.isRecycled) throw new Error(`${operationName} read a recycled bitmap`);
  };
  const resizeAsync = async (width, height) => {
    await readBitmap('resizeAsync');
    // Android returns the source bitmap when the size is unchanged.
    return createImage(width === bitmap.width && height === bitmap.height ? bitmap : { width, height });
  };
  const toEncodedImageDataAsync = async () => {
    await readBitmap('toEncodedImageDataAsync');
    return { buffer: Uint8Array.from(imageRegistry.jpegBytes).buffer, width: bitmap.width, height: bitmap.height };
  };
  return createHybridObject('Image', { ...bitmap, resizeAsync, toEncodedImageDataAsync }, () => {
    bitmap.isRecycled = true;
  });
};

const copyToImage = ({ name, isDisposed, width, height }) => {
  if (isDisposed) throw new Error(`${name} was converted after its disposal`);
  return createImage({ width, height });
};

export const createFrame = () => createHybridObject('Frame', { width: 1440, height: 1920 });

export const createPhoto = (size = { width: 3024, height: 4032 }) => {
  const toImageAsync = async () => {
    await imageRegistry.onOperation('toImageAsync');
    return copyToImage(photo);
  };
  const photo = createHybridObject('Photo', { ...size, toImageAsync });
  return photo;
};

export const frameConverter = {
  convertFrameToImage: (frame) => {
    imageRegistry.onOperation('convertFrameToImage');
    return copyToImage(frame);
  },
};
