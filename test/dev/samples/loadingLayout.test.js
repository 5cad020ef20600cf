import { createSampleLineup } from '../../../dev/samples/lineup.mjs';
import { layOutLoadingScreen } from '../../../dev/samples/loadingLayout.mjs';
import { toRecognizedLines } from '../../../dev/samples/sceneLayout.mjs';
import { createRange } from '../../../src/domain/collections.js';
import { parseLoadingScreen } from '../../../src/domain/scan/loadingScreen.js';
import { gameData, measureText } from './fixtures.js';

const scanLineup = (lineup, blurredSlotIndex) => {
  const lines = layOutLoadingScreen(lineup, gameData, measureText).flatMap(({ skinLine, playerLine }, slotIndex) => [
    { ...skinLine, isBlurred: slotIndex === blurredSlotIndex },
    playerLine,
  ]);
  const { topRow, bottomRow } = parseLoadingScreen(toRecognizedLines(lines), gameData);
  return [...topRow, ...bottomRow];
};

const formatNames = (championIds) => championIds.map((id) => gameData.getChampion(id)?.name ?? '?').join(' ');

it('shows a fixed lineup for the first match', () => {
  const championIds = scanLineup(createSampleLineup(0, gameData));

  expect(formatNames(championIds)).toBe('Ahri Garen Jinx Thresh Zed Malphite Sion Leona Lux Soraka');
});

it('leaves only the blurred label unresolved', () => {
  const championIds = scanLineup(createSampleLineup(0, gameData), 8);

  expect(formatNames(championIds)).toBe('Ahri Garen Jinx Thresh Zed Malphite Sion Leona ? Soraka');
});

it('lays out 100 later lineups so that the parser reads each champion', () => {
  const lineups = createRange(1, 100).map((matchIndex) => createSampleLineup(matchIndex, gameData));

  expect(lineups.map((lineup) => scanLineup(lineup))).toEqual(lineups.map((lineup) => lineup.championIds));
});
