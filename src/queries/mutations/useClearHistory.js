import { clearHistory } from '../../database/history';
import { QUERY_KEYS } from '../queryClient';
import { useDatabaseMutation } from './useDatabaseMutation';

export const useClearHistory = () => useDatabaseMutation({ write: clearHistory, queryKeys: [QUERY_KEYS.history] });
