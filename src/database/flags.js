export const isAnalyticsEnabled = async (database) => {
  const row = await database.getFirstAsync('SELECT analytics_enabled FROM app_flags');
  return Boolean(row.analytics_enabled);
};

export const updateAnalyticsEnabled = (database, isEnabled) =>
  database.runAsync('UPDATE app_flags SET analytics_enabled = ?', [isEnabled]);

/** Marks the help prompt as shown. Resolves to true only for the first call. */
export const claimHelpPrompt = async (database) => {
  const { changes } = await database.runAsync('UPDATE app_flags SET help_prompt_shown = 1 WHERE help_prompt_shown = 0');
  return changes > 0;
};

export const updateHelpAnswer = (database, answer) =>
  database.runAsync('UPDATE app_flags SET help_answer = ?', [answer]);
