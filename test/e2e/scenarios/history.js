export const runEmptyHistory = async (app, visitState) => {
  await app.openApp();
  await app.tapControl(/^History/);
  await visitState('history-empty', 'No games yet');

  await app.tapControl('Back');
  await app.startMatch();
  await app.tapControl('End match');
  await app.tapControl('Loss');
  await app.tapControl(/^History/);
  await app.tapControl('Followed', 'tab');
  await visitState('history-empty-followed', 'No followed games');

  await app.tapControl('Not followed', 'tab');
  await visitState('history-empty-not-followed', 'No games your own way');

  await app.tapControl('Show all games');
  await app.tapControl(/^Jinx, Loss/);
  await visitState('detail-no-rounds', 'No rounds');
};

export const runSeededHistory = async (app, visitState) => {
  await app.openApp();
  await app.waitForText('New match');
  await app.runDevAction('Seed history');
  await visitState('home-recent-games', 'Recent games');

  await app.tapControl(/^History/);
  await visitState('history', 'Your win rate');
  await visitState('history-list', /followed top pick \d/);

  await app
    .getControl(/followed top pick/)
    .first()
    .click();
  await visitState('detail', 'Against');
  await visitState('detail-rounds', 'Round 3');

  await app.tapControl('Delete match');
  await visitState('detail-delete', 'Delete this match?');

  await app.tapControl('Delete');
  await app.getControl('History', 'heading').waitFor();
  await app.tapControl('Back');
  await app.tapControl(/^Settings/);
  await app.tapControl(/^Share usage data/, 'switch');
  await visitState('settings', 'Share usage data');

  await app.tapControl(/^Clear history/);
  await visitState('settings-clear-history', 'Clear your history?');
};
