import { getAugmentOrRetired } from '../domain/retiredEntities';
import { useGameData } from './useGameData';

export const useAugment = (augmentId) => getAugmentOrRetired(augmentId, useGameData());
