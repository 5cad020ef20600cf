import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { MIN_OFFER_SIZE } from '../domain/gameRules';
import { clearPreviousReadings, createOfferDraft, isRerolledOffer } from '../domain/match/offers';
import { parseAugmentOffer } from '../domain/scan/augmentOffer';
import { isOfferComplete, mergeOfferSlots } from '../domain/scan/offerReading';
import { useGameData } from './useGameData';
import { useScanLoop } from './useScanLoop';

const INITIAL_PROGRESS = { augmentIds: createOfferDraft(), highlights: [] };

const getAugmentId = (slot) => slot.augmentId;

/**
 * Reads frames until they show a complete offer other than `previousOffer` ([] unless this is a reroll), then calls
 * `onComplete(augmentIds)`. Returns the progress: one augment id or `null` per card, and the boxes to highlight.
 */
export const useOfferScan = ({ cameraSession, previousOffer, onComplete }) => {
  const gameData = useGameData();
  const slotsRef = useRef([]);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [isComplete, setIsComplete] = useState(false);
  const minOfferSize = Math.max(previousOffer.length, MIN_OFFER_SIZE);

  const handleRead = ({ lines, geometry }) => {
    const keptSlots = clearPreviousReadings(slotsRef.current, previousOffer);
    const frameSlots = parseAugmentOffer(lines, gameData);
    const slots = mergeOfferSlots(keptSlots, frameSlots);
    const augmentIds = slots.map(getAugmentId);
    slotsRef.current = slots;

    const nextProgress = replaceEqualDeep(progress, {
      // The last names stay when the cards leave the frame, so that they can prefill manual selection.
      augmentIds: slots.length > 0 ? createOfferDraft(augmentIds, minOfferSize) : progress.augmentIds,
      highlights: frameSlots.length > 0 ? slots.filter(getAugmentId).map(({ box }) => ({ box, geometry })) : [],
    });
    if (nextProgress !== progress) setProgress(nextProgress);

    if (isOfferComplete(slots) && isRerolledOffer(augmentIds, previousOffer)) {
      setIsComplete(true);
      onComplete(augmentIds);
    }
  };

  // Readings expire by frame count, so they would outlast any time with the camera stopped.
  useEffect(() => {
    if (!cameraSession.isReady) slotsRef.current = [];
  }, [cameraSession.isReady]);

  useScanLoop({ cameraSession, isEnabled: !isComplete, onRead: handleRead });
  return progress;
};
