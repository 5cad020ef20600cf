import { selectDdragonVersion } from '../../pipeline/release.js';
import { buildSampleBundle } from './fixtures.js';

it('labels upstream patch 16.24 as 26.24', () => {
  expect(buildSampleBundle().bundle.version).toBe('26.24');
});

it('selects the numerically newest revision of the patch', () => {
  expect(selectDdragonVersion(['16.2.9', '16.24.1', '16.2.10'], '16.2', 'versions.json')).toBe('16.2.10');
});

it('rejects statistics of a patch that Data Dragon lacks', () => {
  expect(() => selectDdragonVersion(['16.24.1'], '17.1', 'versions.json')).toThrow(
    'versions.json: no Data Dragon version for patch 17.1',
  );
});
