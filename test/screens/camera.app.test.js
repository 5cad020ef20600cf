import { screen } from '@testing-library/react-native';
import { getActiveMatch } from '../../src/database/matches';
import { countRows } from '../support/database';
import { advanceTime, device, runUntilIdle, setAppState, suspendNextCall } from '../support/device';
import {
  enterOffer,
  getButton,
  getScreenTitle,
  getTopPick,
  OFFER_TITLES,
  openAugmentScan,
  openLoadingScan,
  openMatchHub,
  scanOffer,
  showCards,
  tapControl,
} from '../support/player';

const CAMERA_FAILURE_TITLE = "Can't use the camera";

describe('the permission gate', () => {
  it('explains that frames are never stored before it asks', async () => {
    device.camera.setPermission('undetermined');

    await openLoadingScan();

    expect(screen.getByText(/never stored/)).toBeOnTheScreen();
    expect(device.camera.requestPermission).not.toHaveBeenCalled();
  });

  it('starts the scan after a grant that arrives while the system dialog keeps the app inactive', async () => {
    device.camera.setPermission('undetermined');
    await openAugmentScan();

    await tapControl('Continue');
    await setAppState('inactive');
    await runUntilIdle(() => device.camera.setPermission('granted'));
    await setAppState('active');
    await showCards(OFFER_TITLES);

    expect(device.camera.requestPermission).toHaveBeenCalledTimes(1);
    expect(getTopPick()).toBeOnTheScreen();
  });

  it('notices a grant on return from the system settings, however long it was shown', async () => {
    device.camera.setPermission('denied');
    await openLoadingScan();
    await advanceTime(15_000);

    await runUntilIdle(() => device.camera.setPermission('granted'));

    expect(getButton('Take photo')).toBeEnabled();
  });

  it('is skipped for a round and its reroll once the camera is denied', async () => {
    device.camera.setPermission('denied');
    await openMatchHub();

    await tapControl('Choose augments');
    await enterOffer(OFFER_TITLES);
    await tapControl('Rerolled');
    await enterOffer(['Goredrink']);

    expect(await getActiveMatch(device.database)).toMatchObject({
      rounds: [{ offered: ['goredrink', 'deft', 'erosion'], supersededOffers: [['zealot', 'deft', 'erosion']] }],
    });
  });
});

describe('starting', () => {
  it('keeps the shutter disabled until the camera is ready', async () => {
    device.camera.startResult = 'none';

    await openLoadingScan();

    expect(getButton('Take photo')).toBeDisabled();
  });

  it('disables the shutter after the background until the camera has restarted', async () => {
    await openLoadingScan();
    device.camera.startResult = 'none';

    await setAppState('background');
    await setAppState('active');

    expect(getButton('Take photo')).toBeDisabled();
  });

  it('reports a camera error and restarts on Try again', async () => {
    device.camera.startResult = 'error';
    await openLoadingScan();
    expect(screen.getByText(CAMERA_FAILURE_TITLE)).toBeOnTheScreen();

    device.camera.startResult = 'ready';
    await tapControl('Try again');

    expect(getButton('Take photo')).toBeEnabled();
  });

  it('restarts a failed camera on return from the background', async () => {
    device.camera.startResult = 'error';
    await openLoadingScan();

    await setAppState('background');
    device.camera.startResult = 'ready';
    await setAppState('active');

    expect(getButton('Take photo')).toBeEnabled();
  });

  it('reports a camera that has neither started nor failed after 8 seconds', async () => {
    device.camera.startResult = 'none';
    await openAugmentScan();

    await advanceTime(8000);

    expect(screen.getByText(CAMERA_FAILURE_TITLE)).toBeOnTheScreen();
    expect(device.camera.captureFrame).not.toHaveBeenCalled();
  });
});

describe('stopping', () => {
  it.each([
    ['in the background', () => setAppState('background')],
    ['when the player goes back', () => tapControl('Back')],
    ['when the offer is read', () => showCards(OFFER_TITLES)],
  ])('stops the camera and the reads %s', async (_, leaveScan) => {
    await openAugmentScan();
    expect(device.camera.isRunning).toBe(true);

    await leaveScan();
    device.camera.captureFrame.mockClear();
    await advanceTime(2000);

    expect(device.camera.isRunning).toBe(false);
    expect(device.camera.captureFrame).not.toHaveBeenCalled();
  });

  it.each([
    ['reports a new start', 'ready'],
    ['had no time to stop and reports nothing', 'none'],
  ])('resumes the scan in the foreground when the camera %s', async (_, startResult) => {
    await openAugmentScan();
    device.camera.startResult = startResult;

    await setAppState('background');
    await setAppState('active');
    await showCards(OFFER_TITLES);

    expect(getTopPick()).toBeOnTheScreen();
  });

  it('drops the readings from before the background, since those cards can have been rerolled', async () => {
    await openAugmentScan();
    await showCards(['Zealot', 'Deft', null]);

    await setAppState('background');
    await showCards([null, 'Deft', 'Erosion']);
    await setAppState('active');

    expect(screen.getByText('2 of 3 read')).toBeOnTheScreen();
  });

  it('ignores a read that finishes after the player has gone back', async () => {
    await openMatchHub();
    const finishRead = suspendNextCall(device.textRecognizer, 'recognize');
    await scanOffer();

    await tapControl('Back');
    await finishRead();

    expect(getScreenTitle()).toBe('Match');
    expect(await countRows(device.database, 'rounds')).toBe(0);
  });
});

describe('failed reads', () => {
  it('tolerates two in a row, repeatedly', async () => {
    const failTwoReads = async () => {
      device.camera.captureFrame.mockRejectedValueOnce(new Error('Timeout'));
      device.textRecognizer.recognize.mockRejectedValueOnce(new Error('Undecodable image'));
      await advanceTime(1500);
    };
    await openAugmentScan();

    await failTwoReads();
    await failTwoReads();
    await showCards(OFFER_TITLES);

    expect(getTopPick()).toBeOnTheScreen();
  });

  it('reports three in a row and scans again on Try again', async () => {
    const error = new Error('Timeout');
    device.camera.captureFrame.mockRejectedValueOnce(error).mockRejectedValueOnce(error).mockRejectedValueOnce(error);
    await openAugmentScan();

    await advanceTime(1000);
    expect(screen.getByText(CAMERA_FAILURE_TITLE)).toBeOnTheScreen();

    await scanOffer(OFFER_TITLES, 'Try again');
    expect(getTopPick()).toBeOnTheScreen();
  });
});
