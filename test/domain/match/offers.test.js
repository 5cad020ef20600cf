import {
  clearPreviousReadings,
  createOfferDraft,
  getChosenAugmentIds,
  isRerolledOffer,
  isSameOffer,
} from '../../../src/domain/match/offers.js';

const OFFER = ['zealot', 'deft', 'erosion'];

describe('createOfferDraft', () => {
  it.each([
    ['starts with three empty slots', undefined, [null, null, null]],
    ['pads a partial reading', ['deft'], ['deft', null, null]],
    ['keeps a fourth slot', [...OFFER, null], ['zealot', 'deft', 'erosion', null]],
    ['clears both readings of a repeated augment', ['deft', 'zealot', 'deft'], [null, 'zealot', null]],
  ])('%s', (_, augmentIds, expectedDraft) => {
    expect(createOfferDraft(augmentIds)).toEqual(expectedDraft);
  });

  it('pads to a known offer size', () => {
    expect(createOfferDraft(OFFER, 4)).toEqual(['zealot', 'deft', 'erosion', null]);
  });
});

describe('isSameOffer', () => {
  it.each([
    [true, 'the same cards in the same positions', [...OFFER]],
    [false, 'the same cards in other positions', ['deft', 'zealot', 'erosion']],
    [false, 'an added card', [...OFFER, 'goredrink']],
  ])('is %s for %s', (expected, _, otherOffer) => {
    expect(isSameOffer(OFFER, otherOffer)).toBe(expected);
  });
});

describe('isRerolledOffer', () => {
  it.each([
    [true, 'one new card', ['goredrink', 'deft', 'erosion']],
    [true, 'no previous offer', []],
    [false, 'the same cards in other positions', ['erosion', 'deft', 'zealot']],
    [false, 'a scan that misses a card of the previous offer', ['goredrink', 'deft', 'erosion', 'dualwield']],
  ])('is %s for %s', (expected, _, previousOffer) => {
    expect(isRerolledOffer(OFFER, previousOffer)).toBe(expected);
  });
});

it('clearPreviousReadings clears only the cards of the previous offer', () => {
  const slots = [{ augmentId: 'goredrink' }, { augmentId: 'deft' }];

  expect(clearPreviousReadings(slots, OFFER)).toEqual([{ augmentId: 'goredrink' }, { augmentId: null }]);
});

it('getChosenAugmentIds skips a round with no choice', () => {
  expect(getChosenAugmentIds([{ chosenId: null }, { chosenId: 'deft' }])).toEqual(['deft']);
});
