import { buildSampleBundle } from './fixtures.js';

const JINX_ROW = { id: '222', name: 'Jinx', tags: ['physical'] };

const buildWithRows = (...rows) => buildSampleBundle({ tables: { 'championTags.json': rows } });

it('publishes the tags of the table in a fixed order', () => {
  expect(buildSampleBundle().bundle.championTags).toEqual([
    { championId: '54', tags: ['tank', 'dive', 'magic'] },
    { championId: '222', tags: ['auto-attacker', 'physical'] },
  ]);
});

it("derives the tags of a champion without an entry from Riot's profile", () => {
  expect(buildWithRows(JINX_ROW).bundle.championTags[0].tags).toEqual(['tank', 'crowd-control', 'magic']);
});

it('warns about a champion without an entry', () => {
  expect(buildWithRows(JINX_ROW).warnings).toEqual([
    'championTags.json: no entry for Malphite (54); using tank, crowd-control, magic',
  ]);
});

it('accepts a name that differs in case and spacing', () => {
  expect(buildWithRows({ ...JINX_ROW, name: ' JINX ' }).bundle.championTags[1].tags).toEqual(['physical']);
});

it.each([
  ['[0].id is the unknown id 404', [{ ...JINX_ROW, id: '404' }]],
  ['[0].name is "Jinx", but id 54 is "Malphite"', [{ ...JINX_ROW, id: '54' }]],
  ['this lists id 222 twice', [JINX_ROW, JINX_ROW]],
  ['[0].tags[0] must be one of', [{ ...JINX_ROW, tags: ['sniper'] }]],
  ['[0] is a required field', [null]],
])('reports "%s" for the table', (expectedMessage, rows) => {
  expect(() => buildWithRows(...rows)).toThrow(`championTags.json: ${expectedMessage}`);
});
