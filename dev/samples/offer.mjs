import { AUGMENT_TIERS } from '../../src/domain/bundleFormat.js';
import { getChosenAugmentIds } from '../../src/domain/match/offers.js';
import { fillSlot } from '../../src/domain/match/slots.js';
import { shuffleStrings } from './random.mjs';

/** Derived from the roster, because a match's id is random. */
const getMatchSeed = (match) => `${match.myChampionId} against ${match.enemyIds}`;

/** Lists the champion's rated augments of `tier` that are not taken yet, in the order that the round offers them. */
const listCandidateIds = ({ match, roundIndex, tier }, gameData) => {
  const takenIds = getChosenAugmentIds(match.rounds);
  const candidateIds = gameData
    .getRatings(match.myChampionId)
    .map((rating) => rating.augmentId)
    .filter((augmentId) => gameData.getAugment(augmentId).tier === tier && !takenIds.includes(augmentId));
  return shuffleStrings(candidateIds, `${getMatchSeed(match)}, round ${roundIndex}`);
};

export const createSampleOffer = ({ match, roundIndex, cardCount }, gameData) => {
  const tier = shuffleStrings(AUGMENT_TIERS, getMatchSeed(match))[roundIndex % AUGMENT_TIERS.length];
  return listCandidateIds({ match, roundIndex, tier }, gameData).slice(0, cardCount);
};

/** `offers` holds the round's offers, oldest first. Returns the last one with an unseen augment at `cardIndex`. */
export const rerollCard = ({ match, roundIndex, offers, cardIndex }, gameData) => {
  const offer = offers.at(-1);
  const { tier } = gameData.getAugment(offer[cardIndex]);
  const seenIds = offers.flat();
  const unseenId = listCandidateIds({ match, roundIndex, tier }, gameData).find((id) => !seenIds.includes(id));
  return fillSlot(offer, cardIndex, unseenId);
};
