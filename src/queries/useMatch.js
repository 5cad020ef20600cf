import { useQuery } from '@tanstack/react-query';
import { getMatch } from '../database/matches';
import { QUERY_KEYS } from './queryClient';
import { useActiveMatch } from './useActiveMatch';
import { useDatabase } from './useDatabase';

export const useMatch = (matchId) => {
  const database = useDatabase();
  const { data: activeMatch } = useActiveMatch();
  return useQuery({
    queryKey: [...QUERY_KEYS.matches, matchId],
    queryFn: () => getMatch(database, matchId),
    // Home has already loaded the active match, so its screens open with no loading state.
    placeholderData: activeMatch?.id === matchId ? activeMatch : undefined,
  });
};
