export const OFFER = ['deft', 'erosion', 'zealot'];

/** Tags of the default roster's opponents: 5 magic, 3 tank, 3 crowd-control, 2 poke and 1 healer. */
export const ENEMY_TAGS = {
  malphite: ['tank', 'crowd-control', 'magic'],
  sion: ['tank', 'crowd-control', 'magic'],
  leona: ['tank', 'crowd-control', 'magic'],
  lux: ['poke', 'magic'],
  soraka: ['healer', 'poke', 'magic'],
};

export const createModifier = (augmentId, enemyTag, delta) => ({
  augmentId,
  enemyTag,
  delta,
  reasonFragment: `fragment for ${enemyTag}`,
});
