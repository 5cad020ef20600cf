import { MIN_OFFER_SIZE } from '../gameRules.js';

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

/** Clears the readings of cards from `previousOffer`: any of them may have been rerolled since it was read. */
export const clearPreviousReadings = (slots, previousOffer) =>
  slots.map((slot) => (previousOffer.includes(slot.augmentId) ? { ...slot, augmentId: null } : slot));

export const getChosenAugmentIds = (rounds) => rounds.map((round) => round.chosenId).filter(Boolean);
