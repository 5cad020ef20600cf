import { randomUUID } from 'expo-crypto';
import { correctRound, insertRound } from '../../database/rounds';
import { rankOffer } from '../../domain/advice/ranking';
import { isSameOffer } from '../../domain/match/offers';
import { useGameData } from '../../hooks/useGameData';
import { QUERY_KEYS } from '../queryClient';
import { useDatabaseMutation } from './useDatabaseMutation';

/** Ranks an offer and stores it as a round. `onSuccess` receives the index of the round to show. */
export const useSaveOffer = ({ match, roundIndex, isCorrection, onSuccess }) => {
  const gameData = useGameData();

  const saveOffer = async (database, offered) => {
    // The game never repeats an offer, so an identical one rewrites its round: the roster can have been edited since.
    const rewrittenRound = isCorrection
      ? match.rounds[roundIndex]
      : match.rounds.find((storedRound) => isSameOffer(storedRound.offered, offered));

    const ranking = rankOffer(offered, match, gameData);
    const round = { matchId: match.id, roundIndex: rewrittenRound?.index ?? roundIndex, offered, ranking };
    if (rewrittenRound) await correctRound(database, round);
    else await insertRound(database, { ...round, id: randomUUID(), createdAt: Date.now() });
    return round.roundIndex;
  };

  return useDatabaseMutation({ write: saveOffer, queryKeys: [QUERY_KEYS.matches], onSuccess });
};
