import { rankOffer } from '../../../src/domain/advice/ranking.js';
import { formatReason } from '../../../src/domain/advice/reason.js';
import { createGameData } from '../../factories/bundle.js';
import { createRoster } from '../../factories/roster.js';
import { createModifier, ENEMY_TAGS, OFFER } from './fixtures.js';

const getTopReason = (bundleOptions, roster = createRoster()) =>
  rankOffer(OFFER, roster, createGameData({ baseScores: { deft: 80 }, tags: ENEMY_TAGS, ...bundleOptions })).reason;

describe('formatReason', () => {
  it('ends a reason without a fragment with a full stop', () => {
    expect(formatReason('Faster attacks')).toBe('Faster attacks.');
  });

  it('joins a reason and its fragment into one sentence', () => {
    expect(formatReason('Faster attacks', 'it melts their tanks')).toBe('Faster attacks, and it melts their tanks.');
  });
});

describe('reason line of an offer', () => {
  it('is the reason of the top augment', () => {
    expect(getTopReason({ baseScores: { deft: 60, zealot: 70 } })).toBe('Reason for zealot.');
  });

  it('takes the fragment with the largest total, not the largest delta per opponent', () => {
    const matchupModifiers = [createModifier('deft', 'healer', 3), createModifier('deft', 'tank', 2)];

    expect(getTopReason({ matchupModifiers })).toBe('Reason for deft, and fragment for tank.');
  });

  it('omits the fragment of a negative modifier', () => {
    expect(getTopReason({ matchupModifiers: [createModifier('deft', 'tank', -2)] })).toBe('Reason for deft.');
  });

  it('omits the fragment of a modifier that matches no opponent', () => {
    expect(getTopReason({ matchupModifiers: [createModifier('deft', 'dive', 3)] })).toBe('Reason for deft.');
  });

  it('says that an unrated top augment has no data for the champion', () => {
    expect(getTopReason({ baseScores: {} })).toBe('No data for Jinx yet.');
  });

  it('contrasts the fragment of an unrated top augment with the missing data', () => {
    const matchupModifiers = [createModifier('deft', 'tank', 2)];

    expect(getTopReason({ baseScores: {}, matchupModifiers })).toBe('No data for Jinx yet, but fragment for tank.');
  });

  it('omits the name of a champion that the bundle lacks', () => {
    expect(getTopReason({}, createRoster({ myChampionId: 'retired' }))).toBe('No data for this champion yet.');
  });
});
