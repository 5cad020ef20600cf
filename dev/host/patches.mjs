import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { computeSha256 } from '../../pipeline/checksum.js';
import { PUBLIC_DIRECTORY } from '../../server/app.js';

export const NEXT_BUNDLE_URL = '/bundles/next-patch.json';

const readJson = async (urlPath) => JSON.parse(await readFile(path.join(PUBLIC_DIRECTORY, urlPath), 'utf8'));

const incrementVersion = (version) => version.replace(/\d+$/, (lastNumber) => Number(lastNumber) + 1);

export const readManifest = () => readJson('manifest.json');

/** Resolves to `{ manifest, bundleText }` for the published data under the next version: 26.24 becomes 26.25. */
export const createNextPatch = async () => {
  const publishedManifest = await readManifest();
  const publishedBundle = await readJson(publishedManifest.bundleUrl);
  const version = incrementVersion(publishedManifest.version);
  const bundleText = JSON.stringify({ ...publishedBundle, version });
  const checksum = `sha256:${computeSha256(bundleText)}`;
  return { manifest: { version, checksum, bundleUrl: NEXT_BUNDLE_URL }, bundleText };
};
