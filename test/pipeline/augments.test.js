import { buildAugments } from '../../pipeline/augments.js';
import { createSourceReader } from '../../pipeline/sourceReader.js';
import { AUGMENT_LIST_PATH, createAugmentRow } from '../factories/gameSources.js';
import { createTemporaryDirectory } from './fixtures.js';

const buildFromRows = (...rows) =>
  buildAugments(createSourceReader(createTemporaryDirectory({ [AUGMENT_LIST_PATH]: rows })), { patch: '16.24' });

it('builds an augment from its row', () => {
  expect(buildFromRows(createAugmentRow(1022, 'Deft', { rarity: 'kPrismatic' }))).toEqual([
    {
      id: '1022',
      name: 'Deft',
      aliases: [],
      tier: 'prismatic',
      category: 'damage',
      iconUrl:
        'https://raw.communitydragon.org/16.24/plugins/rcp-be-lol-game-data/global/default/assets/icons/deft_large.png',
    },
  ]);
});

it.each([
  [999, 'Deft'],
  [1424, '???'],
  [3176, '   '],
])('omits row %i named "%s"', (id, name) => {
  expect(buildFromRows(createAugmentRow(id, name))).toEqual([]);
});

it.each([
  ['Quest: Deft', ['Quest: Deft']],
  ['DEFT', []],
])('turns the Arena name "%s" into the aliases %j', (arenaName, expectedAliases) => {
  const [augment] = buildFromRows(
    createAugmentRow(1022, 'Deft'),
    createAugmentRow(22, arenaName, { augmentNameId: 'Deft', rarity: 'kEventChoice' }),
  );

  expect(augment.aliases).toEqual(expectedAliases);
});

it.each([
  [['kQuest', 'kSpeed', 'kDamage'], 'speed'],
  [[], 'general'],
])('maps the display tags %j to the category %s', (augmentDisplayTags, expectedCategory) => {
  expect(buildFromRows(createAugmentRow(1022, 'Deft', { augmentDisplayTags }))[0].category).toBe(expectedCategory);
});

it('names the field of an unknown rarity', () => {
  expect(() => buildFromRows(createAugmentRow(1022, 'Deft', { rarity: 'kBronze' }))).toThrow(
    'cherry-augments.json: [0].rarity must be one of',
  );
});
