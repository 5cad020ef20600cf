import { useQuery } from '@tanstack/react-query';
import { getActiveMatch } from '../database/matches';
import { QUERY_KEYS } from './queryClient';
import { useDatabase } from './useDatabase';

export const useActiveMatch = () => {
  const database = useDatabase();
  return useQuery({ queryKey: QUERY_KEYS.activeMatch, queryFn: () => getActiveMatch(database) });
};
