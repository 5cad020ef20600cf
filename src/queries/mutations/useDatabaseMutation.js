import { useQueryClient } from '@tanstack/react-query';
import { useTrackEvent } from '../../hooks/useTrackEvent';
import { useDatabase } from '../useDatabase';
import { useSingleFlightMutation } from './useSingleFlightMutation';

/** Runs `write(database, variables)`, reloads the queries under `queryKeys`, then calls `onSuccess` with the result. */
export const useDatabaseMutation = ({ write, queryKeys, onSuccess }) => {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const trackEvent = useTrackEvent();

  return useSingleFlightMutation({
    // One scope runs all writes in sequence, because withTransactionAsync does not isolate concurrent callers.
    scope: { id: 'database' },
    mutationFn: async (variables) => {
      const result = await write(database, variables);
      await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
      return result;
    },
    onSuccess,
    onError: () => trackEvent('app_error', { source: 'database' }),
  });
};
