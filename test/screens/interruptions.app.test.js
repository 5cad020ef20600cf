import { screen } from '@testing-library/react-native';
import { FOLLOWED_ROUND } from '../factories/storedMatch';
import { countRows } from '../support/database';
import { device, launchApp, pressHardwareBack, relaunchApp, suspendNextCall } from '../support/device';
import {
  doubleTapControl,
  endMatch,
  enterOffer,
  getButton,
  getScreenTitle,
  listTexts,
  openLoadingScan,
  openMatchDetail,
  openMatchHub,
  openPickResult,
  playFirstRound,
  scanLoadingScreen,
  scanOffer,
  scanReroll,
  startMatchAs,
  tapControl,
} from '../support/player';

describe('termination', () => {
  it.each([
    ['Match Hub', []],
    ['Edit champions', ['Edit champions']],
    ['the augment scan', ['Scan augments']],
    ['manual selection', ['Scan augments', 'Choose by hand']],
    ['Pick Result', [/Round 1/]],
    ['a reroll scan', [/Round 1/, 'Rerolled']],
    ['a correction', [/Round 1/, 'Fix a misread card']],
    ['End match', ['End match']],
  ])('on %s resumes the match with its round and choice', async (_, buttonNames) => {
    await launchApp();
    await playFirstRound();
    for (const buttonName of buttonNames) await tapControl(buttonName);

    await relaunchApp();
    await tapControl('Resume match');

    expect(listTexts(/^Round \d/)).toEqual(['Round 1 · Followed top pick']);
  });

  it('on Confirm Champions leaves no partial match', async () => {
    await openLoadingScan();
    await scanLoadingScreen();

    await relaunchApp();

    expect(getButton('New match')).toBeEnabled();
    expect(await countRows(device.database, 'matches')).toBe(0);
  });
});

describe('a double tap', () => {
  it('on the shutter takes one photo', async () => {
    await openLoadingScan();

    await doubleTapControl('Take photo');

    expect(device.camera.captureFrame.mock.calls).toEqual([['photo']]);
  });

  it('on Start writes one match', async () => {
    await openLoadingScan();
    await scanLoadingScreen();
    await tapControl('I am Jinx', 'radio');
    const runAsync = jest.spyOn(device.database, 'runAsync');

    await doubleTapControl('Start');

    expect(runAsync).toHaveBeenCalledTimes(1);
    expect(getScreenTitle()).toBe('Match');
  });

  it('on Scan augments opens one scan', async () => {
    await openMatchHub();

    await doubleTapControl('Scan augments');
    await pressHardwareBack();

    expect(getScreenTitle()).toBe('Match');
  });

  it('on Win does not skip the help prompt', async () => {
    await openMatchHub({ rounds: [FOLLOWED_ROUND] });
    await tapControl('End match');

    await doubleTapControl('Win');

    expect(screen.getByText('Did the top pick help?')).toBeOnTheScreen();
  });

  it('on Delete writes once and goes back one screen', async () => {
    await openMatchDetail({ result: 'win' });
    await tapControl('Delete match');
    const runAsync = jest.spyOn(device.database, 'runAsync');

    await doubleTapControl('Delete');

    expect(runAsync).toHaveBeenCalledTimes(1);
    expect(getScreenTitle()).toBe('History');
  });
});

describe("Android's back button", () => {
  /** Presses Back until the app would exit, and lists the screens on the way. */
  const listBackStack = async () => {
    const titles = [];
    while (await pressHardwareBack()) titles.push(getScreenTitle());
    return titles;
  };

  it('skips the finished loading-screen scan', async () => {
    await openLoadingScan();
    await scanLoadingScreen();

    expect(await listBackStack()).toEqual(['Snappick']);
  });

  it('skips both scans and Confirm Champions after the first offer', async () => {
    await openLoadingScan();
    await scanLoadingScreen();
    await startMatchAs('Jinx');
    await scanOffer();

    expect(await listBackStack()).toEqual(['Match', 'Snappick']);
  });

  it('skips the reroll scan, manual selection and the superseded result', async () => {
    await openPickResult();
    await scanReroll(['Goredrink', 'Deft', 'Erosion']);
    await scanReroll(['Goredrink', 'Deft', null]);
    await tapControl('Choose by hand');
    await enterOffer(['Dual Wield']);

    expect(await listBackStack()).toEqual(['Match', 'Snappick']);
  });

  it('exits from Home after End match', async () => {
    await openMatchHub();
    await endMatch('Loss');

    expect(await listBackStack()).toEqual([]);
  });

  it.each([
    ['ended', ['Loss']],
    ['discarded', ['Discard match', 'Discard']],
  ])('does not stay on a match that was %s while the write was pending', async (_, buttonNames) => {
    await openMatchHub();
    const finishWrite = suspendNextCall(device.database, 'runAsync');
    for (const buttonName of ['End match', ...buttonNames]) await tapControl(buttonName);

    await pressHardwareBack();
    await finishWrite();

    expect(getScreenTitle()).toBe('Snappick');
  });
});
