import { screen } from '@testing-library/react-native';
import { getActiveMatch } from '../../src/database/matches';
import { ALLY_NAMES } from '../factories/bundle';
import { createRoster } from '../factories/roster';
import { UNMARKED_ROUND } from '../factories/storedMatch';
import { failWritesDuring } from '../support/database';
import { device, pressHardwareBack, suspendNextCall } from '../support/device';
import {
  getButton,
  getScreenTitle,
  getTopPick,
  listTexts,
  OFFER_TITLES,
  openLoadingScan,
  openMatchHub,
  scanLoadingScreen,
  scanOffer,
  selectFromList,
  startMatchAs,
  submitQuery,
  tapControl,
} from '../support/player';

const openConfirmChampions = async (topLabels, bottomLabels) => {
  await openLoadingScan();
  await scanLoadingScreen(topLabels, bottomLabels);
};

describe('the loading-screen scan', () => {
  it('stays open for another photo when it finds no name', async () => {
    await openLoadingScan();

    await tapControl('Take photo');

    expect(screen.getByText(/No names found/)).toBeOnTheScreen();
    expect(getButton('Take photo')).toBeEnabled();
  });

  it('shows that it is reading until the names are recognized', async () => {
    const finishRead = suspendNextCall(device.textRecognizer, 'recognize');
    await openConfirmChampions();
    expect(screen.getByText('Reading the names…')).toBeOnTheScreen();

    await finishRead();

    expect(getScreenTitle()).toBe('Confirm champions');
  });

  it('reports a failed capture and accepts the next photo', async () => {
    device.camera.captureFrame.mockRejectedValueOnce(new Error('Timeout'));
    await openConfirmChampions();
    expect(screen.getByText(/Couldn't read that photo/)).toBeOnTheScreen();

    await tapControl('Take photo');

    expect(getScreenTitle()).toBe('Confirm champions');
  });

  it('replaces the lineup on Rescan', async () => {
    await openConfirmChampions(['Ahri', null, 'Jinx', 'Thresh', 'Zed']);

    await tapControl('Rescan');
    await scanLoadingScreen();

    expect(getButton('Change Garen')).toBeOnTheScreen();
  });
});

describe('Confirm Champions', () => {
  it('enables Start once a portrait marks the player', async () => {
    await openConfirmChampions();
    expect(getButton('Start')).toBeDisabled();

    await tapControl('I am Lux', 'radio');

    expect(getButton('Start')).toBeEnabled();
    expect(listTexts(/^(Your team|Opponents)$/)).toEqual(['Opponents', 'Your team']);
  });

  it('shows "?" for an unread slot and keeps Start disabled', async () => {
    await openConfirmChampions(['Ahri', null, 'Jinx', 'Thresh', 'Zed']);

    await tapControl('I am Jinx', 'radio');

    expect(getButton('Add champion 2')).toHaveTextContent(/\?/);
    expect(getButton('Start')).toBeDisabled();
  });

  it('advances the list to the next "?" and closes it after the last', async () => {
    await openConfirmChampions(['Ahri', null, 'Jinx', 'Thresh', 'Zed'], ['Malphite', 'Sion', 'Leona', null, 'Soraka']);

    await tapControl('Add champion 9');
    await selectFromList(['Lux', 'Garen']);
    expect(screen.queryByText('Choose a champion')).toBeNull();

    await startMatchAs('Jinx');
    expect(await getActiveMatch(device.database)).toMatchObject(createRoster());
  });

  it.each([
    ['kaisa', "Kai'Sa"],
    ['mundo', 'Dr. Mundo'],
    [' MF ', 'Miss Fortune'],
  ])('fixes a name by searching for "%s"', async (query, expectedName) => {
    await openConfirmChampions();

    await tapControl('Change Zed');
    await submitQuery(query);

    expect(getButton(`Change ${expectedName}`)).toBeOnTheScreen();
  });

  it("closes only the list on Android's back button, and keeps the champions entered so far", async () => {
    await openConfirmChampions(['Ahri', null, 'Jinx', null, 'Zed']);
    await tapControl('Add champion 2');
    await selectFromList(['Garen']);

    await pressHardwareBack();

    expect(screen.queryByText('Choose a champion')).toBeNull();
    expect(getButton('Change Garen')).toBeOnTheScreen();
  });

  it('says so when a search matches no champion', async () => {
    await openConfirmChampions();

    await tapControl('Change Zed');
    await submitQuery('qqqqq');

    expect(screen.getByText('No match')).toBeOnTheScreen();
  });

  it('withdraws Retry after an edit, so that a failed Start cannot store the earlier lineup', async () => {
    await openConfirmChampions();
    await failWritesDuring(device.database, () => startMatchAs('Jinx'));
    expect(getButton('Retry')).toBeOnTheScreen();

    await tapControl('I am Lux', 'radio');

    expect(screen.queryByText('Retry')).toBeNull();
  });

  it('allows the same champion on both teams', async () => {
    await openConfirmChampions(ALLY_NAMES, ['Malphite', 'Sion', 'Leona', 'Lux', 'Ahri']);

    await startMatchAs('Jinx');

    expect(await getActiveMatch(device.database)).toMatchObject({
      allyIds: ['ahri', 'garen', 'thresh', 'zed'],
      enemyIds: ['malphite', 'sion', 'leona', 'lux', 'ahri'],
    });
  });

  it.each([
    ['Cancel', 'Confirm champions'],
    ['Discard', 'Snappick'],
  ])('asks before Back loses an entered champion, and %s leads to "%s"', async (answer, expectedTitle) => {
    await openConfirmChampions();
    await tapControl('Change Zed');
    await submitQuery('kaisa');

    await pressHardwareBack();
    await tapControl(answer);

    expect(getScreenTitle()).toBe(expectedTitle);
  });
});

describe('editing the roster after Start', () => {
  beforeEach(async () => {
    await openMatchHub({ rounds: [UNMARKED_ROUND] });
    await tapControl('Edit champions');
    await tapControl('I am Lux', 'radio');
  });

  it('keeps the scores of stored rounds', async () => {
    await tapControl('Save');

    await tapControl(/Round 1/);

    expect(getTopPick()).toHaveAccessibleName(/Deft, Middle card, 70 of 100/);
  });

  it.each([
    ['the next offer', ['Goredrink', 'Giant Slayer', 'Dual Wield'], 'Round 2'],
    ['a second scan of the same offer', OFFER_TITLES, 'Round 1'],
  ])('scores %s for the new champion', async (_, titles, expectedTitle) => {
    await tapControl('Save');

    await scanOffer(titles);

    expect(getScreenTitle()).toBe(expectedTitle);
    expect(screen.getByText('No data for Lux yet.')).toBeOnTheScreen();
  });

  it('asks before Back loses the change', async () => {
    await pressHardwareBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
