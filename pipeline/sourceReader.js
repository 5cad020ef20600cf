import { readFileSync } from 'node:fs';
import path from 'node:path';

/**
 * Returns `readSource(relativePath, schema)`, which parses a JSON file and validates it against a yup schema without
 * casting. Its errors name the file and, for a schema violation, the field.
 */
export const createSourceReader = (sourceDirectory) => (relativePath, schema) => {
  const filePath = path.join(sourceDirectory, relativePath);
  try {
    // TextDecoder drops the byte order mark that Windows editors write.
    const content = JSON.parse(new TextDecoder().decode(readFileSync(filePath)));
    return schema.validateSync(content, { strict: true });
  } catch (error) {
    const detail = error.code === 'ENOENT' ? 'file not found' : error.message;
    throw new Error(`${filePath}: ${detail}`, { cause: error });
  }
};
