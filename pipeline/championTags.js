import { object, string } from 'yup';
import { CHAMPION_TAGS } from '../src/domain/bundleFormat.js';
import { createTableSchema } from './curatedTable.js';
import { championTagSchema, createListSchema } from './schemas.js';

const TABLE_FILE_NAME = 'championTags.json';

const TAGS_BY_DAMAGE_TYPE = { kMagic: ['magic'], kPhysical: ['physical'], kMixed: ['magic', 'physical'] };

/** "Ally Protection" is absent because it does not separate healers from shielders. */
const TAG_BY_TRAIT = {
  tank: 'tank',
  'Self Healing': 'healer',
  'Long Range': 'poke',
  Burst: 'burst',
  'Crowd Control': 'crowd-control',
  Dive: 'dive',
  'Auto-attack': 'auto-attacker',
};

const profileSchema = object({
  tacticalInfo: object({ damageType: string().required().oneOf(Object.keys(TAGS_BY_DAMAGE_TYPE)) }).required(),
  championTagInfo: object({ championTagPrimary: string(), championTagSecondary: string() }).required(),
}).required();

export const getChampionProfilePath = (championId) => `communitydragon/v1/champions/${championId}.json`;

const deriveTags = (champion, readSource) => {
  const { tacticalInfo, championTagInfo } = readSource(getChampionProfilePath(champion.id), profileSchema);
  const traits = [champion.championClass, championTagInfo.championTagPrimary, championTagInfo.championTagSecondary];
  return [...traits.flatMap((trait) => TAG_BY_TRAIT[trait] ?? []), ...TAGS_BY_DAMAGE_TYPE[tacticalInfo.damageType]];
};

/** A champion without a table entry gets a warning and the tags that Riot's profile implies. */
export const buildChampionTags = ({ champions, readSource, readTable, reportWarning }) => {
  const rows = readTable(TABLE_FILE_NAME, createTableSchema(champions, { tags: createListSchema(championTagSchema) }));
  const tagsByChampionId = new Map(rows.map(({ id, tags }) => [id, tags]));

  const getDefaultTags = (champion) => {
    const tags = deriveTags(champion, readSource);
    reportWarning(`${TABLE_FILE_NAME}: no entry for ${champion.name} (${champion.id}); using ${tags.join(', ')}`);
    return tags;
  };

  return champions.map((champion) => {
    const tags = tagsByChampionId.get(champion.id) ?? getDefaultTags(champion);
    return { championId: champion.id, tags: CHAMPION_TAGS.filter((tag) => tags.includes(tag)) };
  });
};
