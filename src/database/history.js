import { ROUND_FOLLOWED_SQL } from './rounds.js';

export const HISTORY_PAGE_SIZE = 30;

/** A subquery that aggregates the "followed" rule over a match's current rounds. Aggregates skip NULL. */
const aggregateFollowed = (functionName) =>
  `(SELECT ${functionName}(${ROUND_FOLLOWED_SQL}) FROM rounds WHERE match_id = matches.id AND superseded = 0)`;

/** 1 when every counted round was followed, 0 when one was not, NULL when no round counts. */
const ALL_FOLLOWED_SQL = aggregateFollowed('MIN');

const FILTER_CONDITIONS = {
  all: 'TRUE',
  followed: `${ALL_FOLLOWED_SQL} = 1`,
  notFollowed: `${ALL_FOLLOWED_SQL} = 0`,
};

/** Lists one page of finished matches, newest first. `filter` is a key of FILTER_CONDITIONS. */
export const listHistoryPage = (database, { filter, pageIndex }) =>
  database.getAllAsync(
    `SELECT id, created_at AS createdAt, my_champion_id AS myChampionId, result,
            ${aggregateFollowed('COUNT')} AS countedRoundCount,
            IFNULL(${aggregateFollowed('SUM')}, 0) AS followedRoundCount
     FROM matches
     WHERE status = 'finished' AND ${FILTER_CONDITIONS[filter]}
     ORDER BY created_at DESC, id DESC
     LIMIT ? OFFSET ?`,
    [HISTORY_PAGE_SIZE, pageIndex * HISTORY_PAGE_SIZE],
  );

export const getHistorySummary = async (database) => {
  const counts = await database.getFirstAsync(
    `WITH outcomes AS MATERIALIZED (
       SELECT result = 'win' AS won, ${ALL_FOLLOWED_SQL} AS followed FROM matches WHERE status = 'finished'
     )
     SELECT COUNT(*) AS games,
            COUNT(*) FILTER (WHERE followed) AS followed_games,
            COUNT(*) FILTER (WHERE followed AND won) AS followed_wins,
            COUNT(*) FILTER (WHERE NOT followed) AS not_followed_games,
            COUNT(*) FILTER (WHERE NOT followed AND won) AS not_followed_wins
     FROM outcomes`,
  );
  return {
    gameCount: counts.games,
    followed: { gameCount: counts.followed_games, winCount: counts.followed_wins },
    notFollowed: { gameCount: counts.not_followed_games, winCount: counts.not_followed_wins },
  };
};

export const clearHistory = (database) => database.runAsync("DELETE FROM matches WHERE status = 'finished'");
