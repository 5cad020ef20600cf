import { deleteMatch } from '../../database/matches';
import { QUERY_KEYS } from '../queryClient';
import { useDatabaseMutation } from './useDatabaseMutation';

export const useDeleteMatch = ({ onSuccess }) =>
  useDatabaseMutation({ write: deleteMatch, queryKeys: [QUERY_KEYS.activeMatch, QUERY_KEYS.history], onSuccess });
