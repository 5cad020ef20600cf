import { isOfferComplete, mergeOfferSlots } from '../../../src/domain/scan/offerReading.js';

const BLANK_CARD = Symbol('card with no text');

const createSlots = (readings, y = 0) =>
  readings.map((reading, index) => {
    const box = { x: 300 * index, y, width: 100, height: 30 };
    return reading === BLANK_CARD ? { augmentId: null, box, isBlank: true } : { augmentId: reading, box };
  });

/** Merges consecutive frames and returns the resulting ids. */
const mergeFrames = (...frames) =>
  frames.reduce((slots, readings) => mergeOfferSlots(slots, createSlots(readings)), []).map((slot) => slot.augmentId);

const repeatFrame = (readings, frameCount) => Array(frameCount).fill(readings);

describe('mergeOfferSlots', () => {
  it('keeps a reading while another slot agrees', () => {
    expect(mergeFrames(['a', 'b', null], [null, 'b', 'c'])).toEqual(['a', 'b', 'c']);
  });

  it('moves a kept reading to its box in the latest frame', () => {
    const [keptSlot] = mergeOfferSlots(createSlots(['a', 'b', null]), createSlots([null, 'b', null], 50));

    expect(keptSlot.box).toEqual({ x: 0, y: 50, width: 100, height: 30 });
  });

  it('aligns a frame of two cards by the shared reading', () => {
    expect(mergeFrames(['b', 'c'], ['a', 'b', null])).toEqual(['a', 'b', 'c']);
  });

  it('keeps readings across an empty frame', () => {
    expect(mergeFrames(['a', 'b', null], [], [null, 'b', 'c'])).toEqual(['a', 'b', 'c']);
  });

  it('drops all slots after 4 empty frames', () => {
    expect(mergeFrames(['a', 'b', null], ...repeatFrame([], 4))).toEqual([]);
  });

  it('keeps a reading that is unread for 3 frames', () => {
    expect(mergeFrames(['a', 'b', null], ...repeatFrame([null, 'b', null], 3))).toEqual(['a', 'b', null]);
  });

  it('drops a reading that is unread for 4 frames', () => {
    expect(mergeFrames(['a', 'b', null], ...repeatFrame([null, 'b', null], 4))).toEqual([null, 'b', null]);
  });

  it('drops the kept readings when one card changes', () => {
    expect(mergeFrames(['a', 'b', 'c', null], [null, 'b', 'e', 'd'])).toEqual([null, 'b', 'e', 'd']);
  });

  it('drops the kept readings when the frame shares none', () => {
    expect(mergeFrames(['a', null, null], [null, 'b', 'c'])).toEqual([null, 'b', 'c']);
  });

  it('drops the kept readings when the shared ones change their spacing', () => {
    expect(mergeFrames(['a', 'b', 'c', null], ['a', null, null, 'c'])).toEqual(['a', null, null, 'c']);
  });

  it('drops the kept readings when the alignment needs more than four slots', () => {
    expect(mergeFrames(['a', null, 'c'], ['c', null, 'e'])).toEqual(['c', null, 'e']);
  });

  it('drops the reading of a middle card that is being rerolled', () => {
    expect(mergeFrames(['a', 'b', null], ['a', BLANK_CARD, 'c'])).toEqual(['a', null, 'c']);
  });

  it('drops the reading of an outer card that is being rerolled', () => {
    expect(mergeFrames(['a', 'b', null], ['b', 'c'])).toEqual([null, 'b', 'c']);
  });

  it('keeps the slot of a fourth card that is absent from one frame', () => {
    expect(mergeFrames(['a', 'b', 'c', null], ['a', 'b', 'c'])).toEqual(['a', 'b', 'c', null]);
  });

  it('drops a fourth slot that is absent from 4 frames', () => {
    expect(mergeFrames(['a', 'b', 'c', null], ...repeatFrame(['a', 'b', 'c'], 4))).toEqual(['a', 'b', 'c']);
  });
});

describe('isOfferComplete', () => {
  it.each([
    [true, 'three resolved slots', ['a', 'b', 'c']],
    [true, 'four resolved slots', ['a', 'b', 'c', 'd']],
    [false, 'two slots', ['a', 'b']],
    [false, 'an unresolved fourth slot', ['a', 'b', 'c', null]],
    [false, 'a duplicate', ['a', 'b', 'a']],
  ])('returns %s for %s', (expected, _, readings) => {
    expect(isOfferComplete(createSlots(readings))).toBe(expected);
  });
});
