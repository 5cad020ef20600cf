import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Creates the parent directories. A concurrent reader sees the old content or the new, never a part. */
export const writeFileAtomically = (filePath, content) => {
  const temporaryPath = `${filePath}.tmp`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(temporaryPath, content);
  renameSync(temporaryPath, filePath);
};
