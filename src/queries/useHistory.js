import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { HISTORY_PAGE_SIZE, listHistoryPage } from '../database/history';
import { QUERY_KEYS } from './queryClient';
import { useDatabase } from './useDatabase';

const flattenPages = ({ pages }) => pages.flat();

/** `filter` is 'all', 'followed' or 'notFollowed'. */
export const useHistory = (filter) => {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: [...QUERY_KEYS.history, 'list', filter],
    queryFn: ({ pageParam }) => listHistoryPage(database, { filter, pageIndex: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) => (lastPage.length === HISTORY_PAGE_SIZE ? pages.length : undefined),
    placeholderData: keepPreviousData,
    select: flattenPages,
  });
};
