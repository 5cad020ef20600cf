import {
  capitalizeWord,
  formatCount,
  formatSignedNumber,
  getLongestWordLength,
  getMonogram,
  wrapWords,
} from '../../src/utils/text.js';

it.each([
  [0, '0 games'],
  [1, '1 game'],
  [2, '2 games'],
])('formatCount(%i) is "%s"', (count, expected) => {
  expect(formatCount(count, 'game')).toBe(expected);
});

it.each([
  [6, '+6'],
  [0, '+0'],
  [-3, '−3'],
])('formatSignedNumber(%i) is "%s"', (value, expected) => {
  expect(formatSignedNumber(value)).toBe(expected);
});

it('capitalizeWord changes only the first letter', () => {
  expect(capitalizeWord('prismatic')).toBe('Prismatic');
});

it.each([
  ['Jinx', 'Ji'],
  ['Miss Fortune', 'MF'],
  ["K'Sante", 'KS'],
  ['Nunu & Willump', 'NW'],
  ['Blade of the Ruined King', 'BR'],
])('the monogram of %s is %s', (name, expected) => {
  expect(getMonogram(name)).toBe(expected);
});

it.each([
  ['keeps a line of exactly maxLineLength', 'Xin Zhao', 'Xin Zhao'],
  ['breaks between words', 'Nunu & Willump', 'Nunu &\nWillump'],
  ['keeps a longer word whole', 'Heimerdinger', 'Heimerdinger'],
])('wrapWords %s', (_, text, expected) => {
  expect(wrapWords(text, 8)).toBe(expected);
});

it('getLongestWordLength measures one word, not the whole name', () => {
  expect(getLongestWordLength('Miss Fortune')).toBe(7);
});
