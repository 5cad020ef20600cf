import fc from 'fast-check';
import { rankAugments } from '../../src/domain/advice/scoring.js';
import { bundle, findAugment, findChampion, gameData } from './publishedGameData.js';

const ENEMY_NAMES_BY_TEAM = {
  tank: ['Ornn', 'Sion', 'Leona', "Cho'Gath", 'Dr. Mundo'],
  poke: ['Xerath', 'Jayce', 'Ziggs', 'Varus', "Vel'Koz"],
};

const modifiedAugmentIds = [...new Set(bundle.matchupModifiers.map(({ augmentId }) => augmentId))];

it('has modifiers for at least 60 rated augments', () => {
  const ratedAugmentIds = new Set(bundle.ratings.map(({ augmentId }) => augmentId));

  expect(modifiedAugmentIds.filter((augmentId) => ratedAugmentIds.has(augmentId)).length).toBeGreaterThanOrEqual(60);
});

it("keeps each augment's adjustment within 10 points against 95% of random teams", () => {
  const championIds = bundle.champions.map(({ id }) => id);
  const teamArbitrary = fc.shuffledSubarray(championIds, { minLength: 5, maxLength: 5 });
  const teams = fc.sample(teamArbitrary, { seed: 1, numRuns: 1000, unbiased: true });

  const outliers = teams
    .flatMap((enemyIds) => rankAugments(modifiedAugmentIds, { enemyIds }, gameData))
    .filter(({ score, baseScore }) => Math.abs(score - baseScore) > 10);

  const countOutliers = (id) => outliers.filter(({ augmentId }) => augmentId === id).length;
  expect(modifiedAugmentIds.filter((augmentId) => countOutliers(augmentId) > 50)).toEqual([]);
});

it.each([
  ['Giant Slayer', 'tank', 'poke'],
  ['Erosion', 'tank', 'poke'],
  ['Mountain Soul', 'poke', 'tank'],
  ['Tooth Fairy', 'poke', 'tank'],
])('scores %s higher against a %s team than a %s team for every champion', (augmentName, higherTeam, lowerTeam) => {
  const getScore = (myChampionId, teamName) => {
    const enemyIds = ENEMY_NAMES_BY_TEAM[teamName].map((name) => findChampion(name).id);
    return rankAugments([findAugment(augmentName).id], { myChampionId, enemyIds }, gameData)[0].score;
  };

  expect(bundle.champions.filter(({ id }) => getScore(id, higherTeam) <= getScore(id, lowerTeam))).toEqual([]);
});
