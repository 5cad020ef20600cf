import { useGameDataStore } from '../store/gameDataStore';

/** Returns the game data index, or null until a bundle is loaded. */
export const useGameData = () => useGameDataStore((state) => state.gameData);
