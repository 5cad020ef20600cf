import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { computeSha256 } from './checksum.js';
import { writeFileAtomically } from './fileWriter.js';

const BUNDLE_FILE_NAME_PATTERN = /^[0-9a-f]{64}\.json$/;

const deleteOtherBundles = (bundleDirectory, currentFileName) =>
  readdirSync(bundleDirectory)
    .filter((fileName) => BUNDLE_FILE_NAME_PATTERN.test(fileName) && fileName !== currentFileName)
    .forEach((fileName) => rmSync(path.join(bundleDirectory, fileName)));

/** Writes the manifest last, so that it names a complete bundle at every instant. */
export const publishBundle = (bundle, outputDirectory) => {
  const bundleText = JSON.stringify(bundle);
  const digest = computeSha256(bundleText);
  const fileName = `${digest}.json`;
  const manifest = { version: bundle.version, checksum: `sha256:${digest}`, bundleUrl: `/bundles/${fileName}` };
  const bundleDirectory = path.join(outputDirectory, 'bundles');

  writeFileAtomically(path.join(bundleDirectory, fileName), bundleText);
  writeFileAtomically(path.join(outputDirectory, 'manifest.json'), `${JSON.stringify(manifest, null, 2)}\n`);
  deleteOtherBundles(bundleDirectory, fileName);
};
