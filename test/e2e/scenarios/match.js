import { getLongestNameOffer, getUnratedOffer, getWeakOffer } from './offers.js';

const LONG_NAME_ALLIES = ['Heimerdinger', 'Nunu & Willump', 'Ahri', 'Miss Fortune', "Kai'Sa"];
const LONG_NAME_ENEMIES = ['Mordekaiser', 'Aurelion Sol', 'Fiddlesticks', 'Dr. Mundo', 'Vi'];
const HEIMERDINGER_ID = '74';

export const runScannedMatch = async (app, visitState) => {
  await app.openApp();
  await app.tapControl('New match');
  await visitState('camera-permission', 'never stored');

  await app.tapControl('Continue');
  await visitState('loading-scan', 'Fit all ten');

  await app.tapControl('Take photo');
  await visitState('confirm-unselected', 'Which one is you?');

  await app.tapControl('I am Jinx', 'radio');
  await visitState('confirm-selected', 'Your team');

  await app.tapControl('Start');
  await visitState('hub-no-rounds', 'Against');

  await app.playRound();
  await app.tapControl('Scan augments');
  await visitState('pick', '#1 Top pick');

  await app.tapControl('Rerolled');
  await visitState('augment-scan-reroll', 'Waiting for new ones');

  await app.tapControl('Back');
  await app.tapControl(/^Rank 2/, 'radio');
  await visitState('pick-chosen', 'Your pick is saved');

  await app.tapControl('Done');
  await visitState('hub-rounds', 'Your own pick');

  await app.tapControl('Items', 'tab');
  await visitState('hub-items', 'swapped for enemy team');

  await app.tapControl('Best augments', 'tab');
  await visitState('hub-best-augments', 'Prismatic');

  await app.tapControl('Back');
  await visitState('home-active-match', 'Match in progress');

  await app.tapControl('New match');
  await visitState('home-match-open', 'You have a match open');

  await app.tapControl('End it and start a new one');
  await visitState('end-match', 'How did it go?');

  await app.tapControl('Win');
  await visitState('end-match-help-prompt', 'Did the top pick help?');
};

export const runManualMatch = async (app, visitState) => {
  await app.openApp();
  await app.setDevOption('Denied', 'tab');
  await app.tapControl('New match');
  await visitState('camera-denied', 'Camera access is off');

  await app.tapControl('Choose by hand');
  await visitState('confirm-empty', 'Top row');

  await app.tapControl('Add champion 1');
  await app.page.getByRole('textbox').fill('qqqq');
  await visitState('champion-search-no-match', 'No match');

  for (const name of LONG_NAME_ALLIES) await app.selectFromList(name);
  await visitState('champion-search', 'Bottom row · 1 of 5');

  for (const name of LONG_NAME_ENEMIES) await app.selectFromList(name);
  await app.tapControl('I am Heimerdinger', 'radio');
  await visitState('confirm-long-names', 'Heimerdinger');

  await app.tapControl('Back');
  await visitState('confirm-discard', 'Discard your changes?');

  await app.tapControl('Cancel');
  await app.tapControl('Start');
  await visitState('hub-long-names', 'Against');

  await app.tapControl('Choose augments');
  await visitState('manual-offer-empty', 'Add the cards');

  await app.enterOffer(getLongestNameOffer());
  await app.tapControl('Fix a misread card');
  await app.tapControl('Add a fourth card');
  await app.selectFromList('Stats on Stats on Stats!');
  await visitState('manual-offer-four-cards', 'Tap a card');

  await app.tapControl('Show pick');
  await visitState('pick-four-cards', '#1 Top pick');

  await app.tapControl('Done');
  await app.tapControl('Choose augments');
  await app.enterOffer(getWeakOffer(HEIMERDINGER_ID));
  await visitState('pick-no-great-fit', 'No great fit');

  await app.tapControl('Done');
  await app.tapControl('Choose augments');
  await app.enterOffer(getUnratedOffer(HEIMERDINGER_ID));
  await visitState('pick-no-data', 'No data yet');

  await app.tapControl('Done');
  await app.tapControl('Edit champions');
  await visitState('edit-champions', 'Your team');
};

export const runMatchFaults = async (app, visitState) => {
  await app.openApp();
  await app.startMatch();
  await app.setDevOption('Glare');
  await app.tapControl('Scan augments');
  await visitState('augment-scan', '2 of 3 read');
  await visitState('augment-scan-hint', 'Hold steady');

  await app.tapControl('Choose by hand');
  await visitState('manual-offer-prefilled', 'Add the cards');

  await app.setDevOption('No camera');
  await app.tapControl('Scan instead');
  await visitState('camera-failed', "Can't use the camera");

  await app.runDevAction('Age match 3 h');
  await visitState('home-stale-match', 'Still playing?');

  await app.tapControl('Close match');
  await app.setDevOption('Fail database writes');
  await app.tapControl('Loss');
  await visitState('end-match-save-failed', "Couldn't save");

  await app.tapControl('Discard match');
  await visitState('end-match-discard', 'Discard this match?');
};
