import { useQuery } from '@tanstack/react-query';
import { getHistorySummary } from '../database/history';
import { QUERY_KEYS } from './queryClient';
import { useDatabase } from './useDatabase';

export const useHistorySummary = () => {
  const database = useDatabase();
  return useQuery({ queryKey: [...QUERY_KEYS.history, 'summary'], queryFn: () => getHistorySummary(database) });
};
