import { matchChampionLabel } from '../../../src/domain/names/championLabel.js';
import { createNameIndex } from '../../../src/domain/names/nameIndex.js';
import { createChampion } from '../../factories/bundle.js';
import { readPublishedBundle } from '../../support/publishedBundle.js';

const nameIndex = createNameIndex([
  createChampion('Lux', { aliases: ['Star Guardian Lux'] }),
  createChampion('Riven', { aliases: ['Spirit Blossom Riven'] }),
  createChampion('Shaco', { aliases: ['Nutcracko'] }),
  ...['Ivern', 'Mel', 'Nunu & Willump', 'Vex'].map((name) => createChampion(name)),
]);

describe('matchChampionLabel', () => {
  it.each([
    ['a skin name that lacks the champion name', 'Nutcracko', 'shaco'],
    ['a skin name with two OCR errors', 'Spirt Blossom Rivem', 'riven'],
    ['an unknown skin by its last word', 'Harvest Moon Lux', 'lux'],
    ['an unknown skin by its last two words', 'Harvest Moon Nunu & Willump', 'nunuwillump'],
    ['an unknown skin with an edition year', 'Prestige Harvest Vex (2027)', 'vex'],
    ["an unknown skin that resembles another champion's", 'Star Guardian Vex', 'vex'],
    ['an unknown skin recognized without spaces', 'StarGuardianVex', 'vex'],
  ])('resolves %s', (_, text, expectedId) => {
    expect(matchChampionLabel(text, nameIndex)).toBe(expectedId);
  });

  it.each([
    ['a theme with no champion name', 'Star Guardian'],
    ['a theme with an illegible champion name', 'Star Guardian Vcx'],
    ["a skin name whose ending is nearer to another champion's name", 'Spirit Blossom Iven'],
    ['a word that only ends in a champion name', 'Caramel'],
    ['an empty text', ''],
  ])('returns null for %s', (_, text) => {
    expect(matchChampionLabel(text, nameIndex)).toBeNull();
  });

  it('resolves every name and alias of the published bundle to its own champion', () => {
    const { champions } = readPublishedBundle();
    const publishedIndex = createNameIndex(champions);

    const mismatchedLabels = champions.flatMap(({ id, name, aliases }) =>
      [name, ...aliases].filter((label) => matchChampionLabel(label, publishedIndex) !== id),
    );

    expect(mismatchedLabels).toEqual([]);
  });
});
