import { MAX_OFFER_SIZE, MIN_OFFER_SIZE } from '../gameRules.js';
import { createRange } from './collections.js';

// 1.5 seconds at two frames a second. An older reading can belong to a card that was rerolled since.
const MAX_UNREAD_FRAME_COUNT = 3;

const isResolved = (slot) => Boolean(slot?.augmentId);

/** Returns `slot` one frame older, or null when it has expired. */
const ageSlot = (slot, overrides) => {
  const unreadFrameCount = (slot.unreadFrameCount ?? 0) + 1;
  return unreadFrameCount > MAX_UNREAD_FRAME_COUNT ? null : { ...slot, ...overrides, unreadFrameCount };
};

/** Either slot can be undefined. Returns null for a card that has been out of the frame for too long. */
const mergeSlot = (previousSlot, frameSlot) => {
  if (!frameSlot) return ageSlot(previousSlot, { isOutOfFrame: true });
  if (isResolved(frameSlot) || !isResolved(previousSlot)) return frameSlot;
  return ageSlot(previousSlot, { box: frameSlot.box, isOutOfFrame: false }) ?? frameSlot;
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
  if (frameSlots.length === 0) return previousSlots.map((slot) => mergeSlot(slot)).filter(Boolean);

  const shift = findIndexShift(previousSlots, frameSlots);
  if (shift === null) return frameSlots;

  const indexes = createRange(Math.min(0, shift), Math.max(previousSlots.length, shift + frameSlots.length) - 1);
  const slotPairs = indexes.map((index) => [previousSlots[index], frameSlots[index - shift]]);
  if (slotPairs.length > MAX_OFFER_SIZE || slotPairs.some(isConflict)) return frameSlots;
  return slotPairs.map(([previousSlot, frameSlot]) => mergeSlot(previousSlot, frameSlot)).filter(Boolean);
};

/** Whether there are at least three slots, all resolved, distinct and present in the latest frame. */
export const isOfferComplete = (slots) =>
  slots.length >= MIN_OFFER_SIZE &&
  slots.every((slot) => isResolved(slot) && !slot.isOutOfFrame) &&
  new Set(slots.map((slot) => slot.augmentId)).size === slots.length;
