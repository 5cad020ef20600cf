/** Entry N migrates the database from `user_version` N to N + 1. Append entries; never edit a released one. */
export const MIGRATIONS = [
  `
  CREATE TABLE matches (
    id TEXT PRIMARY KEY NOT NULL,
    created_at INTEGER NOT NULL,
    patch TEXT NOT NULL,
    my_champion_id TEXT NOT NULL,
    ally_ids TEXT NOT NULL CHECK (json_array_length(ally_ids) = 4),
    enemy_ids TEXT NOT NULL CHECK (json_array_length(enemy_ids) = 5),
    result TEXT CHECK (result IN ('win', 'loss')),
    status TEXT GENERATED ALWAYS AS (iif(result IS NULL, 'active', 'finished')) STORED
  );
  CREATE UNIQUE INDEX single_active_match ON matches (status) WHERE status = 'active';
  CREATE INDEX matches_by_date ON matches (status, created_at, id);

  CREATE TABLE rounds (
    id TEXT PRIMARY KEY NOT NULL,
    match_id TEXT NOT NULL REFERENCES matches (id) ON DELETE CASCADE,
    round_index INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    offered TEXT NOT NULL CHECK (json_array_length(offered) IN (3, 4)),
    ranked_augments TEXT NOT NULL,
    top_id TEXT NOT NULL,
    reason TEXT NOT NULL,
    close_call INTEGER NOT NULL,
    no_good_fit INTEGER NOT NULL,
    chosen_id TEXT,
    superseded INTEGER NOT NULL DEFAULT 0
  );
  CREATE UNIQUE INDEX single_current_round ON rounds (match_id, round_index) WHERE superseded = 0;
  CREATE INDEX rounds_by_match ON rounds (match_id, superseded, chosen_id, top_id);

  CREATE TABLE app_flags (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    help_prompt_shown INTEGER NOT NULL DEFAULT 0,
    help_answer TEXT CHECK (help_answer IN ('yes', 'no')),
    analytics_enabled INTEGER NOT NULL DEFAULT 0
  );
  INSERT INTO app_flags (id) VALUES (1);
  `,
];
