import { createSampleOffer, rerollCard } from '../../../dev/samples/offer.mjs';
import { gameData } from './fixtures.js';

const match = { myChampionId: '222', enemyIds: ['54', '14', '89', '99', '16'], rounds: [] };

const createOffer = (overrides) => createSampleOffer({ match, roundIndex: 0, cardCount: 3, ...overrides }, gameData);

const getTiers = (offer) => offer.map((augmentId) => gameData.getAugment(augmentId).tier).join(' ');

it('offers each tier once in the first three rounds', () => {
  const tiers = [0, 1, 2].map((roundIndex) => getTiers(createOffer({ roundIndex })));

  expect(tiers).toEqual(['prismatic prismatic prismatic', 'gold gold gold', 'silver silver silver']);
});

it('returns the same offer for the same roster and round', () => {
  expect(createOffer({ match: { ...match, id: 'other-match' } })).toEqual(createOffer());
});

it('excludes an augment that is already taken', () => {
  const [chosenId] = createOffer();

  expect(createOffer({ match: { ...match, rounds: [{ chosenId }] } })).not.toContain(chosenId);
});

it('replaces only the rerolled card', () => {
  const offer = createOffer();

  const rerolledOffer = rerollCard({ match, roundIndex: 0, offers: [offer], cardIndex: 1 }, gameData);

  expect(rerolledOffer.map((augmentId) => offer.indexOf(augmentId))).toEqual([0, -1, 2]);
});

it('never repeats an augment that an earlier reroll removed', () => {
  const offers = [createOffer()];

  for (const cardIndex of [0, 1, 2]) offers.push(rerollCard({ match, roundIndex: 0, offers, cardIndex }, gameData));

  expect(new Set(offers.flat()).size).toBe(6);
});
