import { screen } from '@testing-library/react-native';
import { updateAnalyticsEnabled } from '../../src/database/flags';
import { getActiveMatch } from '../../src/database/matches';
import { FOLLOWED_ROUND } from '../factories/storedMatch';
import { countRows, failWritesDuring } from '../support/database';
import { device } from '../support/device';
import {
  endMatch,
  enterOffer,
  getButton,
  getTopPick,
  listGames,
  openHistory,
  openHome,
  openLoadingScan,
  openMatchDetail,
  openMatchHub,
  openPickResult,
  openSettings,
  scanLoadingScreen,
  scanOffer,
  scanReroll,
  startMatchAs,
  tapControl,
  tapPickCard,
} from '../support/player';

const SAVE_ERROR = /Couldn't save/;

describe('a failed write is reported, and Retry completes', () => {
  const failWrite = async (action) => {
    await failWritesDuring(device.database, action);
    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
  };

  const failAndRetry = async (action) => {
    await failWrite(action);
    await tapControl('Retry');
    expect(screen.queryByText(SAVE_ERROR)).toBeNull();
  };

  it('a new match', async () => {
    await openLoadingScan();
    await scanLoadingScreen();

    await failAndRetry(() => startMatchAs('Jinx'));

    expect(getButton('Scan augments')).toBeEnabled();
  });

  it('a roster edit', async () => {
    await openMatchHub();
    await tapControl('Edit champions');
    await tapControl('I am Lux', 'radio');

    await failAndRetry(() => tapControl('Save'));

    expect(await getActiveMatch(device.database)).toMatchObject({ myChampionId: 'lux' });
  });

  it('a scanned offer', async () => {
    await openMatchHub();

    await failAndRetry(scanOffer);

    expect(getTopPick()).toHaveAccessibleName(/Deft/);
  });

  it('a reroll', async () => {
    await openPickResult();

    await failAndRetry(() => scanReroll(['Goredrink', 'Deft', 'Erosion']));

    expect(getTopPick()).toHaveAccessibleName(/Goredrink/);
  });

  it('a correction', async () => {
    await openPickResult();
    await tapControl('Fix a misread card');

    await failAndRetry(() => enterOffer(['Goredrink']));

    expect(getTopPick()).toHaveAccessibleName(/Goredrink/);
  });

  it('a choice', async () => {
    await openPickResult();

    await failAndRetry(() => tapPickCard('Deft'));

    expect(getTopPick()).toBeChecked();
  });

  it('no choice of a card that a correction has since removed', async () => {
    await openPickResult();

    await failWrite(() => tapPickCard('Zealot'));
    await tapControl('Fix a misread card');
    await enterOffer(['Goredrink']);
    await tapControl('Retry');
    await tapControl('Done');

    expect(getButton('Round 1 · Pick not marked')).toBeOnTheScreen();
  });

  it('a win, and then the answer to the help prompt', async () => {
    await openMatchHub({ rounds: [FOLLOWED_ROUND] });

    await failAndRetry(() => endMatch('Win'));
    await failAndRetry(() => tapControl('Yes'));

    expect(listGames()).toEqual(['Jinx, Win, Today · followed top pick 1/1']);
  });

  it('a discard', async () => {
    await openMatchHub();
    await endMatch('Discard match');

    await failAndRetry(() => tapControl('Discard'));

    expect(await countRows(device.database, 'matches')).toBe(0);
  });

  it('a deletion', async () => {
    await openMatchDetail({ result: 'win' });
    await tapControl('Delete match');

    await failAndRetry(() => tapControl('Delete'));

    expect(screen.getByText('No games yet — start a match')).toBeOnTheScreen();
  });

  it('a result edit, and not the deletion that failed before it', async () => {
    await openMatchDetail({ result: 'win' });
    await tapControl('Delete match');
    await failWrite(() => tapControl('Delete'));

    await failAndRetry(() => tapControl('Loss', 'tab'));

    expect(screen.getByRole('tab', { name: 'Loss' })).toBeSelected();
  });

  it('clearing the history', async () => {
    await openSettings([{ result: 'win' }]);
    await tapControl(/Clear history/);

    await failAndRetry(() => tapControl('Delete all games'));

    expect(await countRows(device.database, 'matches')).toBe(0);
  });

  it('the analytics toggle', async () => {
    await openSettings();

    await failAndRetry(() => tapControl(/Share usage data/, 'switch'));

    expect(screen.getByRole('switch')).toBeChecked();
  });
});

describe('the error boundary recovers on Try again from', () => {
  const error = new Error('disk I/O error');

  const recoverFromError = async () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    // React logs each error that a boundary catches.
    expect(console.error.mock.calls).toEqual([expect.arrayContaining([error])]);
    console.error.mockClear();
    await tapControl('Try again');
  };

  it('a database that fails to open twice', async () => {
    device.openDatabase.mockRejectedValueOnce(error).mockRejectedValueOnce(error);
    await openHome([{ result: 'win' }]);

    await recoverFromError();
    await recoverFromError();

    expect(getButton('History, 1 game')).toBeOnTheScreen();
  });

  it('a failed read of History', async () => {
    await openHistory([{ result: 'win' }]);
    jest.spyOn(device.database, 'getAllAsync').mockRejectedValueOnce(error);
    await tapControl('Followed', 'tab');

    await recoverFromError();

    expect(getButton('History, 1 game')).toBeOnTheScreen();
  });

  it('a failed read after a write, which is kept', async () => {
    await openPickResult();
    jest.spyOn(device.database, 'getAllAsync').mockRejectedValueOnce(error);
    await tapPickCard('Deft');

    await recoverFromError();
    await tapControl('Resume match');

    expect(getButton('Round 1 · Followed top pick')).toBeOnTheScreen();
  });

  it('a failed read of the analytics flag after it was turned off, and posts nothing more', async () => {
    await updateAnalyticsEnabled(device.database, true);
    await openSettings();
    jest.spyOn(device.database, 'getFirstAsync').mockRejectedValueOnce(error);
    await tapControl(/Share usage data/, 'switch');

    await recoverFromError();

    expect(getButton('New match')).toBeEnabled();
    expect(device.dataHost.events).toEqual([{ event: 'app_opened', props: {} }]);
  });
});
