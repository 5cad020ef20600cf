import { buildReason } from '../../pipeline/reasons.js';

const buildLuxReason = (options) => buildReason({ championName: 'Lux', rank: 4, effect: 'it adds AP', ...options });

it.each([
  [72, 'Excellent on Lux: it adds AP'],
  [71, 'Strong on Lux: it adds AP'],
  [62, 'Strong on Lux: it adds AP'],
  [61, 'Good on Lux: it adds AP'],
  [55, 'Good on Lux: it adds AP'],
  [54, 'Average on Lux: it adds AP'],
  [45, 'Average on Lux: it adds AP'],
  [44, 'A bit weak on Lux, but it adds AP'],
  [38, 'A bit weak on Lux, but it adds AP'],
  [37, 'Weak on Lux, but it adds AP'],
])('describes a base score of %i as "%s"', (baseScore, expectedReason) => {
  expect(buildLuxReason({ baseScore })).toBe(expectedReason);
});

it('calls a strong augment of rank 3 one of the best', () => {
  expect(buildLuxReason({ baseScore: 62, rank: 3 })).toBe("One of Lux's best: it adds AP");
});

it('does not call an average augment of rank 1 one of the best', () => {
  expect(buildLuxReason({ baseScore: 50, rank: 1 })).toBe('Average on Lux: it adds AP');
});

it('gives the verdict alone without an effect', () => {
  expect(buildLuxReason({ baseScore: 20, effect: undefined })).toBe('Weak on Lux');
});
