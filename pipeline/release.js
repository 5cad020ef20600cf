import { readdirSync } from 'node:fs';
import path from 'node:path';
import { object, string } from 'yup';
import { createRecordSchema } from './schemas.js';

export const STATISTICS_INDEX_PATH = 'aramhex/latest.json';

/** Players know a patch by its year: upstream patch 16.24 is "26.24". */
const PLAYER_FACING_MAJOR_OFFSET = 10;

const statisticsIndexSchema = object({
  patch: string()
    .required()
    .matches(/^\d+\.\d+$/),
  // Becomes part of a file path, so no segment starts with a dot.
  path: string()
    .required()
    .matches(/^\w[\w.-]*(\/\w[\w.-]*)*$/),
  files: createRecordSchema(object({ sha256: string().required() })),
}).required();

/** The statistics determine the patch, because they appear days after Riot's files. */
export const readStatisticsIndex = (readSource) => {
  const index = readSource(STATISTICS_INDEX_PATH, statisticsIndexSchema);
  const [major, minor] = index.patch.split('.');
  const statisticsPath = `aramhex/${index.path}`;
  return {
    patch: index.patch,
    version: `${Number(major) + PLAYER_FACING_MAJOR_OFFSET}.${minor}`,
    statisticsPath,
    sha256BySourcePath: new Map(
      Object.entries(index.files).map(([fileName, { sha256 }]) => [`${statisticsPath}/${fileName}`, sha256]),
    ),
  };
};

/** Returns the newest Data Dragon revision of `patch`. `location` names the origin of `versions` in the error. */
export const selectDdragonVersion = (versions, patch, location) => {
  const [newestVersion] = versions
    .filter((version) => version.startsWith(`${patch}.`) && /^\d+\.\d+\.\d+$/.test(version))
    .sort((first, second) => second.localeCompare(first, 'en', { numeric: true }));
  if (!newestVersion) throw new Error(`${location}: no Data Dragon version for patch ${patch}`);
  return newestVersion;
};

/** Identifies the patch in `sourceDirectory` and the version by which each source addresses it. */
export const readRelease = (sourceDirectory, readSource) => {
  const { patch, version, statisticsPath } = readStatisticsIndex(readSource);
  const ddragonDirectory = path.join(sourceDirectory, 'ddragon/cdn');
  const ddragonVersion = selectDdragonVersion(readdirSync(ddragonDirectory), patch, ddragonDirectory);
  return { patch, version, statisticsPath, ddragonVersion };
};
