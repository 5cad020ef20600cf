import { QueryClient } from '@tanstack/react-query';

export const QUERY_KEYS = {
  database: ['database'],
  matches: ['matches'],
  activeMatch: ['matches', 'active'],
  history: ['history'],
  analyticsEnabled: ['analyticsEnabled'],
};

/** Every query reads the local database: it needs no network, and only a write makes it stale. */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false, throwOnError: true },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
