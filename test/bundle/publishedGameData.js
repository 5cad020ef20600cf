import { readFileSync } from 'node:fs';
import { createGameDataIndex } from '../../src/domain/gameDataIndex.js';
import { readPublishedBundle } from '../support/publishedBundle.js';

export const bundle = readPublishedBundle();

export const gameData = createGameDataIndex(bundle);

export const findChampion = (championName) => bundle.champions.find(({ name }) => name === championName);

export const findAugment = (augmentName) => bundle.augments.find(({ name }) => name === augmentName);

export const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));
