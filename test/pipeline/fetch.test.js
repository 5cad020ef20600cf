import {
  AUGMENT_STATISTICS_PATH,
  createSourceFiles,
  createStatisticsIndex,
  JINX_SKINS_PATH,
} from '../factories/gameSources.js';
import { startLoopbackServer } from '../support/loopbackServer.js';
import { createTemporaryDirectory, readFiles, runScript, serializeFiles } from './fixtures.js';

const PREVIOUS_FILES = { 'aramhex/latest.json': 'previous index' };
const EMPTY_OBJECT_SHA256 = '44136fa355b3678a1146ad16f7e8649e94fb4fc21fe77e8310c060f61caaff8a';
const INDEX_WITH_CHECKSUM = createStatisticsIndex({ files: { 'hero_augments.json': { sha256: EMPTY_OBJECT_SHA256 } } });

/** Serves the sample patch from loopback. As upstream, CommunityDragon's files are below the patch number. */
const runFetch = async (sourceOverrides, previousFiles = PREVIOUS_FILES) => {
  const upstreamFiles = serializeFiles(createSourceFiles(sourceOverrides));
  const { origin } = await startLoopbackServer((request, response) => {
    const text = upstreamFiles[request.url.slice(1).replace(/^16\.24\//, 'communitydragon/')];
    response.writeHead(text === undefined ? 404 : 200).end(text);
  });
  const outputDirectory = createTemporaryDirectory(previousFiles);
  const result = await runScript('pipeline/fetch.js', [
    `--output=${outputDirectory}`,
    `--aramhex=${origin}/aramhex`,
    `--communitydragon=${origin}/{patch}`,
    `--ddragon=${origin}/ddragon/`,
  ]);
  return { ...result, files: readFiles(outputDirectory) };
};

it('downloads every source of the newest patch that has statistics', async () => {
  expect(await runFetch()).toEqual({
    exitCode: 0,
    stdout: expect.stringContaining('Downloaded patch 26.24'),
    stderr: '',
    files: serializeFiles(createSourceFiles()),
  });
});

it('keeps unrelated files in the output directory', async () => {
  const { files } = await runFetch({}, { 'notes.txt': 'notes' });

  expect(files['notes.txt']).toBe('notes');
});

it('accepts a statistics file that matches its checksum', async () => {
  const { files } = await runFetch({ 'aramhex/latest.json': INDEX_WITH_CHECKSUM, [AUGMENT_STATISTICS_PATH]: '{}' });

  expect(files[AUGMENT_STATISTICS_PATH]).toBe('{}');
});

it.each([
  ['a missing file', { [JINX_SKINS_PATH]: undefined }, /champion\/Jinx\.json: .*404/],
  ['HTML with status 200', { [JINX_SKINS_PATH]: '<html>' }, /champion\/Jinx\.json: .*not valid JSON/],
  ['a wrong checksum', { 'aramhex/latest.json': INDEX_WITH_CHECKSUM }, /hero_augments\.json: SHA-256 mismatch/],
  ['a patch that Riot lacks', { 'ddragon/api/versions.json': ['16.2.1'] }, /no Data Dragon version for patch 16\.24/],
  [
    'a statistics path with a parent segment',
    { 'aramhex/latest.json': createStatisticsIndex({ path: 'patches/../../..' }) },
    /latest\.json: path must match/,
  ],
])('reports %s and leaves the output directory unchanged', async (fault, sourceOverrides, expectedMessage) => {
  expect(await runFetch(sourceOverrides)).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(expectedMessage),
    files: PREVIOUS_FILES,
  });
});
