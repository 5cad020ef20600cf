import { readFileSync } from 'node:fs';
import path from 'node:path';

const readPublicJson = (urlPath) => JSON.parse(readFileSync(path.join('server/public', urlPath), 'utf8'));

/** Reads the committed bundle. The working directory must be the project root. */
export const readPublishedBundle = () => readPublicJson(readPublicJson('manifest.json').bundleUrl);
