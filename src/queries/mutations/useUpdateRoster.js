import { updateRoster } from '../../database/matches';
import { QUERY_KEYS } from '../queryClient';
import { useDatabaseMutation } from './useDatabaseMutation';

export const useUpdateRoster = ({ onSuccess }) =>
  useDatabaseMutation({ write: updateRoster, queryKeys: [QUERY_KEYS.matches], onSuccess });
