import { randomUUID } from 'expo-crypto';
import { correctRound, insertRound } from '../../database/rounds';
import { rankOffer } from '../../domain/advice/ranking';
import { getTargetRound } from '../../domain/match/targetRound';
import { useGameData } from '../../hooks/useGameData';
import { QUERY_KEYS } from '../queryClient';
import { useDatabaseMutation } from './useDatabaseMutation';

/** Ranks an offer and stores it as a round. `onSuccess` receives the index of the round to show. */
export const useSaveOffer = ({ match, roundIndex, isCorrection, onSuccess }) => {
  const gameData = useGameData();

  const saveOffer = async (database, offered) => {
    const target = isCorrection
      ? { index: roundIndex, isRewrite: true }
      : getTargetRound(offered, roundIndex, match.rounds);
    const round = {
      matchId: match.id,
      roundIndex: target.index,
      offered,
      ranking: rankOffer(offered, match, gameData),
    };
    if (target.isRewrite) await correctRound(database, round);
    else await insertRound(database, { ...round, id: randomUUID(), createdAt: Date.now() });
    return target.index;
  };

  return useDatabaseMutation({ write: saveOffer, queryKeys: [QUERY_KEYS.matches], onSuccess });
};
