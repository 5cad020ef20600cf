import { FOLLOWED_ROUND, NOT_FOLLOWED_ROUND, UNMARKED_ROUND } from '../factories/storedMatch';
import { countRows } from '../support/database';
import { device } from '../support/device';
import { listGames, listTexts, openHistory, tapControl } from '../support/player';

it('shows counts and win rates that match the stored rounds under the Followed filter', async () => {
  await openHistory([
    { id: '5', myChampionId: 'jinx', result: 'win', rounds: [FOLLOWED_ROUND, FOLLOWED_ROUND] },
    { id: '4', myChampionId: 'lux', result: 'win', rounds: [FOLLOWED_ROUND, UNMARKED_ROUND] },
    { id: '3', myChampionId: 'zed', result: 'loss', rounds: [FOLLOWED_ROUND] },
    { id: '2', myChampionId: 'ahri', result: 'win', rounds: [FOLLOWED_ROUND, NOT_FOLLOWED_ROUND] },
    { id: '1', myChampionId: 'sion', result: 'loss', rounds: [NOT_FOLLOWED_ROUND] },
  ]);

  await tapControl('Followed', 'tab');

  expect(listGames()).toEqual([
    'Jinx, Win, Today · followed top pick 2/2',
    'Lux, Win, Today · followed top pick 1/1',
    'Zed, Loss, Today · followed top pick 1/1',
  ]);
  expect(listTexts(/ in \d games$|%$/)).toEqual(['2 wins in 3 games', '67%', '1 win in 2 games', '50%']);
});

it('removes a deleted match from History and its rounds from the database', async () => {
  await openHistory([
    { myChampionId: 'jinx', result: 'win', rounds: [FOLLOWED_ROUND] },
    { myChampionId: 'lux', result: 'loss' },
  ]);

  await tapControl(/^Jinx, Win/);
  await tapControl('Delete match');
  await tapControl('Delete');

  expect(listGames()).toEqual(['Lux, Loss, Today · no picks marked']);
  expect(await countRows(device.database, 'rounds')).toBe(0);
});
