export const BUNDLE_SCHEMA_VERSION = 1;

/** Ascending rarity. */
export const AUGMENT_TIERS = ['silver', 'gold', 'prismatic'];

export const AUGMENT_CATEGORIES = ['damage', 'resilience', 'speed', 'utility', 'ally', 'economy', 'general'];

export const CHAMPION_CLASSES = ['tank', 'fighter', 'mage', 'marksman', 'assassin', 'support'];

export const CHAMPION_TAGS = [
  'tank',
  'healer',
  'shielder',
  'poke',
  'burst',
  'crowd-control',
  'dive',
  'auto-attacker',
  'magic',
  'physical',
];

/** Level 0 is the purchase before the first wave. */
export const BUILD_STAGE_LEVELS = [0, 3, 7, 11, 15];

export const MAX_SCORE = 100;

/** The base score of a champion's median augment, and therefore of an unrated one. */
export const TYPICAL_SCORE = 50;

export const GOOD_FIT_MIN_SCORE = 45;
