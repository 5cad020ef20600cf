import { randomUUID } from 'expo-crypto';
import { insertMatch } from '../../database/matches';
import { useGameData } from '../../hooks/useGameData';
import { QUERY_KEYS } from '../queryClient';
import { useDatabaseMutation } from './useDatabaseMutation';

/** `onSuccess` receives the id of the new match. */
export const useCreateMatch = ({ onSuccess }) => {
  const gameData = useGameData();

  const createMatch = async (database, roster) => {
    const id = randomUUID();
    await insertMatch(database, { id, createdAt: Date.now(), patch: gameData.version, roster });
    return id;
  };

  return useDatabaseMutation({ write: createMatch, queryKeys: [QUERY_KEYS.matches], onSuccess });
};
