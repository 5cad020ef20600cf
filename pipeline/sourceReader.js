import { readFileSync } from 'node:fs';
import path from 'node:path';

/** A yup type error prints the rejected value, which can be the whole file. */
const MAX_ERROR_DETAIL_LENGTH = 200;

/** TextDecoder drops the byte order mark that Windows editors write. */
export const parseJsonBytes = (bytes) => JSON.parse(new TextDecoder().decode(bytes));

/**
 * Returns `readSource(relativePath, schema)`, which parses a JSON file and validates it against a yup schema without
 * casting. Its errors name the file and, for a schema violation, the field.
 */
export const createSourceReader = (sourceDirectory) => (relativePath, schema) => {
  const filePath = path.join(sourceDirectory, relativePath);
  try {
    return schema.validateSync(parseJsonBytes(readFileSync(filePath)), { strict: true });
  } catch (error) {
    const detail = error.code === 'ENOENT' ? 'file not found' : error.message.slice(0, MAX_ERROR_DETAIL_LENGTH);
    throw new Error(`${filePath}: ${detail}`, { cause: error });
  }
};
