import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { clearPreviousReadings, createOfferDraft, isRerolledOffer } from '../domain/match/offers';
import { parseAugmentOffer } from '../domain/scan/augmentOffer';
import { isOfferComplete, mergeOfferSlots } from '../domain/scan/offerReading';
import { useGameData } from './useGameData';
import { useScanLoop } from './useScanLoop';

const createProgress = (slots, geometry) => ({
  augmentIds: createOfferDraft(slots.map((slot) => slot.augmentId)),
  highlights: slots.filter((slot) => slot.augmentId && !slot.isOutOfFrame).map(({ box }) => ({ box, geometry })),
});

/**
 * Reads frames until they show a complete offer other than `previousOffer` ([] unless this is a reroll), then calls
 * `onComplete(augmentIds)`. Returns the progress: one augment id or `null` per card, and the boxes to highlight.
 */
export const useOfferScan = ({ cameraSession, previousOffer, onComplete }) => {
  const gameData = useGameData();
  const slotsRef = useRef([]);
  const [progress, setProgress] = useState(() => createProgress([]));
  const [isComplete, setIsComplete] = useState(false);

  const handleRead = ({ lines, geometry }) => {
    const keptSlots = clearPreviousReadings(slotsRef.current, previousOffer);
    const slots = mergeOfferSlots(keptSlots, parseAugmentOffer(lines, gameData));
    slotsRef.current = slots;

    const nextProgress = replaceEqualDeep(progress, createProgress(slots, geometry));
    if (nextProgress !== progress) setProgress(nextProgress);

    if (isOfferComplete(slots) && isRerolledOffer(nextProgress.augmentIds, previousOffer)) {
      setIsComplete(true);
      onComplete(nextProgress.augmentIds);
    }
  };

  useScanLoop({ cameraSession, isEnabled: !isComplete, onRead: handleRead });
  return progress;
};
