import { screen } from '@testing-library/react-native';
import { createItem } from '../factories/bundle';
import { launchApp, publishBundle } from '../support/device';
import {
  endMatch,
  getButton,
  getTopPick,
  listGames,
  listPickCards,
  openMatchHub,
  playFirstRound,
  scanOffer,
  scanReroll,
  tapControl,
  tapPickCard,
} from '../support/player';

it('shows three ranked scores, a highlighted top card and its reason after a scan', async () => {
  await openMatchHub();

  await scanOffer(['Zealot', 'Deft', 'Erosion']);

  expect(listPickCards()).toEqual([
    expect.stringContaining('Top pick: Deft, Middle card, 70 of 100'),
    expect.stringContaining('Rank 2: Erosion, Right card, 60 of 100'),
    expect.stringContaining('Rank 3: Zealot, Left card, 40 of 100'),
  ]);
  expect(getTopPick()).toContainElement(screen.getByText('#1 Top pick'));
  expect(getTopPick()).toContainElement(screen.getByText('Reason for deft.'));
  expect(screen.queryByText(/Close call|No great fit/)).toBeNull();
});

it('shows "Close call" when the top two scores differ by 3', async () => {
  publishBundle({ baseScores: { deft: 70, erosion: 67, zealot: 40 } });
  await openMatchHub();

  await scanOffer();

  expect(screen.getByText('Close call')).toBeOnTheScreen();
});

it('shows "No great fit" on the top card when every score is below 45', async () => {
  publishBundle({ baseScores: { deft: 44, erosion: 30, zealot: 20 } });
  await openMatchHub();

  await scanOffer();

  expect(getTopPick()).toContainElement(screen.getByText('No great fit — best of these'));
});

it('counts the rerolled offer in History in place of the old one', async () => {
  await openMatchHub();
  await scanOffer(['Zealot', 'Deft', 'Erosion']);
  await tapPickCard('Zealot');

  await scanReroll(['Goredrink', 'Deft', 'Erosion']);
  await tapPickCard('Goredrink');
  await tapControl('Done');
  await endMatch('Loss');
  await tapControl('History, 1 game');

  expect(listGames()).toEqual(['Jinx, Loss, Today · followed top pick 1/1']);
});

it('swaps at most two items against three tanks, and labels each', async () => {
  publishBundle({
    tags: { malphite: ['tank'], sion: ['tank'], leona: ['tank'] },
    items: ['Base 1', 'Base 2', 'Base 3', 'Counter 1', 'Counter 2', 'Counter 3'].map((name) => createItem(name)),
    itemBuilds: [
      {
        championId: 'jinx',
        stages: [{ level: 7, itemIds: ['base1', 'base2', 'base3'] }],
        swaps: [
          { enemyTag: 'tank', replaceItemId: 'base1', withItemId: 'counter1' },
          { enemyTag: 'tank', replaceItemId: 'base2', withItemId: 'counter2' },
          { enemyTag: 'tank', replaceItemId: 'base3', withItemId: 'counter3' },
        ],
      },
    ],
  });
  await openMatchHub();

  await tapControl('Items', 'tab');

  expect(screen.getAllByText(/^Counter/)).toHaveLength(2);
  expect(screen.getAllByText('swapped for enemy team')).toHaveLength(2);
  expect(screen.getByText('Base 1')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(screen.getByText('Base 3')).not.toHaveStyle({ textDecorationLine: 'line-through' });
});

it('asks whether the top pick helped after the first win, and not after the second', async () => {
  const winMatch = async () => {
    await playFirstRound();
    await endMatch('Win');
  };
  await launchApp();

  await winMatch();
  expect(screen.getByText('Did the top pick help?')).toBeOnTheScreen();

  await tapControl('Yes');
  await winMatch();
  expect(screen.queryByText('Did the top pick help?')).toBeNull();
  expect(getButton('History, 2 games')).toBeOnTheScreen();
});
