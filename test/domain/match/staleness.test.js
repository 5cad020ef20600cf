import { isMatchStale } from '../../../src/domain/match/staleness.js';

it.each([
  [false, 'at exactly 2 hours', 7_200_000],
  [true, 'just after 2 hours', 7_200_001],
  [false, 'after the clock was set back', -7_200_001],
])('isMatchStale is %s %s', (expected, _, nowMs) => {
  expect(isMatchStale({ createdAt: 0 }, nowMs)).toBe(expected);
});
