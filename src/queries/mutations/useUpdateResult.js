import { updateResult } from '../../database/matches';
import { QUERY_KEYS } from '../queryClient';
import { useDatabaseMutation } from './useDatabaseMutation';

export const useUpdateResult = () =>
  useDatabaseMutation({ write: updateResult, queryKeys: [QUERY_KEYS.matches, QUERY_KEYS.history] });
