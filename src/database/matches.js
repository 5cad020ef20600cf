import { claimHelpPrompt } from './flags.js';
import { listRounds } from './rounds.js';

const loadMatch = async (database, row) => ({
  id: row.id,
  createdAt: row.created_at,
  patch: row.patch,
  myChampionId: row.my_champion_id,
  allyIds: JSON.parse(row.ally_ids),
  enemyIds: JSON.parse(row.enemy_ids),
  status: row.status,
  result: row.result,
  rounds: await listRounds(database, row.id),
});

const serializeRoster = ({ myChampionId, allyIds, enemyIds }) => [
  myChampionId,
  JSON.stringify(allyIds),
  JSON.stringify(enemyIds),
];

export const getMatch = async (database, matchId) => {
  const row = await database.getFirstAsync('SELECT * FROM matches WHERE id = ?', [matchId]);
  return row && loadMatch(database, row);
};

export const getActiveMatch = async (database) => {
  const row = await database.getFirstAsync("SELECT * FROM matches WHERE status = 'active'");
  return row && loadMatch(database, row);
};

export const insertMatch = (database, { id, createdAt, patch, roster }) =>
  database.runAsync(
    'INSERT INTO matches (id, created_at, patch, my_champion_id, ally_ids, enemy_ids) VALUES (?, ?, ?, ?, ?, ?)',
    [id, createdAt, patch, ...serializeRoster(roster)],
  );

export const updateRoster = (database, { matchId, roster }) =>
  database.runAsync('UPDATE matches SET my_champion_id = ?, ally_ids = ?, enemy_ids = ? WHERE id = ?', [
    ...serializeRoster(roster),
    matchId,
  ]);

export const updateResult = (database, { matchId, result }) =>
  database.runAsync('UPDATE matches SET result = ? WHERE id = ?', [result, matchId]);

/** Stores the result. `shouldShowHelpPrompt` is true once ever: for the first win that had a top pick. */
export const finishMatch = async (database, { matchId, result }) => {
  let shouldShowHelpPrompt = false;
  await database.withTransactionAsync(async () => {
    await updateResult(database, { matchId, result });
    const rounds = await listRounds(database, matchId);
    if (result === 'win' && rounds.length > 0) shouldShowHelpPrompt = await claimHelpPrompt(database);
  });
  return { shouldShowHelpPrompt };
};

export const deleteMatch = (database, matchId) => database.runAsync('DELETE FROM matches WHERE id = ?', [matchId]);
