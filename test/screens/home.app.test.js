import { screen } from '@testing-library/react-native';
import { getActiveMatch } from '../../src/database/matches';
import { createBundle } from '../factories/bundle';
import { ACTIVE_MATCH, FOLLOWED_ROUND } from '../factories/storedMatch';
import { advanceTime, device, launchApp, publishBundle, relaunchApp, runUntilIdle } from '../support/device';
import {
  endMatch,
  getButton,
  getTopPick,
  listGames,
  listTexts,
  openHome,
  playFirstRound,
  scanLoadingScreen,
  scanOffer,
  startMatchAs,
  tapControl,
} from '../support/player';

const HOUR_MS = 3_600_000;

describe('game data', () => {
  it('recovers from an offline first launch on Retry', async () => {
    device.dataHost.setOffline(true);
    await launchApp();
    device.dataHost.setOffline(false);

    await tapControl('Retry');

    expect(getButton('New match')).toBeEnabled();
  });

  it('opens on the stored data without waiting for the network', async () => {
    await launchApp();
    device.dataHost.holdResponses();

    await relaunchApp();

    expect(screen.getByText('Patch 26.24')).toBeOnTheScreen();
    expect(getButton('New match')).toBeEnabled();
  });

  it('shows "Updating to patch X…" until the new patch is applied', async () => {
    await launchApp();
    publishBundle({ version: '26.25' });
    const releaseResponses = device.dataHost.holdResponses('/bundles');

    await relaunchApp();
    expect(listTexts(/patch/i)).toEqual(['Patch 26.24', 'Updating to patch 26.25…']);

    await runUntilIdle(releaseResponses);
    expect(listTexts(/patch/i)).toEqual(['Patch 26.25']);
  });

  it('applies a corrected bundle that has the same version', async () => {
    await openHome([ACTIVE_MATCH]);
    publishBundle({ baseScores: { zealot: 90 } });

    await relaunchApp();
    await tapControl('Resume match');
    await scanOffer();

    expect(getTopPick()).toHaveAccessibleName(/Zealot, Left card, 90 of 100/);
  });

  it.each([
    ['no connection', () => device.dataHost.setOffline(true)],
    ['status 500', () => device.dataHost.setErrorStatus(500)],
    ['a wrong checksum', () => device.dataHost.publish(createBundle(), { checksum: `sha256:${'0'.repeat(64)}` })],
    ['an unknown schemaVersion', () => publishBundle({ version: '26.25', schemaVersion: 99 })],
    ['a full disk', () => jest.spyOn(device.bundleStore, 'writeFile').mockRejectedValue(new Error('ENOSPC'))],
  ])('keeps the old data and the history after an update fails with %s', async (_, injectFault) => {
    await openHome([{ result: 'win', rounds: [FOLLOWED_ROUND] }]);
    publishBundle({ version: '26.25' });
    injectFault();

    await relaunchApp();

    expect(screen.getByText('Using patch 26.24 data')).toBeOnTheScreen();
    expect(listGames()).toEqual(['Jinx, Win, Today · followed top pick 1/1']);
  });

  it('plays a whole match offline', async () => {
    await launchApp();
    device.dataHost.setOffline(true);
    await relaunchApp();

    await playFirstRound();
    await endMatch('Loss');

    expect(listGames()).toEqual(['Jinx, Loss, Today · followed top pick 1/1']);
  });
});

describe('an unfinished match', () => {
  it('is shown with its champion and age', async () => {
    await openHome([{ createdAt: Date.now() - HOUR_MS / 4 }]);

    expect(listTexts(/in progress|ago|Jinx/)).toEqual(['Match in progress', '15 min ago', 'Jinx']);
  });

  it('is offered for closing once it is older than 2 hours', async () => {
    await openHome([{ createdAt: Date.now() - 2 * HOUR_MS + 10_000 }]);
    expect(screen.queryByText('Close match')).toBeNull();

    await advanceTime(30_000);
    await tapControl('Close match');
    await tapControl('Loss');

    expect(listGames()).toEqual(['Jinx, Loss, Today · no picks marked']);
  });

  it('can be resumed from New match', async () => {
    await openHome([ACTIVE_MATCH]);

    await tapControl('New match');
    await tapControl('Resume it');

    expect(getButton('Scan augments')).toBeEnabled();
  });

  it('can be ended from New match, which continues to the loading-screen scan', async () => {
    await openHome([ACTIVE_MATCH]);

    await tapControl('New match');
    await tapControl('End it and start a new one');
    await tapControl('Loss');
    await scanLoadingScreen();
    await startMatchAs('Lux');

    expect(await getActiveMatch(device.database)).toMatchObject({ myChampionId: 'lux' });
  });
});

it('lists the three most recent games', async () => {
  const championIds = ['ahri', 'garen', 'lux', 'zed'];

  await openHome(championIds.map((myChampionId, index) => ({ myChampionId, createdAt: index, result: 'win' })));

  expect(listTexts(/^(Ahri|Garen|Lux|Zed)$/)).toEqual(['Zed', 'Lux', 'Garen']);
});

it('opens a recent game, and drops it from the list once it is deleted', async () => {
  await openHome([{ result: 'win' }]);

  await tapControl(/^Jinx, Win/);
  await tapControl('Delete match');
  await tapControl('Delete');

  expect(getButton('History, 0 games')).toBeOnTheScreen();
  expect(listGames()).toEqual([]);
});

it('says that the publisher does not endorse the app', async () => {
  await launchApp();

  expect(screen.getByText(/Not endorsed by Riot Games/)).toBeOnTheScreen();
});
