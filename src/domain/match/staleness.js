const STALE_MATCH_AGE_MS = 2 * 60 * 60 * 1000;

export const isMatchStale = (match, nowMs) => nowMs - match.createdAt > STALE_MATCH_AGE_MS;
