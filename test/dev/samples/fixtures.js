import { createGameDataIndex } from '../../../src/domain/gameDataIndex.js';
import { readPublishedBundle } from '../../support/publishedBundle.js';

export const gameData = createGameDataIndex(readPublishedBundle());

const CHARACTER_WIDTH_EM = 0.55;

export const measureText = (text) => text.length * CHARACTER_WIDTH_EM;
