import fc from 'fast-check';
import { distance } from 'fastest-levenshtein';
import { createNameIndex, matchNameKey } from '../../../src/domain/names/nameIndex.js';
import { toNameKey } from '../../../src/domain/names/normalization.js';
import { createAugment } from '../../factories/bundle.js';

const nameIndex = createNameIndex([
  ...['BONK!', 'Deft', 'Eureka', 'Juiced', 'Kayle', 'Kayn', 'Scopier Weapons', 'Scopiest Weapons'].map((name) =>
    createAugment(name),
  ),
  createAugment('Rejuvenation', { aliases: ['Rabble Rousing'] }),
]);

const matchId = (text) => matchNameKey(toNameKey(text), nameIndex)?.id ?? null;

describe('matchNameKey', () => {
  it.each([
    ['case', 'DEFT', 'deft'],
    ['accents', 'Déft', 'deft'],
    ['punctuation', 'Bonk', 'bonk'],
    ['spaces', ' De ft ', 'deft'],
    ['a zero for the letter o', 'B0NK!', 'bonk'],
    ['a one for the letter i, plus one edit', 'Ju1cad', 'juiced'],
  ])('ignores %s', (_, text, expectedId) => {
    expect(matchId(text)).toBe(expectedId);
  });

  it('matches an alias', () => {
    expect(matchId('Rabble Rousing')).toBe('rejuvenation');
  });

  it('accepts a similarity of exactly 0.8', () => {
    expect(matchId('Defts')).toBe('deft');
  });

  it('rejects a similarity of 0.75', () => {
    expect(matchId('Daft')).toBeNull();
  });

  it('prefers the nearer of two similar names', () => {
    expect(matchId('Scopiest Weapon')).toBe('scopiestweapons');
  });

  it('rejects text at the same edit distance from two entities', () => {
    expect(matchId('Scopies Weapons')).toBeNull();
  });

  it('rejects a tie with a name that is itself below the similarity threshold', () => {
    expect(matchId('Kaye')).toBeNull();
  });

  it('agrees with a direct similarity calculation for any name and key', () => {
    const keys = fc.string({ unit: fc.constantFrom('a', 'a', 'a', 'b'), minLength: 1, maxLength: 16, size: 'max' });
    const agrees = (name, key) => {
      const isSimilar = 5 * distance(name, key) <= Math.max(name.length, key.length);
      expect(matchNameKey(key, createNameIndex([createAugment(name)])) !== null).toBe(isSimilar);
    };

    fc.assert(fc.property(keys, keys, agrees), { seed: 1, numRuns: 2000 });
  });
});
