export const fillSlot = (slots, slotIndex, id) => slots.map((slot, index) => (index === slotIndex ? id : slot));

/** Finds the first `null` at or after `startIndex`, wrapping around. Returns `null` when every slot is filled. */
export const findEmptySlotIndex = (slots, startIndex = 0) => {
  if (!slots.includes(null)) return null;
  return slots.includes(null, startIndex) ? slots.indexOf(null, startIndex) : slots.indexOf(null);
};

export const countFilledSlots = (slots) => slots.filter((slot) => slot !== null).length;

export const isOnlySlotLeft = (slots, slotIndex) => slots.every((slot, index) => slot !== null || index === slotIndex);
