import { getChampionOrRetired } from '../domain/retiredEntities';
import { useGameData } from './useGameData';

export const useChampion = (championId) => getChampionOrRetired(championId, useGameData());
