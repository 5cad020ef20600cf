import fc from 'fast-check';
import { rankOffer } from '../../../src/domain/advice/ranking.js';
import { AUGMENT_TIERS, CHAMPION_TAGS } from '../../../src/domain/bundleFormat.js';
import { createBundle, createGameData } from '../../factories/bundle.js';
import { createModifier } from './fixtures.js';

const { augments, champions } = createBundle();
const AUGMENT_IDS = augments.map(({ id }) => id);
const CHAMPION_IDS = champions.map(({ id }) => id);
const RETIRED_IDS = ['retired1', 'retired2'];

const augmentIdArbitrary = fc.constantFrom(...AUGMENT_IDS);

const modifiersArbitrary = fc.uniqueArray(
  fc
    .tuple(augmentIdArbitrary, fc.constantFrom(...CHAMPION_TAGS), fc.integer({ min: -15, max: 15 }))
    .map((fields) => createModifier(...fields)),
  { selector: ({ augmentId, enemyTag }) => `${augmentId}:${enemyTag}`, maxLength: 25, size: 'max' },
);

const bundleOptionsArbitrary = fc.record({
  augments: fc.tuple(
    ...augments.map((augment) => fc.constantFrom(...AUGMENT_TIERS).map((tier) => ({ ...augment, tier }))),
  ),
  baseScores: fc.dictionary(augmentIdArbitrary, fc.integer({ min: 0, max: 100 })),
  tags: fc.dictionary(fc.constantFrom(...CHAMPION_IDS), fc.subarray(CHAMPION_TAGS)),
  matchupModifiers: modifiersArbitrary,
});

const scenarioArbitrary = fc.record({
  offer: fc.shuffledSubarray([...AUGMENT_IDS, ...RETIRED_IDS], { minLength: 3, maxLength: 4 }),
  roster: fc.record({
    myChampionId: fc.constantFrom('jinx', 'jinx', 'jinx', ...RETIRED_IDS),
    enemyIds: fc.array(fc.constantFrom(...CHAMPION_IDS, ...RETIRED_IDS), { minLength: 5, maxLength: 5 }),
  }),
  bundleOptions: bundleOptionsArbitrary,
});

const assertForAllOffers = (assertScenario) =>
  fc.assert(
    fc.property(scenarioArbitrary, ({ offer, roster, bundleOptions }) => {
      const gameData = createGameData(bundleOptions);
      assertScenario({ offer, roster, gameData, ranking: rankOffer(offer, roster, gameData) });
    }),
    { seed: 2624, numRuns: 500 },
  );

describe('rankOffer, for any offer, roster and bundle', () => {
  it('ranks each offered augment once', () => {
    assertForAllOffers(({ offer, ranking }) => {
      expect(ranking.rankedAugments.map(({ augmentId }) => augmentId).sort()).toEqual([...offer].sort());
    });
  });

  it('gives integer scores from 0 to 100', () => {
    assertForAllOffers(({ ranking }) => {
      const isOutOfRange = ({ score }) => !Number.isInteger(score) || score < 0 || score > 100;

      expect(ranking.rankedAugments.filter(isOutOfRange)).toEqual([]);
    });
  });

  it('keeps each score within 30 of its base score', () => {
    assertForAllOffers(({ ranking }) => {
      expect(ranking.rankedAugments.filter(({ score, baseScore }) => Math.abs(score - baseScore) > 30)).toEqual([]);
    });
  });

  it('sorts by descending score', () => {
    assertForAllOffers(({ ranking }) => {
      const scores = ranking.rankedAugments.map(({ score }) => score);

      expect(scores).toEqual([...scores].sort((first, second) => second - first));
    });
  });

  it('does not depend on the order of the cards', () => {
    assertForAllOffers(({ offer, roster, gameData, ranking }) => {
      expect(rankOffer([...offer].sort(), roster, gameData)).toEqual(ranking);
    });
  });

  it('does not depend on the order of the opponents', () => {
    assertForAllOffers(({ offer, roster, gameData, ranking }) => {
      expect(rankOffer(offer, { ...roster, enemyIds: [...roster.enemyIds].sort() }, gameData)).toEqual(ranking);
    });
  });

  it('is unchanged by JSON serialization', () => {
    assertForAllOffers(({ ranking }) => {
      expect(JSON.parse(JSON.stringify(ranking))).toStrictEqual(ranking);
    });
  });
});
