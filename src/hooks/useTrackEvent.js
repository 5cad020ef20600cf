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
      if (queryClient.getQueryData(QUERY_KEYS.analyticsEnabled)) analytics.track(event, props);
    },
    [analytics, queryClient],
  );
};
