import { CHAMPION_TAGS } from '../../src/domain/bundleFormat';
import { UPDATE_FAILURE } from '../../src/domain/updateStatus';
import {
  formatEnemyTagCount,
  getLineupRowLabel,
  getPositionLabel,
  getRoundLabel,
  UPDATE_FAILURE_MESSAGES,
} from '../../src/utils/labels';

it('has a distinct noun for every champion tag and for an unknown one', () => {
  const labels = [...CHAMPION_TAGS, 'stealth'].map((enemyTag) => formatEnemyTagCount({ enemyTag, enemyCount: 2 }));

  expect(new Set(labels).size).toBe(CHAMPION_TAGS.length + 1);
});

it('counts the carriers of an unknown tag as opponents', () => {
  expect(formatEnemyTagCount({ enemyTag: 'stealth', enemyCount: 2 })).toBe('2 opponents');
});

it('has a message for every update failure', () => {
  expect(Object.keys(UPDATE_FAILURE_MESSAGES).sort()).toEqual(Object.values(UPDATE_FAILURE).sort());
});

it.each([
  [3, 'Right'],
  [4, 'Third'],
])('names the third of %i cards "%s"', (offerSize, expected) => {
  expect(getPositionLabel({ index: 2, offerSize })).toBe(expected);
});

it('numbers rounds from 1', () => {
  expect(getRoundLabel(0)).toBe('Round 1');
});

it.each([
  [null, ['Top row', 'Bottom row']],
  [0, ['Your team', 'Opponents']],
  [5, ['Opponents', 'Your team']],
])('labels the rows for myIndex %s as %j', (myIndex, expectedLabels) => {
  expect([0, 1].map((rowIndex) => getLineupRowLabel({ myIndex }, rowIndex))).toEqual(expectedLabels);
});
