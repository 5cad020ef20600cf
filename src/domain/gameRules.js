export const TEAM_SIZE = 5;
export const MIN_OFFER_SIZE = 3;
export const MAX_OFFER_SIZE = 4;

/** The levels that unlock the regular rounds. Some augments grant more rounds. */
export const AUGMENT_ROUND_LEVELS = [3, 7, 11, 15];
