import { getTargetRound } from '../../../src/domain/match/targetRound.js';

const getTargetAfterFirstRound = (offer, chosenId = null) =>
  getTargetRound(offer, 1, [{ index: 0, offered: ['deft', 'erosion', 'zealot'], chosenId }]);

describe('getTargetRound', () => {
  it('stores the first offer as a new round', () => {
    expect(getTargetRound(['deft', 'erosion', 'zealot'], 0, [])).toEqual({ index: 0, isRewrite: false });
  });

  it('rewrites the round that has an identical offer', () => {
    expect(getTargetAfterFirstRound(['deft', 'erosion', 'zealot'])).toEqual({ index: 0, isRewrite: true });
  });

  it('supersedes the latest round when two of its cards keep their positions', () => {
    expect(getTargetAfterFirstRound(['deft', 'erosion', 'goredrink'])).toEqual({ index: 0, isRewrite: false });
  });

  it('supersedes the latest round when its chosen card is still offered', () => {
    expect(getTargetAfterFirstRound(['deft', 'erosion', 'goredrink'], 'deft').index).toBe(0);
  });

  it('starts a new round when the chosen card is gone', () => {
    expect(getTargetAfterFirstRound(['deft', 'erosion', 'goredrink'], 'zealot').index).toBe(1);
  });

  it('starts a new round when only one card keeps its position', () => {
    expect(getTargetAfterFirstRound(['deft', 'goredrink', 'erosion']).index).toBe(1);
  });
});
