import { calculateBaseScores } from '../../pipeline/baseScores.js';

const getScores = (...samples) =>
  calculateBaseScores(samples.map(([wins, games]) => ({ wins, games }))).map(({ baseScore }) => baseScore);

it('scores 50 at the median and 5 more for each percentage point above it', () => {
  expect(getScores([54_000, 100_000], [55_000, 100_000], [59_000, 100_000])).toEqual([45, 50, 70]);
});

it('takes the mean of the two middle pairs as the median of an even count', () => {
  expect(getScores([48_000, 100_000], [52_000, 100_000])).toEqual([40, 60]);
});

it('halves the distance from 50 at 300 games', () => {
  expect(getScores([500, 1000], [500, 1000], [162, 300])).toEqual([50, 50, 60]);
});

it('clamps to 0 and 100', () => {
  expect(getScores([1000, 10_000], [5000, 10_000], [9000, 10_000])).toEqual([0, 50, 100]);
});

it('excludes a pair with 99 games from the scores and the median', () => {
  expect(getScores([99, 99], [40, 100])).toEqual([50]);
});
