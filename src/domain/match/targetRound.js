import { isRerollOfRound, isSameOffer } from './offers.js';

/** Decides which round stores an offer that was entered for `roundIndex`, and whether it only rewrites that round. */
export const getTargetRound = (offer, roundIndex, rounds) => {
  // The game never repeats an offer. It is ranked again, because the roster can have been edited since.
  const identicalRound = rounds.find((round) => isSameOffer(round.offered, offer));
  if (identicalRound) return { index: identicalRound.index, isRewrite: true };

  const latestRound = rounds.at(-1);
  const isReroll = latestRound !== undefined && isRerollOfRound(offer, latestRound);
  return { index: isReroll ? latestRound.index : roundIndex, isRewrite: false };
};
