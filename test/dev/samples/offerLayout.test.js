import { layOutOffer } from '../../../dev/samples/offerLayout.mjs';
import { toRecognizedLines } from '../../../dev/samples/sceneLayout.mjs';
import { parseAugmentOffer } from '../../../src/domain/scan/augmentOffer.js';
import { gameData, measureText } from './fixtures.js';

const scanTitles = (titles, focusedCardCount = titles.length) => {
  const lines = layOutOffer(titles, measureText).flatMap(({ titleLines }, cardIndex) =>
    titleLines.map((line) => ({ ...line, isBlurred: cardIndex >= focusedCardCount })),
  );
  const slots = parseAugmentOffer(toRecognizedLines(lines), gameData);
  return slots.map(({ augmentId }) => gameData.getAugment(augmentId)?.name ?? null);
};

it.each([3, 4])('lays out every title so that the parser reads it in an offer of %i', (cardCount) => {
  const titles = gameData.augments.map((augment) => augment.name);
  const offers = titles.slice(cardCount - 1).map((_, index) => titles.slice(index, index + cardCount));

  expect(offers.map((offer) => scanTitles(offer))).toEqual(offers);
});

it('resolves the first title while the others are blurred', () => {
  expect(scanTitles(['Dual Wield', 'Giant Slayer', 'Goliath'], 1).filter(Boolean)).toEqual(['Dual Wield']);
});

it('keeps a blurred fourth title as an unresolved slot', () => {
  const titles = scanTitles(['Dual Wield', 'Giant Slayer', 'Goliath', 'Eureka'], 3);

  expect(titles).toEqual(['Dual Wield', 'Giant Slayer', 'Goliath', null]);
});

it('wraps a long title at the space nearest to its middle', () => {
  const [card] = layOutOffer(['Courage of the Colossus', 'Goliath', 'Eureka'], measureText);

  expect(card.titleLines.map((line) => line.text)).toEqual(['Courage of', 'the Colossus']);
});
