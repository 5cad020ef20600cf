import { fireEvent, screen } from '@testing-library/react-native';
import { ALLY_NAMES, ENEMY_NAMES } from '../factories/bundle';
import { createLoadingLines, createOfferLines } from '../factories/scanLines';
import { seedMatch, seedMatches, UNMARKED_ROUND } from '../factories/storedMatch';
import { advanceTime, device, launchApp, runUntilIdle } from './device';

const READ_INTERVAL_MS = 500;

/** The offer of a seeded round. For Jinx it scores 40, 70 and 60. */
export const OFFER_TITLES = ['Zealot', 'Deft', 'Erosion'];

export const getButton = (name) => screen.getByRole('button', { name });

const listLabels = (role, name) =>
  screen.queryAllByRole(role, { name }).map((element) => element.props.accessibilityLabel);

export const listPickCards = () => listLabels('radio');

export const getTopPick = () => screen.getByRole('radio', { name: /^Top pick/ });

export const listOfferSlots = () => listLabels('tab', / card: /);

export const listGames = () => listLabels('button', /, (Win|Loss), /);

const getTextContent = (node) => (typeof node === 'string' ? node : node.children.map(getTextContent).join(''));

/** Lists the visible texts that match `pattern`, in reading order. */
export const listTexts = (pattern) => screen.queryAllByText(pattern).map(getTextContent);

export const getScreenTitle = () => getTextContent(screen.getAllByRole('heading')[0]);

/** Like a real tap, it does not await a promise that the handler returns. */
export const tapControl = (name, role = 'button') =>
  runUntilIdle(() => {
    fireEvent.press(screen.getByRole(role, { name }));
  });

/** Both taps arrive before the app renders again. */
export const doubleTapControl = (name) =>
  runUntilIdle(() => {
    const button = getButton(name);
    fireEvent.press(button);
    fireEvent.press(button);
  });

export const tapPickCard = (title) => tapControl(new RegExp(`: ${title},`), 'radio');

const getSearchField = () => screen.getByLabelText(/^Search /);

export const typeQuery = (query) => runUntilIdle(() => fireEvent.changeText(getSearchField(), query));

export const submitQuery = async (query) => {
  await typeQuery(query);
  await runUntilIdle(() => fireEvent(getSearchField(), 'submitEditing'));
};

export const selectFromList = async (names) => {
  for (const name of names) {
    await typeQuery(name);
    await runUntilIdle(() => fireEvent.press(screen.getByLabelText(name)));
  }
};

export const enterOffer = async (titles) => {
  await selectFromList(titles);
  await tapControl('Show pick');
};

/** Puts the cards in front of the running camera for one read. A null title is unreadable. */
export const showCards = async (titles) => {
  device.textRecognizer.setLines(createOfferLines(titles));
  await advanceTime(READ_INTERVAL_MS);
};

export const scanOffer = (titles = OFFER_TITLES, buttonName = 'Scan augments') => {
  device.textRecognizer.setLines(createOfferLines(titles));
  return tapControl(buttonName);
};

export const scanReroll = (titles) => scanOffer(titles, 'Rerolled');

export const scanLoadingScreen = (topLabels = ALLY_NAMES, bottomLabels = ENEMY_NAMES) => {
  device.textRecognizer.setLines(createLoadingLines(topLabels, bottomLabels));
  return tapControl('Take photo');
};

export const startMatchAs = async (championName) => {
  await tapControl(`I am ${championName}`, 'radio');
  await tapControl('Start');
};

/** From Home: scans the loading screen and an offer, takes the top pick and returns to Match Hub. */
export const playFirstRound = async () => {
  await tapControl('New match');
  await scanLoadingScreen();
  await startMatchAs('Jinx');
  await scanOffer();
  await tapPickCard('Deft');
  device.textRecognizer.setLines([]);
  await tapControl('Done');
};

export const endMatch = async (buttonName) => {
  await tapControl('End match');
  await tapControl(buttonName);
};

// Each function below seeds the database, launches the app and navigates from Home.

export const openLoadingScan = async () => {
  await launchApp();
  await tapControl('New match');
};

export const openMatchHub = async (match) => {
  await seedMatch(device.database, match);
  await launchApp();
  await tapControl('Resume match');
};

export const openAugmentScan = async () => {
  await openMatchHub();
  await tapControl('Scan augments');
};

export const openPickResult = async (round = UNMARKED_ROUND) => {
  await openMatchHub({ rounds: [round] });
  await tapControl(/Round 1/);
};

export const openHome = async (matches = []) => {
  await seedMatches(device.database, matches);
  await launchApp();
};

export const openHistory = async (matches) => {
  await openHome(matches);
  await tapControl(/^History/);
};

export const openMatchDetail = async (match) => {
  await openHistory([match]);
  await tapControl(listGames()[0]);
};

export const openSettings = async (matches) => {
  await openHome(matches);
  await tapControl(/^Settings/);
};
