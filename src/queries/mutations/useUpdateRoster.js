import { updateRoster } from '../../database/matches';
import { QUERY_KEYS } from '../queryClient';
import { useDatabaseMutation } from './useDatabaseMutation';

export const useUpdateRoster = ({ matchId, onSuccess }) =>
  useDatabaseMutation({
    write: (database, roster) => updateRoster(database, { matchId, roster }),
    queryKeys: [QUERY_KEYS.matches],
    onSuccess,
  });
