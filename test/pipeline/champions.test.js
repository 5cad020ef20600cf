import { CHAMPION_LIST_PATH, createSkinsFile, JINX_SKINS_PATH } from '../factories/gameSources.js';
import { buildSampleBundle } from './fixtures.js';

const buildChampions = (sources) => buildSampleBundle({ sources }).bundle.champions;

it('builds a champion from its summary and skins', () => {
  expect(buildChampions()).toContainEqual({
    id: '222',
    name: 'Jinx',
    aliases: ['Firecracker Jinx'],
    championClass: 'marksman',
    portraitUrl: 'https://ddragon.leagueoflegends.com/cdn/16.24.1/img/champion/Jinx.png',
  });
});

it('orders champions by numeric id', () => {
  expect(buildChampions().map(({ id }) => id)).toEqual(['54', '222']);
});

it('omits a chroma of the default skin from the aliases', () => {
  const skinsFile = createSkinsFile('Jinx', [{ num: 5, name: 'Jinx (Pearl)', parentSkin: 0 }]);

  expect(buildChampions({ [JINX_SKINS_PATH]: skinsFile })[1].aliases).toEqual([]);
});

it.each([
  ['Jinx.json: file not found', { [JINX_SKINS_PATH]: undefined }],
  ['data.Jinx.skins[1].name is a required field', { [JINX_SKINS_PATH]: createSkinsFile('Jinx', [{ num: 1 }]) }],
  ['champion.json: data must not be empty', { [CHAMPION_LIST_PATH]: { data: {} } }],
])('reports "%s"', (expectedMessage, sources) => {
  expect(() => buildChampions(sources)).toThrow(expectedMessage);
});
