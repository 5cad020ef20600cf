import { createRange } from '../collections.js';
import { MAX_OFFER_SIZE, MIN_OFFER_SIZE } from '../gameRules.js';

// 1.5 seconds at two frames a second. An older reading can belong to a card that was rerolled since.
const MAX_UNREAD_FRAME_COUNT = 3;

const isResolved = (slot) => Boolean(slot?.augmentId);

const ageSlot = (slot) => ({ ...slot, unreadFrameCount: (slot.unreadFrameCount ?? 0) + 1 });

const isExpired = (slot) => slot.unreadFrameCount >= MAX_UNREAD_FRAME_COUNT;

/**
 * Either slot can be undefined. A card shows no text while it is being rerolled, so a card that is blank or absent
 * from the frame loses its reading. An absent card keeps its slot, so that three of four cards are not an offer.
 */
const mergeSlot = ([previousSlot, frameSlot]) => {
  if (!frameSlot) return isExpired(previousSlot) ? null : { ...ageSlot(previousSlot), augmentId: null };
  if (isResolved(frameSlot) || frameSlot.isBlank) return frameSlot;
  if (!isResolved(previousSlot) || isExpired(previousSlot)) return frameSlot;
  return { ...ageSlot(previousSlot), box: frameSlot.box };
};

/** Returns the index in `previousSlots` of the frame's first slot, or null unless the shared readings determine it. */
const findIndexShift = (previousSlots, frameSlots) => {
  const shifts = frameSlots.flatMap((slot, frameIndex) => {
    const previousIndex = previousSlots.findIndex(({ augmentId }) => augmentId === slot.augmentId);
    return isResolved(slot) && previousIndex >= 0 ? [previousIndex - frameIndex] : [];
  });
  return new Set(shifts).size === 1 ? shifts[0] : null;
};

const isConflict = ([previousSlot, frameSlot]) =>
  isResolved(previousSlot) && isResolved(frameSlot) && previousSlot.augmentId !== frameSlot.augmentId;

/**
 * Fills the unresolved slots of a frame with recent readings. `previousSlots` is the previous result, initially [].
 * Readings are kept only when the frame shares one with them and contradicts none: one changed card means a reroll,
 * which can have changed the unread cards too.
 */
export const mergeOfferSlots = (previousSlots, frameSlots) => {
  if (frameSlots.length === 0) return previousSlots.some(isExpired) ? [] : previousSlots.map(ageSlot);

  const shift = findIndexShift(previousSlots, frameSlots);
  if (shift === null) return frameSlots;

  const indexes = createRange(Math.min(0, shift), Math.max(previousSlots.length, shift + frameSlots.length) - 1);
  const slotPairs = indexes.map((index) => [previousSlots[index], frameSlots[index - shift]]);
  if (slotPairs.length > MAX_OFFER_SIZE || slotPairs.some(isConflict)) return frameSlots;
  return slotPairs.map(mergeSlot).filter(Boolean);
};

/** Whether there are at least three slots, all resolved and distinct. */
export const isOfferComplete = (slots) =>
  slots.length >= MIN_OFFER_SIZE &&
  slots.every(isResolved) &&
  new Set(slots.map((slot) => slot.augmentId)).size === slots.length;
