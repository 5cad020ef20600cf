import { rankOffer } from '../../../src/domain/advice/ranking.js';
import { getRerollAdvice } from '../../../src/domain/advice/rerollAdvice.js';
import { createAugment, createGameData } from '../../factories/bundle.js';
import { createRoster } from '../../factories/roster.js';
import { createModifier, ENEMY_TAGS } from './fixtures.js';

const OFFERED_SCORES = { top: 50, second: 44, third: 30 };
const OFFERED = ['second', 'top', 'third'];
const BOTH_OTHERS_REROLLED = [['superseded1', 'top', 'superseded2']];

/** `baseScores` adds augments to the bundle; `tiers` maps augment ids to a tier other than silver. */
const getAdvice = ({ baseScores, tiers = {}, matchupModifiers = [], roster = createRoster(), ...roundOverrides }) => {
  const allScores = { ...OFFERED_SCORES, ...baseScores };
  const augments = Object.keys(allScores).map((id) => createAugment(id, { tier: tiers[id] ?? 'silver' }));
  const gameData = createGameData({ augments, baseScores: allScores, tags: ENEMY_TAGS, matchupModifiers });
  const round = { offered: OFFERED, supersededOffers: BOTH_OTHERS_REROLLED, ...roundOverrides };
  const { rankedAugments } = rankOffer(round.offered, roster, gameData);
  return getRerollAdvice({ ...round, rankedAugments }, roster, gameData);
};

const getTopAdvice = (options) => getAdvice(options)[OFFERED.indexOf('top')];

describe('advice per position', () => {
  it('marks every card but the top one as safe to reroll in a first offer', () => {
    expect(getAdvice({ supersededOffers: [] })).toEqual(['safeToReroll', 'keep', 'safeToReroll']);
  });

  it('marks the reroll of a changed position as used', () => {
    const supersededOffers = [['superseded1', 'top', 'third']];

    expect(getAdvice({ supersededOffers })).toEqual(['rerollUsed', 'keep', 'safeToReroll']);
  });

  it('accumulates the changes of successive rerolls', () => {
    const supersededOffers = [...BOTH_OTHERS_REROLLED, ['second', 'top', 'superseded2']];

    expect(getAdvice({ supersededOffers })).toEqual(['rerollUsed', 'keep', 'rerollUsed']);
  });

  it('does not count a reordered card as rerolled', () => {
    const supersededOffers = [['top', 'second', 'superseded1']];

    expect(getAdvice({ supersededOffers })).toEqual(['safeToReroll', 'keep', 'rerollUsed']);
  });

  it('does not count a fourth card that the earlier offer lacks as rerolled', () => {
    const advice = getAdvice({ offered: [...OFFERED, 'fourth'], baseScores: { fourth: 20 } });

    expect(advice).toEqual(['rerollUsed', 'keep', 'rerollUsed', 'safeToReroll']);
  });

  it('keeps a top card that the bundle lacks', () => {
    const advice = getAdvice({
      offered: ['second', 'retired', 'third'],
      supersededOffers: [['superseded1', 'retired', 'superseded2']],
      baseScores: { unseen: 90 },
    });

    expect(advice).toEqual(['rerollUsed', 'keep', 'rerollUsed']);
  });
});

describe('advice for the top card', () => {
  it('is worthRerolling when the expected best score exceeds its score', () => {
    expect(getTopAdvice({ baseScores: { unseen: 51 } })).toBe('worthRerolling');
  });

  it('is keep when the expected best score equals its score', () => {
    expect(getTopAdvice({ baseScores: { unseen1: 55, unseen2: 45 } })).toBe('keep');
  });

  it('values a draw below the second card at the score of the second card', () => {
    expect(getTopAdvice({ baseScores: { unseen1: 57, unseen2: 0 } })).toBe('worthRerolling');
  });

  it('scores the unseen augments against the opponents', () => {
    const matchupModifiers = [createModifier('unseen', 'tank', 2)];

    expect(getTopAdvice({ baseScores: { unseen: 46 }, matchupModifiers })).toBe('worthRerolling');
  });

  it.each([
    ['another card still has its reroll', { supersededOffers: [['superseded1', 'top', 'third']] }],
    ['its own reroll is used', { supersededOffers: [['superseded1', 'superseded2', 'superseded3']] }],
    ['the better augment is of another tier', { tiers: { better: 'gold' } }],
    ['the better augment was offered earlier in the round', { supersededOffers: [['better', 'top', 'superseded2']] }],
    ['the better augment is already owned', { ownedAugmentIds: ['better'] }],
    [
      'the champion has no rated augment',
      { roster: createRoster({ myChampionId: 'retired' }), tiers: { top: 'gold' } },
    ],
  ])('is keep when %s', (_title, options) => {
    expect(getTopAdvice({ baseScores: { better: 100 }, ...options })).toBe('keep');
  });
});
