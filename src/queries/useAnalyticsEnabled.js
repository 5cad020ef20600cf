import { useQuery } from '@tanstack/react-query';
import { isAnalyticsEnabled } from '../database/flags';
import { QUERY_KEYS } from './queryClient';
import { useDatabase } from './useDatabase';

export const useAnalyticsEnabled = () => {
  const database = useDatabase();
  return useQuery({
    queryKey: QUERY_KEYS.analyticsEnabled,
    queryFn: () => isAnalyticsEnabled(database),
    enabled: Boolean(database),
    // useTrackEvent reads this entry from the cache, also after the error boundary has unmounted every observer.
    gcTime: Infinity,
  });
};
