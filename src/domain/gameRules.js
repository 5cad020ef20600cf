export const TEAM_SIZE = 5;
export const MIN_OFFER_SIZE = 3;
export const MAX_OFFER_SIZE = 4;
