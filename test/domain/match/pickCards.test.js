import { getPickCards } from '../../../src/domain/match/pickCards.js';
import { createGameData } from '../../factories/bundle.js';
import { createRoster } from '../../factories/roster.js';
import { BASE_SCORES, createRankedOffer, UNMARKED_ROUND } from '../../factories/storedMatch.js';

const gameData = createGameData({ baseScores: BASE_SCORES });

const createRound = ({ offered, ...overrides }) => {
  const rankedOffer = createRankedOffer(offered);
  return { ...rankedOffer.ranking, offered: rankedOffer.offered, chosenId: null, supersededOffers: [], ...overrides };
};

const getCards = (roundOptions, roundIndex = 0) => {
  const rounds = roundOptions.map((options, index) => createRound({ ...options, index }));
  return getPickCards(rounds[roundIndex], { ...createRoster(), rounds }, gameData);
};

it('orders the cards by rank, each with the position, choice and advice of its own slot', () => {
  const round = {
    offered: ['zealot', 'deft', 'erosion'],
    supersededOffers: [['dualwield', 'deft', 'erosion']],
    chosenId: 'erosion',
  };

  expect(getCards([round])).toMatchObject([
    { augmentId: 'deft', rank: 1, position: { index: 1, offerSize: 3 }, isChosen: false, rerollAdvice: 'keep' },
    { augmentId: 'erosion', rank: 2, position: { index: 2 }, isChosen: true, rerollAdvice: 'safeToReroll' },
    { augmentId: 'zealot', rank: 3, position: { index: 0 }, isChosen: false, rerollAdvice: 'rerollUsed' },
  ]);
});

it('gives no reroll advice for an earlier round', () => {
  const cards = getCards([UNMARKED_ROUND, UNMARKED_ROUND], 0);

  expect(cards.map(({ rerollAdvice }) => rerollAdvice)).toEqual([null, null, null]);
});

it.each([
  ['worthRerolling', 'can still be drawn', null],
  ['keep', 'was taken in an earlier round', 'goredrink'],
])('advises %s when the only better augment %s', (expectedAdvice, _, chosenId) => {
  const rounds = [
    { offered: ['goredrink', 'zealot', 'erosion'], chosenId },
    { offered: ['zealot', 'deft', 'erosion'], supersededOffers: [['dualwield', 'deft', 'giantslayer']] },
  ];

  expect(getCards(rounds, 1)[0].rerollAdvice).toBe(expectedAdvice);
});
