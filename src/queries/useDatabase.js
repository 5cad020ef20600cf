import { useQuery } from '@tanstack/react-query';
import { useAdapters } from '../context/AdaptersContext';
import { prepareDatabase } from '../database/prepareDatabase';
import { QUERY_KEYS } from './queryClient';

/** The migrated database. `undefined` only during start-up, before any screen renders. */
export const useDatabase = () => {
  const { openDatabase } = useAdapters();
  return useQuery({
    queryKey: QUERY_KEYS.database,
    queryFn: async () => prepareDatabase(await openDatabase()),
    gcTime: Infinity,
  }).data;
};
