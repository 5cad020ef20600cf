import { createSearchIndex, searchByName } from '../../../src/domain/names/search.js';
import { createAugment, createChampion } from '../../factories/bundle.js';
import { readPublishedBundle } from '../../support/publishedBundle.js';

const { champions, augments } = readPublishedBundle();

const searchNames = (entities, query) => searchByName(createSearchIndex(entities), query).map((entity) => entity.name);

const createChampions = (names) => names.map((name) => createChampion(name));

describe('searchByName', () => {
  it.each([
    ['kaisa', "Kai'Sa"],
    [' KAI SA ', "Kai'Sa"],
    ['Káï’sa', "Kai'Sa"],
    ['mundo', 'Dr. Mundo'],
    ['nunu', 'Nunu & Willump'],
    ['nunu and willump', 'Nunu & Willump'],
    ['mf', 'Miss Fortune'],
    ['tf', 'Twisted Fate'],
    ['j4', 'Jarvan IV'],
    ['asol', 'Aurelion Sol'],
    ['gp', 'Gangplank'],
    ['morgona', 'Morgana'],
    ['jnix', 'Jinx'],
    ['fidle', 'Fiddlesticks'],
    ['nutcracko', 'Shaco'],
  ])('ranks first for "%s" the champion %s', (query, expectedName) => {
    expect(searchNames(champions, query)[0]).toBe(expectedName);
  });

  it.each([
    ['its crit', "It's Critical"],
    ['slayer giant', 'Giant Slayer'],
    ['bread & jam', 'Bread And Jam'],
  ])('ranks first for "%s" the augment %s', (query, expectedName) => {
    expect(searchNames(augments, query)[0]).toBe(expectedName);
  });

  it('returns every entity in case-insensitive alphabetical order for a blank query', () => {
    const entities = ['Zealot', 'escAPADe', 'Deft'].map((name) => createAugment(name));

    expect(searchNames(entities, '  ')).toEqual(['Deft', 'escAPADe', 'Zealot']);
  });

  it('orders an exact name before a prefix before a substring', () => {
    expect(searchNames(createChampions(['Anivia', 'Viego', 'Vi', 'Zed']), 'vi')).toEqual(['Vi', 'Viego', 'Anivia']);
  });

  it('omits skin names when a champion name matches', () => {
    const entities = [createChampion('Brand'), createChampion('Zed', { aliases: ['Brand New Zed'] })];

    expect(searchNames(entities, 'brand')).toEqual(['Brand']);
  });

  it('limits the results for a skin theme to 8', () => {
    expect(searchNames(champions, 'star guardian')).toHaveLength(8);
  });

  it.each([
    ['an unrelated word', 'qqqq'],
    ['punctuation only', '.*('],
    ['100,000 characters', 'x'.repeat(100_000)],
  ])('returns nothing for %s', (_, query) => {
    expect(searchNames(champions, query)).toEqual([]);
  });
});
