import { publishBundle } from '../../pipeline/publish.js';
import { createTemporaryDirectory, readFiles } from './fixtures.js';

const BUNDLE = { version: '26.24' };
const BUNDLE_SHA256 = '91935ff619e99ba1ced67064e174827d3431d124584c581a5743e6921c522eed';
const BUNDLE_PATH = `bundles/${BUNDLE_SHA256}.json`;
const PREVIOUS_BUNDLE_PATH = `bundles/${'a'.repeat(64)}.json`;

const publishOverFiles = (files) => {
  const outputDirectory = createTemporaryDirectory(files);
  publishBundle(BUNDLE, outputDirectory);
  return readFiles(outputDirectory);
};

it('names the bundle after the checksum of its bytes', () => {
  expect(publishOverFiles()[BUNDLE_PATH]).toBe('{"version":"26.24"}');
});

it('writes the version, checksum and bundle URL to the manifest', () => {
  expect(JSON.parse(publishOverFiles()['manifest.json'])).toEqual({
    version: '26.24',
    checksum: `sha256:${BUNDLE_SHA256}`,
    bundleUrl: `/bundles/${BUNDLE_SHA256}.json`,
  });
});

it('deletes the previous bundle and no other file', () => {
  const files = publishOverFiles({ [PREVIOUS_BUNDLE_PATH]: 'previous bundle', 'bundles/notes.json': 'notes' });

  expect(Object.keys(files).sort()).toEqual([BUNDLE_PATH, 'bundles/notes.json', 'manifest.json']);
});

// A non-empty directory at the destination makes the write fail.
it.each([
  ['manifest.json', BUNDLE_PATH],
  [PREVIOUS_BUNDLE_PATH, 'manifest.json'],
])('keeps %s when %s cannot be written', (previousPath, blockedPath) => {
  const outputDirectory = createTemporaryDirectory({ [previousPath]: 'previous', [`${blockedPath}/child`]: '' });

  expect(() => publishBundle(BUNDLE, outputDirectory)).toThrow('rename');
  expect(readFiles(outputDirectory)[previousPath]).toBe('previous');
});
