const failNextManifestRequest = (page) => page.route('**/manifest.json', (route) => route.abort(), { times: 1 });

export const runFirstLaunch = async (app, visitState) => {
  await failNextManifestRequest(app.page);
  await app.openApp();
  await visitState('home-data-needed', 'Game data needed');

  const bundleRoute = new Promise((resolve) => app.page.route('**/bundles/*', resolve));
  await app.tapControl('Retry');
  await visitState('home-updating', 'Updating to patch');

  await (await bundleRoute).continue();
  await visitState('home-first-launch', 'One clear pick');
};

export const runDataUpdate = async (app, visitState) => {
  await app.openApp();
  await app.tapControl(/^Settings/);
  await visitState('settings-updated', 'Updated to patch');
  await visitState('settings-about', 'Read the terms');

  await failNextManifestRequest(app.page);
  await app.tapControl(/^Check for data update/);
  await visitState('settings-update-failed', 'Update failed');

  await app.tapControl('Back');
  await visitState('home-using-old-data', 'Using patch');
};

export const runStartupFailure = async (app, visitState) => {
  // Without a Worker, the browser build of expo-sqlite cannot open the database.
  await app.page.addInitScript(() => delete window.Worker);
  await app.openApp();
  await app.tapControl('Close dev tools');
  await visitState('error-boundary', 'Something went wrong');
};
