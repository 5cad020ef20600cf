import { getBestAugments } from '../../../src/domain/advice/bestAugments.js';
import { createAugment, createGameData } from '../../factories/bundle.js';
import { createRoster } from '../../factories/roster.js';
import { createModifier, ENEMY_TAGS } from './fixtures.js';

const gameData = createGameData({
  augments: [
    ...['Deft', 'Erosion', 'Zealot'].map((name) => createAugment(name, { tier: 'silver' })),
    ...['Soul Siphon', 'Unrated'].map((name) => createAugment(name, { tier: 'gold' })),
  ],
  baseScores: { deft: 65, erosion: 60, zealot: 55, soulsiphon: 40 },
  tags: ENEMY_TAGS,
  matchupModifiers: [createModifier('erosion', 'tank', 2)],
});

describe('getBestAugments', () => {
  it('lists the highest scores against these opponents, up to the limit', () => {
    expect(getBestAugments({ tier: 'silver', limit: 2 }, createRoster(), gameData)).toStrictEqual([
      { augmentId: 'erosion', score: 66, reason: 'Reason for erosion, and fragment for tank.' },
      { augmentId: 'deft', score: 65, reason: 'Reason for deft.' },
    ]);
  });

  it('lists only rated augments of the tier', () => {
    const bestAugments = getBestAugments({ tier: 'gold', limit: 5 }, createRoster(), gameData);

    expect(bestAugments.map(({ augmentId }) => augmentId)).toEqual(['soulsiphon']);
  });

  it('returns nothing for a champion that the bundle lacks', () => {
    const roster = createRoster({ myChampionId: 'retired' });

    expect(getBestAugments({ tier: 'silver', limit: 5 }, roster, gameData)).toEqual([]);
  });
});
