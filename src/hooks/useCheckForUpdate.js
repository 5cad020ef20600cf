import { useCallback } from 'react';
import { useAdapters } from '../context/AdaptersContext';
import { checkForUpdate } from '../store/gameDataStore';
import { useTrackEvent } from './useTrackEvent';

/** Returns a stable function whose promise never rejects. The outcome is in `useGameDataStore`. */
export const useCheckForUpdate = () => {
  const { httpClient, bundleStore } = useAdapters();
  const trackEvent = useTrackEvent();

  return useCallback(() => {
    const handleFailure = (cause) => trackEvent('data_update_failed', { cause });
    return checkForUpdate({ httpClient, bundleStore, onFailure: handleFailure });
  }, [httpClient, bundleStore, trackEvent]);
};
