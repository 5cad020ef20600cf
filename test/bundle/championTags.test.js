import { bundle, findChampion, gameData } from './publishedGameData.js';

const getTags = (championName) => gameData.getChampionTags(findChampion(championName).id);

it('gives every champion a damage type', () => {
  const hasDamageType = ({ name }) => getTags(name).some((tag) => tag === 'magic' || tag === 'physical');

  expect(bundle.champions.filter((champion) => !hasDamageType(champion))).toEqual([]);
});

it('tags every champion of the tank class as a tank', () => {
  const tanks = bundle.champions.filter(({ championClass }) => championClass === 'tank');

  expect(tanks.filter(({ name }) => !getTags(name).includes('tank'))).toEqual([]);
});

it('tags no marksman, mage or assassin as a tank', () => {
  const tanks = bundle.champions.filter(({ name }) => getTags(name).includes('tank'));

  expect(new Set(tanks.map(({ championClass }) => championClass))).toEqual(new Set(['tank', 'fighter', 'support']));
});

it.each([
  ['Soraka', 'healer'],
  ['Vladimir', 'healer'],
  ['Xerath', 'poke'],
  ['Jayce', 'poke'],
  ['Lulu', 'shielder'],
  ['Zed', 'burst'],
  ['Leona', 'crowd-control'],
  ['Nocturne', 'dive'],
  ['Vayne', 'auto-attacker'],
])('tags %s as %s', (championName, expectedTag) => {
  expect(getTags(championName)).toContain(expectedTag);
});
