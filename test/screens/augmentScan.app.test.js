import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { createId } from '../factories/bundle';
import { FOLLOWED_ROUND } from '../factories/storedMatch';
import { countRows } from '../support/database';
import { advanceTime, device, setAppState, suspendNextCall } from '../support/device';
import {
  enterOffer,
  getScreenTitle,
  getTopPick,
  listOfferSlots,
  listPickCards,
  listTexts,
  OFFER_TITLES,
  openAugmentScan,
  openMatchHub,
  openPickResult,
  scanOffer,
  scanReroll,
  showCards,
  tapControl,
} from '../support/player';

const HINT = 'Hold steady, include all three cards';
const FOUR_CARD_TITLES = ['Zealot', 'Deft', 'Erosion', 'Goredrink'];

const countHighlights = () => screen.queryAllByTestId('card-highlight').length;

describe('the read loop', () => {
  it('reads the stream as soon as the camera is ready, then twice a second', async () => {
    await openAugmentScan();
    expect(device.camera.captureFrame.mock.calls).toEqual([['stream']]);

    await advanceTime(3000);

    expect(device.camera.captureFrame).toHaveBeenCalledTimes(7);
  });

  it('keeps one read in flight, and follows a slow read with no delay', async () => {
    const finishRead = suspendNextCall(device.textRecognizer, 'recognize');
    await openAugmentScan();

    await advanceTime(2000);
    expect(device.camera.captureFrame).toHaveBeenCalledTimes(1);

    await finishRead();
    expect(device.camera.captureFrame).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['no text', []],
    ['the same two cards', ['Zealot', 'Deft', null]],
  ])('renders nothing for further frames with %s', async (_, titles) => {
    await openAugmentScan();
    await showCards(titles);
    device.renderCount = 0;

    await advanceTime(3000);

    expect(device.renderCount).toBe(0);
  });

  it('stores one round and plays one haptic for a complete offer', async () => {
    await openAugmentScan();
    const finishWrite = suspendNextCall(device.database, 'runAsync');

    await showCards(OFFER_TITLES);
    await advanceTime(2000);
    await finishWrite();

    expect(await countRows(device.database, 'rounds')).toBe(1);
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });
});

describe('a partly read offer', () => {
  beforeEach(() => openAugmentScan());

  it('highlights and names each card as it is read', async () => {
    await showCards(['Zealot', null, null]);
    expect(countHighlights()).toBe(1);

    await showCards(['Zealot', 'Deft', null]);
    expect(countHighlights()).toBe(2);
    expect(listTexts(/Zealot|Deft|Reading/)).toEqual(['Zealot', 'Deft', 'Reading…']);
  });

  it('removes the highlights when the cards leave the frame', async () => {
    await showCards(['Zealot', 'Deft', null]);

    await showCards([]);

    expect(countHighlights()).toBe(0);
  });

  it('shows the hint after 8 seconds and keeps scanning', async () => {
    await showCards(['Zealot', 'Deft', null]);
    await advanceTime(7400);
    expect(screen.queryByText(HINT)).toBeNull();

    await advanceTime(100);
    expect(screen.getByText(HINT)).toBeOnTheScreen();

    await showCards(OFFER_TITLES);
    expect(getTopPick()).toBeOnTheScreen();
  });

  it('does not count time in the background toward the hint', async () => {
    await setAppState('background');
    await advanceTime(9000);

    await setAppState('active');

    expect(screen.queryByText(HINT)).toBeNull();
  });

  it('prefills manual selection, which needs only the unread card', async () => {
    await showCards(['Zealot', 'Deft', null]);

    await tapControl('Choose by hand');
    expect(listOfferSlots()).toEqual(['Left card: Zealot', 'Middle card: Deft', 'Right card: empty']);

    await enterOffer(['Goredrink']);
    expect(getTopPick()).toHaveAccessibleName(/Goredrink, Right card/);
  });

  it('prefills manual selection after the phone was lowered', async () => {
    await showCards(['Zealot', 'Deft', null]);
    await showCards([]);
    await advanceTime(5000);

    await tapControl('Choose by hand');

    expect(listOfferSlots()).toEqual(['Left card: Zealot', 'Middle card: Deft', 'Right card: empty']);
  });

  it('can return from manual selection to the scan', async () => {
    await tapControl('Choose by hand');

    await scanOffer(OFFER_TITLES, 'Scan instead');

    expect(getTopPick()).toBeOnTheScreen();
  });

  it('rejects an augment that is read twice and keeps scanning', async () => {
    await showCards(['Deft', 'Deft', 'Erosion']);
    expect(screen.getByText('1 of 3 read')).toBeOnTheScreen();

    await showCards(['Zealot', 'Deft', 'Erosion']);
    expect(listPickCards()).toHaveLength(3);
  });

  it('completes across frames while glare moves over the cards', async () => {
    await showCards(['Zealot', 'Deft', null]);

    await showCards([null, 'Deft', 'Erosion']);

    expect(listPickCards()).toHaveLength(3);
  });

  it('waits for the fourth card of a four-card offer', async () => {
    await showCards(['Zealot', 'Deft', 'Erosion', null]);
    expect(screen.getByText('3 of 4 read')).toBeOnTheScreen();

    await showCards(FOUR_CARD_TITLES);
    expect(listPickCards()).toHaveLength(4);
    expect(getTopPick()).toHaveAccessibleName(/Goredrink, Far right card/);
  });
});

describe('a reroll', () => {
  it('waits without the hint while the cards are unchanged, then ranks the new card', async () => {
    await openPickResult();

    await scanReroll(OFFER_TITLES);
    await advanceTime(9000);
    expect(screen.getByText(/Waiting for new/)).toBeOnTheScreen();

    await showCards(['Goredrink', 'Deft', 'Erosion']);
    expect(getScreenTitle()).toBe('Round 1');
    expect(getTopPick()).toHaveAccessibleName(/Goredrink, Left card/);
  });

  it('does not fill an unread card with its reading from before the reroll', async () => {
    await openPickResult();
    await scanReroll([null, 'Deft', 'Erosion']);

    await showCards(['Goredrink', 'Deft', null]);

    expect(screen.getByText('2 of 3 read')).toBeOnTheScreen();
  });

  it('shows that a card is missing when a four-card offer is cropped to three', async () => {
    await openPickResult({ offered: FOUR_CARD_TITLES.map(createId) });

    await scanReroll(['Giant Slayer', 'Deft', 'Erosion']);

    expect(screen.getByText('3 of 4 read')).toBeOnTheScreen();
  });

  it('keeps the round and its choice when the player backs out', async () => {
    await openPickResult(FOLLOWED_ROUND);
    await scanReroll(['Goredrink', 'Deft', null]);

    await tapControl('Back');

    expect(getTopPick()).toBeChecked();
    expect(await countRows(device.database, 'rounds')).toBe(1);
  });
});

it('reopens the stored round, with its choice, when the same offer is scanned again', async () => {
  await openMatchHub({ rounds: [FOLLOWED_ROUND] });

  await scanOffer(OFFER_TITLES);

  expect(getScreenTitle()).toBe('Round 1');
  expect(getTopPick()).toBeChecked();
});

it('scans a fifth round', async () => {
  await openMatchHub({ rounds: Array(4).fill(FOLLOWED_ROUND) });

  await scanOffer(['Goredrink', 'Giant Slayer', 'Dual Wield']);

  expect(getScreenTitle()).toBe('Round 5');
  expect(listPickCards()).toHaveLength(3);
});
