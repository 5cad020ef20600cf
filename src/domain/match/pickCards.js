import { getRerollAdvice } from '../advice/rerollAdvice.js';
import { getChosenAugmentIds } from './offers.js';

export const isLatestRound = (round, match) => round.index === match.rounds.length - 1;

/** The round's cards in rank order. Only the latest round can still be rerolled, so only it has `rerollAdvice`. */
export const getPickCards = (round, match, gameData) => {
  const ownedAugmentIds = getChosenAugmentIds(match.rounds.slice(0, round.index));
  const adviceByIndex = isLatestRound(round, match)
    ? getRerollAdvice({ ...round, ownedAugmentIds }, match, gameData)
    : [];

  return round.rankedAugments.map((rankedAugment, rankIndex) => {
    const index = round.offered.indexOf(rankedAugment.augmentId);
    return {
      ...rankedAugment,
      rank: rankIndex + 1,
      position: { index, offerSize: round.offered.length },
      isChosen: rankedAugment.augmentId === round.chosenId,
      rerollAdvice: adviceByIndex[index] ?? null,
    };
  });
};
