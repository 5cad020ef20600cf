import { countFilledSlots, fillSlot, findEmptySlotIndex, isOnlySlotLeft } from '../../../src/domain/match/slots.js';

it('fillSlot returns a copy with one slot replaced', () => {
  expect(fillSlot(Object.freeze(['ahri', null, null]), 1, 'zed')).toEqual(['ahri', 'zed', null]);
});

it.each([
  ['returns an empty slot at startIndex', [null, 'ahri', null], 2, 2],
  ['searches forward first', [null, 'ahri', null], 1, 2],
  ['wraps around', [null, 'ahri', 'zed'], 1, 0],
  ['returns null when every slot is filled', ['lux', 'ahri', 'zed'], 0, null],
])('findEmptySlotIndex %s', (_, slots, startIndex, expectedIndex) => {
  expect(findEmptySlotIndex(slots, startIndex)).toBe(expectedIndex);
});

it('countFilledSlots skips empty slots', () => {
  expect(countFilledSlots(['ahri', null, 'zed'])).toBe(2);
});

it.each([
  [['ahri', null, 'zed'], true],
  [['ahri', 'lux', 'zed'], true],
  [['ahri', 'lux', null], false],
])('isOnlySlotLeft(%j, 1) is %s', (slots, expected) => {
  expect(isOnlySlotLeft(slots, 1)).toBe(expected);
});
