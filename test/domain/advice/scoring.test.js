import { rankAugments } from '../../../src/domain/advice/scoring.js';
import { createAugment, createGameData } from '../../factories/bundle.js';
import { createRoster } from '../../factories/roster.js';
import { createModifier, ENEMY_TAGS, OFFER } from './fixtures.js';

/** `deltas` maps enemy tags to Deft's delta per opponent. */
const scoreDeft = (baseScore, deltas) => {
  const matchupModifiers = Object.entries(deltas).map(([enemyTag, delta]) => createModifier('deft', enemyTag, delta));
  const gameData = createGameData({ baseScores: { deft: baseScore }, tags: ENEMY_TAGS, matchupModifiers });
  return rankAugments(['deft'], createRoster(), gameData)[0];
};

const getRankedIds = (augmentIds, bundleOptions) =>
  rankAugments(augmentIds, createRoster(), createGameData(bundleOptions)).map(({ augmentId }) => augmentId);

describe('score', () => {
  it('adds each delta once per matching opponent and lists the totals in descending order', () => {
    expect(scoreDeft(60, { poke: -1, healer: 3, tank: 2, dive: 3 })).toStrictEqual({
      augmentId: 'deft',
      score: 67,
      baseScore: 60,
      isRated: true,
      adjustments: [
        { enemyTag: 'tank', enemyCount: 3, delta: 6 },
        { enemyTag: 'healer', enemyCount: 1, delta: 3 },
        { enemyTag: 'poke', enemyCount: 2, delta: -2 },
      ],
    });
  });

  it.each([
    ['caps a positive total at 30', 50, { tank: 15 }, 80],
    ['caps a negative total at -30', 50, { tank: -15 }, 20],
    ['caps the sum of the deltas, not each delta', 50, { tank: 15, poke: -10 }, 75],
    ['is at most 100', 95, { tank: 3 }, 100],
    ['is at least 0', 5, { tank: -3 }, 0],
    ['keeps a base score of 0', 0, {}, 0],
    ['is rounded to an integer', 60, { tank: 1.5 }, 65],
  ])('%s', (_title, baseScore, deltas, expectedScore) => {
    expect(scoreDeft(baseScore, deltas).score).toBe(expectedScore);
  });

  it.each([
    ['without a rating', 'deft'],
    ['that the bundle lacks', 'retired'],
  ])('is 50 for an augment %s', (_title, augmentId) => {
    expect(rankAugments([augmentId], createRoster(), createGameData())).toStrictEqual([
      { augmentId, score: 50, baseScore: 50, isRated: false, adjustments: [] },
    ]);
  });
});

describe('order', () => {
  it('is by descending score', () => {
    const baseScores = { deft: 40, erosion: 70, zealot: 55 };

    expect(getRankedIds(OFFER, { baseScores })).toEqual(['erosion', 'zealot', 'deft']);
  });

  it('breaks a tie by tier, prismatic first', () => {
    const augments = [
      createAugment('Deft', { tier: 'silver' }),
      createAugment('Erosion', { tier: 'gold' }),
      createAugment('Zealot', { tier: 'prismatic' }),
    ];

    expect(getRankedIds(OFFER, { augments })).toEqual(['zealot', 'erosion', 'deft']);
  });

  it('breaks a tie within a tier by name, regardless of case and id', () => {
    const augments = [createAugment('Zealot', { id: '1' }), createAugment('escAPADe', { id: '2' })];

    expect(getRankedIds(['1', '2'], { augments })).toEqual(['2', '1']);
  });

  it('puts an augment that the bundle lacks last in a tie', () => {
    expect(getRankedIds(['retired', 'zealot', 'deft'])).toEqual(['deft', 'zealot', 'retired']);
  });
});
