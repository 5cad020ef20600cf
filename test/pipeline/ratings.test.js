import { AUGMENT_STATISTICS_PATH, createTableFiles } from '../factories/gameSources.js';
import { buildSampleBundle } from './fixtures.js';

const [DEFT_ROW, DRINK_UP_ROW, EROSION_ROW] = createTableFiles()['augmentEffects.json'];
const SAMPLE = { games: 1000, wins: 500 };

const buildWithEffects = (...rows) => buildSampleBundle({ tables: { 'augmentEffects.json': rows } });

const buildWithStatistics = (statistics) => buildSampleBundle({ sources: { [AUGMENT_STATISTICS_PATH]: statistics } });

it('rates each pair against the median of its own champion', () => {
  expect(buildSampleBundle().bundle.ratings).toEqual([
    { championId: '54', augmentId: '1028', baseScore: 50, reason: 'Average on Malphite: every hit shreds armor' },
    { championId: '222', augmentId: '1022', baseScore: 68, reason: "One of Jinx's best: it adds attack speed" },
    { championId: '222', augmentId: '1028', baseScore: 32, reason: 'Weak on Jinx, but every hit shreds armor' },
  ]);
});

it('does not warn about the null effect of an unrated augment', () => {
  expect(buildSampleBundle().warnings).toEqual([]);
});

it('publishes a plain reason for an augment without an entry', () => {
  expect(buildWithEffects(DEFT_ROW, DRINK_UP_ROW).bundle.ratings[0].reason).toBe('Average on Malphite');
});

it('warns about an unrated augment without an entry', () => {
  expect(buildWithEffects(DEFT_ROW, EROSION_ROW).warnings).toEqual([
    'augmentEffects.json: no effect for Drink Up (7004)',
  ]);
});

it('warns about the null effect of a rated augment', () => {
  expect(buildWithEffects({ ...DEFT_ROW, effect: null }, DRINK_UP_ROW, EROSION_ROW).warnings).toEqual([
    'augmentEffects.json: no effect for Deft (1022)',
  ]);
});

it('rejects an effect that ends in punctuation', () => {
  expect(() => buildWithEffects({ ...DEFT_ROW, effect: 'it adds attack speed.' })).toThrow(
    'augmentEffects.json: [0].effect must be one trimmed line with no final punctuation',
  );
});

it('warns about a champion without statistics', () => {
  expect(buildWithStatistics({ 222: { 1022: SAMPLE } }).warnings).toEqual([
    'aramhex/patches/16.24/normal/hero_augments.json: no ratings for Malphite (54)',
  ]);
});

it("ignores statistics of ids that Riot's files lack", () => {
  const { bundle } = buildWithStatistics({ 222: { 1022: SAMPLE, 4040: SAMPLE }, 404: { 1022: SAMPLE } });

  expect(bundle.ratings).toMatchObject([{ championId: '222', augmentId: '1022' }]);
});

it.each([
  ['222.1022.wins must be less than or equal to 100', { 222: { 1022: { games: 100, wins: 101 } } }],
  ['222.1022.games is a required field', { 222: { 1022: { wins: 50 } } }],
  ['this must not be empty', {}],
])('reports "%s" for the statistics', (expectedMessage, statistics) => {
  expect(() => buildWithStatistics(statistics)).toThrow(`hero_augments.json: ${expectedMessage}`);
});
