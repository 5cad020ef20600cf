/** The "followed" rule as an SQL expression: 1, 0, or NULL for a round with no chosen augment. */
export const ROUND_FOLLOWED_SQL = 'chosen_id = top_id';

const parseRound = (row, supersededRows) => ({
  id: row.id,
  index: row.round_index,
  offered: JSON.parse(row.offered),
  rankedAugments: JSON.parse(row.ranked_augments),
  topId: row.top_id,
  reason: row.reason,
  closeCall: Boolean(row.close_call),
  noGoodFit: Boolean(row.no_good_fit),
  chosenId: row.chosen_id,
  isFollowed: Boolean(row.followed),
  supersededOffers: supersededRows
    .filter((supersededRow) => supersededRow.round_index === row.round_index)
    .map((supersededRow) => JSON.parse(supersededRow.offered)),
});

const serializeOffer = (offered, { rankedAugments, reason, closeCall, noGoodFit }) => ({
  $offered: JSON.stringify(offered),
  $rankedAugments: JSON.stringify(rankedAugments),
  $topId: rankedAugments[0].augmentId,
  $reason: reason,
  $closeCall: closeCall,
  $noGoodFit: noGoodFit,
});

/** Lists the current rounds in order, each with the offers that its rerolls superseded, oldest first. */
export const listRounds = async (database, matchId) => {
  const rows = await database.getAllAsync(
    `SELECT *, ${ROUND_FOLLOWED_SQL} AS followed FROM rounds WHERE match_id = ? ORDER BY round_index, rowid`,
    [matchId],
  );
  const supersededRows = rows.filter((row) => row.superseded);
  return rows.filter((row) => !row.superseded).map((row) => parseRound(row, supersededRows));
};

/** Stores a round. A round already at `roundIndex` was rerolled, and is superseded in the same transaction. */
export const insertRound = (database, { id, createdAt, matchId, roundIndex, offered, ranking }) =>
  database.withTransactionAsync(async () => {
    await database.runAsync('UPDATE rounds SET superseded = 1 WHERE match_id = ? AND round_index = ?', [
      matchId,
      roundIndex,
    ]);
    await database.runAsync(
      `INSERT INTO rounds
         (id, created_at, match_id, round_index, offered, ranked_augments, top_id, reason, close_call, no_good_fit)
       VALUES
         ($id, $createdAt, $matchId, $roundIndex, $offered, $rankedAugments, $topId, $reason, $closeCall, $noGoodFit)`,
      {
        $id: id,
        $createdAt: createdAt,
        $matchId: matchId,
        $roundIndex: roundIndex,
        ...serializeOffer(offered, ranking),
      },
    );
  });

/** Rewrites a misread round. The chosen augment is kept only if the corrected offer contains it. */
export const correctRound = (database, { matchId, roundIndex, offered, ranking }) =>
  database.runAsync(
    `UPDATE rounds
     SET offered = $offered, ranked_augments = $rankedAugments, top_id = $topId, reason = $reason,
         close_call = $closeCall, no_good_fit = $noGoodFit,
         chosen_id = (SELECT value FROM json_each($offered) WHERE value = chosen_id)
     WHERE match_id = $matchId AND round_index = $roundIndex AND superseded = 0`,
    { $matchId: matchId, $roundIndex: roundIndex, ...serializeOffer(offered, ranking) },
  );

/** Ignores an `augmentId` outside the offer: a retried choice can name a card that a correction has removed. */
export const updateChosenAugment = (database, { roundId, augmentId }) =>
  database.runAsync(
    `UPDATE rounds SET chosen_id = $augmentId
     WHERE id = $roundId AND $augmentId IN (SELECT value FROM json_each(offered))`,
    { $roundId: roundId, $augmentId: augmentId },
  );
