import { createGameDataIndex } from '../../../src/domain/gameDataIndex.js';
import { getLongestWordLength } from '../../../src/utils/text.js';
import { readPublishedBundle } from '../../support/publishedBundle.js';

const WEAK_SCORE_LIMIT = 36;

const gameData = createGameDataIndex(readPublishedBundle());

const getFirstThreeNames = (augments) => augments.slice(0, 3).map((augment) => augment.name);

export const getLongestNameOffer = () =>
  getFirstThreeNames(
    gameData.augments.toSorted((first, second) => getLongestWordLength(second.name) - getLongestWordLength(first.name)),
  );

export const getUnratedOffer = (championId) =>
  getFirstThreeNames(gameData.augments.filter((augment) => !gameData.getRating(championId, augment.id)));

export const getWeakOffer = (championId) =>
  getFirstThreeNames(
    gameData.augments.filter((augment) => gameData.getRating(championId, augment.id)?.baseScore < WEAK_SCORE_LIMIT),
  );
