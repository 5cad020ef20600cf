import { MIN_OFFER_SIZE } from '../gameRules.js';

const REROLL_MIN_KEPT_CARD_COUNT = 2;

/** Pads `augmentIds` with `null` to `minSize`. An augment cannot be offered twice, so a repeated id is unread. */
export const createOfferDraft = (augmentIds = [], minSize = MIN_OFFER_SIZE) =>
  Array.from({ length: Math.max(augmentIds.length, minSize) }, (_, index) => {
    const augmentId = augmentIds[index] ?? null;
    return augmentIds.indexOf(augmentId) === augmentIds.lastIndexOf(augmentId) ? augmentId : null;
  });

export const isSameOffer = (firstOffer, secondOffer) =>
  firstOffer.length === secondOffer.length && firstOffer.every((augmentId, index) => augmentId === secondOffer[index]);

/** A scan shows a reroll when it covers every card of `previousOffer` and at least one card is new. */
export const isRerolledOffer = (offer, previousOffer) =>
  offer.length >= previousOffer.length && offer.some((augmentId) => !previousOffer.includes(augmentId));

/**
 * Recognizes a reroll that the player scanned as a new round: most cards are where they were. A round whose chosen card
 * is gone is over, because a taken augment is not offered again.
 */
export const isRerollOfRound = (offer, { offered, chosenId }) => {
  const keptCardCount = offer.filter((augmentId, index) => augmentId === offered[index]).length;
  return keptCardCount >= REROLL_MIN_KEPT_CARD_COUNT && (chosenId === null || offer.includes(chosenId));
};

/** Clears the readings of cards from `previousOffer`: any of them may have been rerolled since it was read. */
export const clearPreviousReadings = (slots, previousOffer) =>
  slots.map((slot) => (previousOffer.includes(slot.augmentId) ? { ...slot, augmentId: null } : slot));

export const getChosenAugmentIds = (rounds) => rounds.map((round) => round.chosenId).filter(Boolean);
