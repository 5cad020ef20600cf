import { AUGMENT_STATISTICS_PATH, createSourceFiles, createTableFiles } from '../factories/gameSources.js';
import { createTemporaryDirectory, readFiles, runScript } from './fixtures.js';

const runBuild = async ({ sources, tables, publishedFiles } = {}) => {
  const outputDirectory = createTemporaryDirectory(publishedFiles);
  const result = await runScript('pipeline/build.js', [
    `--source=${createTemporaryDirectory(createSourceFiles(sources))}`,
    `--tables=${createTemporaryDirectory(createTableFiles(tables))}`,
    `--output=${outputDirectory}`,
  ]);
  return { ...result, files: readFiles(outputDirectory) };
};

it('publishes a bundle with every table', async () => {
  const { files } = await runBuild();

  const { bundleUrl } = JSON.parse(files['manifest.json']);
  expect(Object.keys(JSON.parse(files[bundleUrl.slice(1)]))).toEqual([
    'schemaVersion',
    'version',
    'champions',
    'augments',
    'ratings',
    'matchupModifiers',
    'championTags',
    'itemBuilds',
    'items',
  ]);
});

it('prints the row counts', async () => {
  const { stdout } = await runBuild();

  expect(stdout).toMatch(/^Published patch 26\.24 to .+: 2 champions, 3 augments, 3 ratings, 7 items\n$/);
});

it('writes identical bytes for identical sources', async () => {
  const [firstBuild, secondBuild] = await Promise.all([runBuild(), runBuild()]);

  expect(Object.keys(firstBuild.files)).toHaveLength(2);
  expect(secondBuild.files).toEqual(firstBuild.files);
});

it('lists entries that a table lacks and still succeeds', async () => {
  const { exitCode, stderr } = await runBuild({ tables: { 'augmentEffects.json': [] } });

  expect(exitCode).toBe(0);
  expect(stderr).toContain('Warning: augmentEffects.json: no effect for Deft (1022)');
});

it('names the malformed field and leaves the published files unchanged', async () => {
  const publishedFiles = {
    'manifest.json': 'previous manifest',
    [`bundles/${'a'.repeat(64)}.json`]: 'previous bundle',
  };
  const sources = { [AUGMENT_STATISTICS_PATH]: { 222: { 1022: { games: 100 } } } };

  expect(await runBuild({ sources, publishedFiles })).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(/^Build failed: .+hero_augments\.json: 222\.1022\.wins is a required field\n$/),
    files: publishedFiles,
  });
});

it('names an unknown option', async () => {
  const { stderr } = await runScript('pipeline/build.js', ['--sources', 'game-sources']);

  expect(stderr).toContain("Build failed: Unknown option '--sources'");
});
