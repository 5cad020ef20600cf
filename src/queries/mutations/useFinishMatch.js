import { finishMatch } from '../../database/matches';
import { QUERY_KEYS } from '../queryClient';
import { useDatabaseMutation } from './useDatabaseMutation';

export const useFinishMatch = ({ onSuccess }) =>
  useDatabaseMutation({ write: finishMatch, queryKeys: [QUERY_KEYS.matches, QUERY_KEYS.history], onSuccess });
