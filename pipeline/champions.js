import { number, object, string } from 'yup';
import { CHAMPION_CLASSES } from '../src/domain/bundleFormat.js';
import { createListSchema, createRecordSchema, numericIdSchema } from './schemas.js';
import { getUpstreamUrl } from './upstream.js';

const summarySchema = object({
  // Becomes part of a file path.
  id: string().required().matches(/^\w+$/),
  key: numericIdSchema,
  name: string().required(),
  tags: createListSchema(string().matches(new RegExp(`^(${CHAMPION_CLASSES.join('|')})$`, 'i'))).min(1),
  image: object({ full: string().required() }).required(),
});

const summariesSchema = object({ data: createRecordSchema(summarySchema, { allowEmpty: false }) }).required();

const skinsSchema = createListSchema(
  object({ num: number().required(), name: string().required(), parentSkin: number() }),
);

export const getChampionListPath = ({ ddragonVersion }) => `ddragon/cdn/${ddragonVersion}/data/en_US/champion.json`;

export const getChampionSkinsPath = ({ ddragonVersion }, summary) =>
  `ddragon/cdn/${ddragonVersion}/data/en_US/champion/${summary.id}.json`;

export const readChampionSummaries = (readSource, release) =>
  Object.values(readSource(getChampionListPath(release), summariesSchema).data);

/** Skin 0 is named "default", and a row with a `parentSkin` is a chroma, which the loading screen never names. */
const readSkinNames = (readSource, release, summary) => {
  const schema = object({
    data: object({ [summary.id]: object({ skins: skinsSchema }).required() }).required(),
  }).required();
  const { skins } = readSource(getChampionSkinsPath(release, summary), schema).data[summary.id];
  return skins.filter((skin) => skin.num !== 0 && skin.parentSkin === undefined).map((skin) => skin.name.trim());
};

export const buildChampions = (readSource, release) =>
  readChampionSummaries(readSource, release)
    .map((summary) => ({
      id: summary.key,
      name: summary.name,
      aliases: readSkinNames(readSource, release, summary),
      championClass: summary.tags[0].toLowerCase(),
      portraitUrl: getUpstreamUrl(
        `ddragon/cdn/${release.ddragonVersion}/img/champion/${summary.image.full}`,
        release.patch,
      ),
    }))
    .sort((first, second) => first.id - second.id);
