import { screen } from '@testing-library/react-native';
import { FOLLOWED_ROUND, UNMARKED_ROUND } from '../factories/storedMatch';
import { countRows } from '../support/database';
import { advanceTime, device, pressHardwareBack, relaunchApp } from '../support/device';
import {
  endMatch,
  getScreenTitle,
  listGames,
  openMatchDetail,
  openMatchHub,
  playFirstRound,
  tapControl,
} from '../support/player';

const HELP_PROMPT = 'Did the top pick help?';

const getHelpFlags = () =>
  device.database.getFirstAsync('SELECT help_prompt_shown AS shown, help_answer AS answer FROM app_flags');

it.each(['Win', 'Loss'])('moves the match to the recent games on %s', async (resultLabel) => {
  await openMatchHub();

  await endMatch(resultLabel);

  expect(listGames()).toEqual([`Jinx, ${resultLabel}, Today · no picks marked`]);
  expect(screen.queryByText('Resume match')).toBeNull();
});

it.each([
  ['deletes', 'Discard', 'Snappick', 0],
  ['keeps', 'Cancel', 'End match', 1],
])('%s the match when the discard question is answered with %s', async (_, answer, expectedTitle, expectedCount) => {
  await openMatchHub({ rounds: [FOLLOWED_ROUND] });

  await endMatch('Discard match');
  await tapControl(answer);

  expect(getScreenTitle()).toBe(expectedTitle);
  expect(await countRows(device.database, 'matches')).toBe(expectedCount);
});

describe('the help prompt', () => {
  const winMatch = async () => {
    await openMatchHub({ rounds: [UNMARKED_ROUND] });
    await endMatch('Win');
  };

  it.each([
    ['Yes', () => tapControl('Yes'), 'yes'],
    ['No', () => tapControl('No'), 'no'],
    ["Android's back button", pressHardwareBack, null],
  ])('is recorded as shown and returns to Home after %s', async (_, closePrompt, expectedAnswer) => {
    await winMatch();

    await closePrompt();

    expect(getScreenTitle()).toBe('Snappick');
    expect(await getHelpFlags()).toEqual({ shown: 1, answer: expectedAnswer });
  });

  it('ignores a tap on its backdrop only for the duration of a double tap', async () => {
    await winMatch();

    await tapControl('Dismiss');
    expect(screen.getByText(HELP_PROMPT)).toBeOnTheScreen();

    await advanceTime(500);
    await tapControl('Dismiss');
    expect(getScreenTitle()).toBe('Snappick');
  });

  it('does not return after the app was terminated while it was shown', async () => {
    await winMatch();
    await relaunchApp();

    await playFirstRound();
    await endMatch('Win');

    expect(listGames()).toHaveLength(2);
    expect(screen.queryByText(HELP_PROMPT)).toBeNull();
  });

  it('is neither shown nor spent when History turns a loss into a win', async () => {
    await openMatchDetail({ result: 'loss', rounds: [FOLLOWED_ROUND] });

    await tapControl('Win', 'tab');

    expect(screen.queryByText(HELP_PROMPT)).toBeNull();
    expect(await getHelpFlags()).toEqual({ shown: 0, answer: null });
  });
});
