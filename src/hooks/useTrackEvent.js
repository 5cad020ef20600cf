import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAdapters } from '../context/AdaptersContext';
import { QUERY_KEYS } from '../queries/queryClient';

/** Returns a stable `trackEvent(event, props)`, which does nothing unless the player has enabled analytics. */
export const useTrackEvent = () => {
  const { analytics } = useAdapters();
  const queryClient = useQueryClient();
  return useCallback(
    (event, props = {}) => {
      const flagState = queryClient.getQueryState(QUERY_KEYS.analyticsEnabled);
      // An invalidated flag was written but not read back, so its cached value can predate an opt-out.
      if (flagState?.data && !flagState.isInvalidated) analytics.track(event, props);
    },
    [analytics, queryClient],
  );
};
