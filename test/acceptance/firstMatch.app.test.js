import { screen } from '@testing-library/react-native';
import { getActiveMatch } from '../../src/database/matches';
import { ALLY_NAMES, ENEMY_NAMES } from '../factories/bundle';
import { createRoster } from '../factories/roster';
import { createLoadingLines } from '../factories/scanLines';
import { createFakeDatabase } from '../fakes/database';
import { device, launchApp } from '../support/device';
import {
  getButton,
  getScreenTitle,
  openLoadingScan,
  selectFromList,
  startMatchAs,
  tapControl,
} from '../support/player';

describe('a fresh install', () => {
  beforeEach(async () => {
    device.database = await createFakeDatabase();
  });

  it('downloads the patch, shows its label and has an empty History', async () => {
    await launchApp();
    expect(screen.getByText('Patch 26.24')).toBeOnTheScreen();

    await tapControl('History, 0 games');

    expect(screen.getByText('No games yet — start a match')).toBeOnTheScreen();
  });

  it('blocks with "Game data needed" and Retry when offline', async () => {
    device.dataHost.setOffline(true);

    await launchApp();

    expect(screen.getByText('Game data needed — connect once')).toBeOnTheScreen();
    expect(getButton('Retry')).toBeEnabled();
    expect(screen.queryByText('New match')).toBeNull();
  });
});

describe('with the camera permission denied', () => {
  beforeEach(async () => {
    device.camera.setPermission('denied');
    await openLoadingScan();
  });

  it('opens the system settings', async () => {
    await tapControl('Open Settings');

    expect(device.camera.openSettings).toHaveBeenCalledTimes(1);
  });

  it('starts a match from manually entered champions', async () => {
    await tapControl('Choose by hand');
    await tapControl('Add champion 1');
    await selectFromList([...ALLY_NAMES, ...ENEMY_NAMES]);
    await startMatchAs('Jinx');

    expect(getScreenTitle()).toBe('Match');
    expect(await getActiveMatch(device.database)).toMatchObject(createRoster());
  });
});

it.each([
  ['Jinx', ['malphite', 'sion', 'leona', 'lux', 'soraka']],
  ['Lux', ['ahri', 'garen', 'jinx', 'thresh', 'zed']],
])('makes the row opposite %s the opponents after a scan of ten printed names', async (championName, enemyIds) => {
  device.textRecognizer.setLines(
    createLoadingLines(ALLY_NAMES, ENEMY_NAMES, { topPlayerNames: [], bottomPlayerNames: [] }),
  );
  await openLoadingScan();

  await tapControl('Take photo');
  await startMatchAs(championName);

  expect(getButton('Scan augments')).toBeEnabled();
  expect(await getActiveMatch(device.database)).toMatchObject({ enemyIds, patch: '26.24', status: 'active' });
});
