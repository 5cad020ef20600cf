import { TEAM_SIZE } from '../../src/domain/gameRules.js';
import { getRowIndex } from '../../src/domain/match/roster.js';
import { pickValue } from './random.mjs';
import { createLine, getCardBox } from './sceneLayout.mjs';

const CARD_GRID = { columnCount: TEAM_SIZE, pitch: 60, width: 56, height: 77 };
const ROW_TOPS = [10, 93];
const MAX_TEXT_WIDTH = 49;
const SKIN_NAME_STYLE = { offsetY: 53, fontSize: 6.5 };
const PLAYER_NAME_STYLE = { offsetY: 68, fontSize: 5.5 };
/** A longer name would be too small to read in the preview. */
const MAX_SKIN_NAME_LENGTH = 15;

const pickSkinName = ({ name, aliases }, seed) => {
  const skinNames = aliases.filter((alias) => alias.endsWith(` ${name}`) && alias.length <= MAX_SKIN_NAME_LENGTH);
  return pickValue([name, ...skinNames], `${seed}/${name}`);
};

/** Returns a `{ championId, box, skinLine, playerLine }` card for each slot of the lineup. */
export const layOutLoadingScreen = ({ championIds, myIndex }, gameData, measureText) =>
  championIds.map((championId, slotIndex) => {
    const box = getCardBox({ ...CARD_GRID, columnIndex: slotIndex % TEAM_SIZE, y: ROW_TOPS[getRowIndex(slotIndex)] });
    const createCardLine = (text, textStyle) =>
      createLine({ text, cardBox: box, maxWidth: MAX_TEXT_WIDTH, ...textStyle }, measureText);
    return {
      championId,
      box,
      skinLine: createCardLine(pickSkinName(gameData.getChampion(championId), championIds.join()), SKIN_NAME_STYLE),
      playerLine: createCardLine(slotIndex === myIndex ? 'You' : `Player ${slotIndex + 1}`, PLAYER_NAME_STYLE),
    };
  });
