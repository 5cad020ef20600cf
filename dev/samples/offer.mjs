import { sortByScore } from '../../src/domain/collections.js';
import { getChosenAugmentIds } from '../../src/domain/match/offers.js';
import { fillSlot } from '../../src/domain/match/slots.js';
import { shuffleStrings } from './random.mjs';

const ROUND_TIERS = ['prismatic', 'gold', 'silver', 'gold'];

/** Lists the champion's rated augments of `tier` that are not taken yet, in the order that the round offers them. */
const listCandidateIds = ({ match, roundIndex, tier }, gameData) => {
  const takenIds = getChosenAugmentIds(match.rounds);
  const ratings = gameData
    .getRatings(match.myChampionId)
    .filter(({ augmentId }) => gameData.getAugment(augmentId).tier === tier && !takenIds.includes(augmentId));
  const rankedIds = sortByScore(ratings, (rating) => rating.baseScore).map((rating) => rating.augmentId);
  // The first round uses the higher-rated half, so a newcomer's first result is a recommendation.
  const candidateIds = roundIndex === 0 ? rankedIds.slice(0, Math.ceil(rankedIds.length / 2)) : rankedIds;
  // The seed is the roster, because a match's id is random.
  return shuffleStrings(candidateIds, `${match.myChampionId} against ${match.enemyIds}, round ${roundIndex}`);
};

export const createSampleOffer = ({ match, roundIndex, cardCount }, gameData) => {
  const tier = ROUND_TIERS[roundIndex % ROUND_TIERS.length];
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
