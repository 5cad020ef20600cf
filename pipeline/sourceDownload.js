import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { string } from 'yup';
import { AUGMENT_LIST_PATH } from './augments.js';
import { getAugmentStatisticsPath } from './baseScores.js';
import { getChampionListPath, getChampionSkinsPath, readChampionSummaries } from './champions.js';
import { getChampionProfilePath } from './championTags.js';
import { writeFileAtomically } from './fileWriter.js';
import { listItemSourcePaths } from './items/index.js';
import { downloadJson } from './jsonDownload.js';
import { readStatisticsIndex, selectDdragonVersion, STATISTICS_INDEX_PATH } from './release.js';
import { createListSchema } from './schemas.js';
import { createSourceReader } from './sourceReader.js';
import { getUpstreamUrl } from './upstream.js';

const DDRAGON_VERSIONS_PATH = 'ddragon/api/versions.json';
const MAX_CONCURRENT_DOWNLOAD_COUNT = 8;

/** Writes between batches, so that no write is pending when a download rejects. */
const downloadFiles = async (sourcePaths, { directory, upstreamUrls, patch, sha256BySourcePath }) => {
  const downloadFile = (sourcePath) =>
    downloadJson(getUpstreamUrl(sourcePath, patch, upstreamUrls), {
      expectedSha256: sha256BySourcePath?.get(sourcePath),
    });

  for (let startIndex = 0; startIndex < sourcePaths.length; startIndex += MAX_CONCURRENT_DOWNLOAD_COUNT) {
    const batch = sourcePaths.slice(startIndex, startIndex + MAX_CONCURRENT_DOWNLOAD_COUNT);
    const contents = await Promise.all(batch.map(downloadFile));
    batch.forEach((sourcePath, index) => writeFileAtomically(path.join(directory, sourcePath), contents[index]));
  }
};

const downloadRelease = async (directory, upstreamUrls) => {
  const readSource = createSourceReader(directory);
  await downloadFiles([STATISTICS_INDEX_PATH, DDRAGON_VERSIONS_PATH], { directory, upstreamUrls });

  const { patch, version, statisticsPath, sha256BySourcePath } = readStatisticsIndex(readSource);
  const ddragonVersions = readSource(DDRAGON_VERSIONS_PATH, createListSchema(string()));
  const ddragonVersion = selectDdragonVersion(ddragonVersions, patch, DDRAGON_VERSIONS_PATH);
  const release = { patch, version, statisticsPath, ddragonVersion };
  const options = { directory, upstreamUrls, patch, sha256BySourcePath };

  const patchPaths = [
    getChampionListPath(release),
    AUGMENT_LIST_PATH,
    getAugmentStatisticsPath(statisticsPath),
    ...listItemSourcePaths(release),
  ];
  await downloadFiles(patchPaths, options);

  const championPaths = readChampionSummaries(readSource, release).flatMap((summary) => [
    getChampionSkinsPath(release, summary),
    getChampionProfilePath(summary.key),
  ]);
  await downloadFiles(championPaths, options);
  return release;
};

/** Downloads the newest patch that has statistics. `outputDirectory` changes only after every file has arrived. */
export const downloadSources = async ({ outputDirectory, upstreamUrls }) => {
  const stagingDirectory = mkdtempSync(path.join(tmpdir(), 'snappick-sources-'));
  try {
    const release = await downloadRelease(stagingDirectory, upstreamUrls);
    cpSync(stagingDirectory, outputDirectory, { recursive: true });
    return release;
  } finally {
    rmSync(stagingDirectory, { recursive: true });
  }
};
