// A stored match can outlive the champions and augments of its patch.
const RETIRED_CHAMPION = { name: 'Retired champion', championClass: 'retired', portraitUrl: null };
const RETIRED_AUGMENT = { name: 'Retired augment', tier: 'retired', category: 'general', iconUrl: null };

export const getChampionOrRetired = (championId, gameData) => gameData.getChampion(championId) ?? RETIRED_CHAMPION;

export const getAugmentOrRetired = (augmentId, gameData) => gameData.getAugment(augmentId) ?? RETIRED_AUGMENT;
