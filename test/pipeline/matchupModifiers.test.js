import { createModifierGroup } from '../factories/gameSources.js';
import { buildSampleBundle } from './fixtures.js';

const buildModifiers = (...groups) =>
  buildSampleBundle({ tables: { 'matchupModifiers.json': groups } }).bundle.matchupModifiers;

it("gives each augment of a group the group's modifiers", () => {
  const group = createModifierGroup({ delta: -3, reasonFragment: 'tanks ignore it' }, [
    { id: '1028', name: 'Erosion' },
    { id: '1022', name: 'Deft' },
  ]);

  expect(buildModifiers(group)).toEqual([
    { augmentId: '1022', enemyTag: 'tank', delta: -3, reasonFragment: 'tanks ignore it' },
    { augmentId: '1028', enemyTag: 'tank', delta: -3, reasonFragment: 'tanks ignore it' },
  ]);
});

it('rejects an unknown augment id', () => {
  expect(() => buildModifiers(createModifierGroup({}, [{ id: '4040', name: 'Erosion' }]))).toThrow(
    'matchupModifiers.json: [0].augments[0].id is the unknown id 4040',
  );
});

it.each([0, 4, -4, 1.5])('rejects a delta of %d', (delta) => {
  expect(() => buildModifiers(createModifierGroup({ delta }))).toThrow('[0].modifiers[0].delta must be');
});

it('rejects two groups that give an augment the same tag', () => {
  expect(() => buildModifiers(createModifierGroup(), createModifierGroup())).toThrow(
    'matchupModifiers has two rows with augmentId 1028 and enemyTag tank',
  );
});
