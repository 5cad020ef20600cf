import { fireEvent, screen } from '@testing-library/react-native';
import { ALLY_NAMES, createAugment, ENEMY_NAMES } from '../factories/bundle';
import { ACTIVE_MATCH, FOLLOWED_ROUND, NOT_FOLLOWED_ROUND, UNMARKED_ROUND } from '../factories/storedMatch';
import { countRows } from '../support/database';
import { device, publishBundle, runUntilIdle } from '../support/device';
import { getScreenTitle, listGames, listTexts, openHistory, openMatchDetail, tapControl } from '../support/player';

const MATCHES = [
  { createdAt: 3, myChampionId: 'jinx', result: 'win', rounds: [FOLLOWED_ROUND] },
  { createdAt: 2, myChampionId: 'lux', result: 'loss', rounds: [FOLLOWED_ROUND, NOT_FOLLOWED_ROUND] },
  { createdAt: 1, myChampionId: 'zed', result: 'win', rounds: [UNMARKED_ROUND] },
];

const listChampionNames = () => listGames().map((label) => label.split(',')[0]);
const listWinRates = () => listTexts(/^(\d+%|—)$/);

describe('the list', () => {
  it.each([
    ['All', ['Jinx', 'Lux', 'Zed']],
    ['Followed', ['Jinx']],
    ['Not followed', ['Lux']],
  ])('under %s shows %j and the same summary', async (filterLabel, expectedNames) => {
    await openHistory([...MATCHES, ACTIVE_MATCH]);

    await tapControl(filterLabel, 'tab');

    expect(listChampionNames()).toEqual(expectedNames);
    expect(listWinRates()).toEqual(['100%', '0%']);
  });

  it.each([
    ['Followed', 'No followed games yet'],
    ['Not followed', 'No games your own way yet'],
  ])('has its own empty state under %s, which leads back to all games', async (filterLabel, expectedTitle) => {
    await openHistory([{ result: 'win' }]);

    await tapControl(filterLabel, 'tab');
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

    await tapControl('Show all games');
    expect(listChampionNames()).toEqual(['Jinx']);
  });

  it.each([
    ['New match', [], 'New match'],
    ['Resume match', [ACTIVE_MATCH], 'Match'],
  ])('offers %s when it has no games', async (buttonName, matches, expectedTitle) => {
    await openHistory(matches);

    await tapControl(buttonName);

    expect(getScreenTitle()).toBe(expectedTitle);
  });

  it('renders only the rows near the viewport and loads the next page on scrolling', async () => {
    const scrollToRow = (rowIndex) =>
      runUntilIdle(() =>
        fireEvent.scroll(screen.getByText('Your win rate'), {
          nativeEvent: { contentOffset: { x: 0, y: rowIndex * 100 } },
        }),
      );
    await openHistory([...Array(34).fill({ result: 'win' }), { createdAt: 0, myChampionId: 'zed', result: 'loss' }]);
    expect(listGames().length).toBeLessThan(20);

    await scrollToRow(24);
    await scrollToRow(29);

    expect(listChampionNames()).toContain('Zed');
  });
});

describe('the summary', () => {
  it('shows a dash for no games and a caution for a small sample', async () => {
    await openHistory([{ result: 'win', rounds: [FOLLOWED_ROUND] }]);

    expect(listWinRates()).toEqual(['100%', '—']);
    expect(screen.getByText(/Too few games/)).toBeOnTheScreen();
  });

  it('drops the caution at 20 games on each side', async () => {
    await openHistory(Array(20).fill(MATCHES.slice(0, 2)).flat());

    expect(listTexts(/games/)).toEqual(['20 wins in 20 games', '0 wins in 20 games']);
  });
});

describe('the detail screen', () => {
  it('shows both teams', async () => {
    await openMatchDetail({ result: 'win' });

    expect(listTexts(new RegExp([...ALLY_NAMES, ...ENEMY_NAMES].join('|')))).toHaveLength(10);
  });

  it("shows each round's offer, top pick and choice", async () => {
    await openMatchDetail({ result: 'win', rounds: [NOT_FOLLOWED_ROUND] });

    const texts = listTexts(/^(Deft|Erosion|Zealot|Top pick|You took this|\d\d)$/);
    expect(texts).toEqual(['Deft', 'Top pick', '70', 'Erosion', '60', 'Zealot', 'You took this', '40']);
  });

  it('keeps the stored patch and scores after a new patch, and shows a removed augment as retired', async () => {
    const augments = [createAugment('Erosion'), createAugment('Zealot')];
    publishBundle({ version: '26.25', augments, baseScores: { zealot: 99 } });

    await openMatchDetail({ result: 'win', rounds: [FOLLOWED_ROUND] });

    expect(screen.getByText(/Patch 26\.24/)).toBeOnTheScreen();
    expect(listTexts(/^(Retired augment|\d\d)$/)).toEqual(['Retired augment', '70', '60', '40']);
  });

  it('updates the list and the summary after the result is edited', async () => {
    await openMatchDetail({ result: 'win', rounds: [FOLLOWED_ROUND] });

    await tapControl('Loss', 'tab');
    await tapControl('Back');

    expect(listGames()).toEqual(['Jinx, Loss, Today · followed top pick 1/1']);
    expect(listWinRates()).toEqual(['0%', '—']);
  });

  it('keeps the match when deletion is cancelled', async () => {
    await openMatchDetail({ result: 'win' });

    await tapControl('Delete match');
    await tapControl('Cancel');

    expect(await countRows(device.database, 'matches')).toBe(1);
  });
});
