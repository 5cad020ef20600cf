const MAX_FILE_SIZE_MB = 25;
const MAX_MEGAPIXELS = 36;

/** Opens the browser's file dialog. Resolves to the chosen file, or to null when the dialog is cancelled. */
export const chooseImageFile = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

const readImageSize = async (file) => {
  try {
    const bitmap = await createImageBitmap(file);
    const { width, height } = bitmap;
    bitmap.close();
    return { width, height };
  } catch (error) {
    throw new Error(`${file.name} is not a readable image. Choose a PNG, JPEG or WebP file.`, { cause: error });
  }
};

export const loadScreenshot = async (file) => {
  const createSizeError = (limit) => new Error(`${file.name} is larger than ${limit}. Choose a smaller image.`);
  if (file.size > MAX_FILE_SIZE_MB * 1e6) throw createSizeError(`${MAX_FILE_SIZE_MB} MB`);
  const { width, height } = await readImageSize(file);
  if (width * height > MAX_MEGAPIXELS * 1e6) throw createSizeError(`${MAX_MEGAPIXELS} megapixels`);
  return { uri: URL.createObjectURL(file), fileName: file.name, width, height };
};
