import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { ALLY_NAMES, createAugment, createChampion, createItem, ENEMY_NAMES } from '../factories/bundle';
import { FOLLOWED_ROUND, NOT_FOLLOWED_ROUND, UNMARKED_ROUND } from '../factories/storedMatch';
import { publishBundle, setAppState } from '../support/device';
import {
  endMatch,
  getTopPick,
  listTexts,
  openMatchHub,
  openPickResult,
  scanOffer,
  tapControl,
} from '../support/player';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const HOUR_MS = 3_600_000;
const TANK_TAGS = { malphite: ['tank'], sion: ['tank'], leona: ['tank'] };

const returnToAppAfter = async (durationMs) => {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
};

it("shows the player's champion, the five opponents and their threat", async () => {
  publishBundle({ tags: TANK_TAGS });

  await openMatchHub();

  expect(listTexts(new RegExp([...ALLY_NAMES, ...ENEMY_NAMES].join('|')))).toEqual(['Jinx', ...ENEMY_NAMES]);
  expect(screen.getByText('vs 3 tanks')).toBeOnTheScreen();
});

it('lists each round with its outcome', async () => {
  await openMatchHub({ rounds: [FOLLOWED_ROUND, NOT_FOLLOWED_ROUND, UNMARKED_ROUND] });

  expect(listTexts(/^Round \d/)).toEqual([
    'Round 1 · Followed top pick',
    'Round 2 · Your own pick',
    'Round 3 · Pick not marked',
  ]);
});

it('lists the items stage by stage', async () => {
  const stages = [
    { level: 0, itemIds: ['dagger', 'dagger'] },
    { level: 3, itemIds: ['boots'] },
  ];
  publishBundle({
    items: [createItem('Dagger'), createItem('Boots')],
    itemBuilds: [{ championId: 'jinx', stages, swaps: [] }],
  });
  await openMatchHub();

  await tapControl('Items', 'tab');

  expect(listTexts(/^(Start|3|Dagger|Boots)$/)).toEqual(['Start', 'Dagger', 'Dagger', '3', 'Boots']);
});

it('lists the best augments of each tier against these opponents', async () => {
  publishBundle({
    augments: [createAugment('Deft'), createAugment('Erosion'), createAugment('Zealot', { tier: 'prismatic' })],
    baseScores: { deft: 62, erosion: 60, zealot: 40 },
    tags: TANK_TAGS,
    matchupModifiers: [{ augmentId: 'erosion', enemyTag: 'tank', delta: 1, reasonFragment: 'it shreds' }],
  });
  await openMatchHub();

  await tapControl('Best augments', 'tab');

  const texts = listTexts(/Prismatic|Gold|Silver|Deft|Erosion|Zealot/);
  expect(texts).toEqual(['Prismatic', 'Zealot', 'Silver', 'Erosion', 'Deft']);
});

it.each([
  ['Items', 'No build yet'],
  ['Best augments', 'No data yet'],
])('explains an empty %s segment', async (segment, expectedTitle) => {
  await openMatchHub({ myChampionId: 'kaisa' });

  await tapControl(segment, 'tab');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

describe('a new patch during a match', () => {
  const receivePatch = async (bundleOptions) => {
    await openPickResult(FOLLOWED_ROUND);
    publishBundle({ version: '26.25', ...bundleOptions });
    await returnToAppAfter(HOUR_MS);
  };

  it('keeps the open round as scored and scores the next round with the new data', async () => {
    await receivePatch({ baseScores: { deft: 10, dualwield: 95 } });
    expect(getTopPick()).toHaveAccessibleName(/Deft, Middle card, 70 of 100/);

    await tapControl('Done');
    await scanOffer(['Goredrink', 'Giant Slayer', 'Dual Wield']);

    expect(getTopPick()).toHaveAccessibleName(/Dual Wield, Right card, 95 of 100/);
  });

  it('shows removed augments and champions as retired', async () => {
    await receivePatch({ baseScores: {}, augments: [createAugment('Zealot')], champions: [createChampion('Lux')] });
    expect(getTopPick()).toHaveAccessibleName(/Retired augment, Middle card, 70 of 100/);

    await tapControl('Done');

    expect(screen.getAllByText('Retired champion')).toHaveLength(5);
  });
});

describe('keep-awake', () => {
  const activeTags = new Set();

  const useFakeKeepAwake = (tag) =>
    useEffect(() => {
      activeTags.add(tag);
      return () => activeTags.delete(tag);
    }, [tag]);

  beforeEach(() => {
    useKeepAwake.mockImplementation(useFakeKeepAwake);
  });

  it.each([
    ['ends', () => endMatch('Loss')],
    ['is older than 2 hours', () => returnToAppAfter(2 * HOUR_MS)],
  ])('keeps the screen on until the match %s', async (_, leaveMatch) => {
    await openMatchHub();
    expect(activeTags.size).toBe(1);

    await leaveMatch();

    expect(activeTags.size).toBe(0);
  });
});
