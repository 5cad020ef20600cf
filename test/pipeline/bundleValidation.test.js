import { validateBundle } from '../../pipeline/bundleValidation.js';
import { buildSampleBundle } from './fixtures.js';

const SWAP = { enemyTag: 'tank', replaceItemId: '6', withItemId: '1' };

const validateWithFirstRow = (tableName, fields) => {
  const { bundle } = buildSampleBundle();
  Object.assign(bundle[tableName][0], fields);
  validateBundle(bundle);
};

it.each([
  ['champions', { portraitUrl: 'Malphite.png' }, 'champions[0].portraitUrl must be a valid URL'],
  ['champions', { id: '222' }, 'champions has two rows with id 222'],
  ['augments', { tier: 'bronze' }, 'augments[0].tier must be one of'],
  ['ratings', { baseScore: 101 }, 'ratings[0].baseScore must be less than or equal to 100'],
  ['ratings', { baseScore: 50.5 }, 'ratings[0].baseScore must be an integer'],
  ['ratings', { winRate: 0.5 }, 'ratings[0] object contains unknown properties: winRate'],
  ['ratings', { championId: '404' }, 'ratings.championId refers to the unknown id 404'],
  ['ratings', { augmentId: '404' }, 'ratings.augmentId refers to the unknown id 404'],
  ['ratings', { championId: '222' }, 'ratings has two rows with championId 222 and augmentId 1028'],
  ['matchupModifiers', { delta: -16 }, 'matchupModifiers[0].delta must be greater than or equal to -15'],
  ['matchupModifiers', { augmentId: '404' }, 'matchupModifiers.augmentId refers to the unknown id 404'],
  ['championTags', { championId: '404' }, 'championTags.championId refers to the unknown id 404'],
  ['itemBuilds', { championId: '404' }, 'itemBuilds.championId refers to the unknown id 404'],
  ['itemBuilds', { stages: [] }, 'itemBuilds[0].stages must have 5 items'],
  ['itemBuilds', { swaps: [{ ...SWAP, withItemId: '404' }] }, 'itemBuilds.swaps.withItemId refers to'],
  ['itemBuilds', { swaps: [{ ...SWAP, replaceItemId: '404' }] }, 'itemBuilds.swaps.replaceItemId refers to'],
  ['items', { id: '404' }, 'itemBuilds.stages.itemIds refers to the unknown id 1'],
])('rejects a row of %s with %j', (tableName, fields, expectedMessage) => {
  expect(() => validateWithFirstRow(tableName, fields)).toThrow(`Invalid bundle: ${expectedMessage}`);
});

it('rejects an alias that two champions claim after normalization', () => {
  expect(() => validateWithFirstRow('champions', { aliases: ['FIRE-CRACKER JINX'] })).toThrow(
    '"Firecracker Jinx" names both Malphite (54) and Jinx (222)',
  );
});

it("rejects an alias that is another augment's name", () => {
  expect(() => validateWithFirstRow('augments', { aliases: ['Erosion'] })).toThrow(
    '"Erosion" names both Deft (1022) and Erosion (1028)',
  );
});

// ", and it cuts through tanks." adds 28 characters.
it('accepts a reason line of 110 characters with its fragment', () => {
  expect(() => validateWithFirstRow('ratings', { reason: 'x'.repeat(82) })).not.toThrow();
});

it('rejects a reason line of 111 characters with its fragment', () => {
  expect(() => validateWithFirstRow('ratings', { reason: 'x'.repeat(83) })).toThrow(
    'a reason of augment 1028 has 111 characters',
  );
});
