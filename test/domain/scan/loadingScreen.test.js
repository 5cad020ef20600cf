import fc from 'fast-check';
import { parseLoadingScreen } from '../../../src/domain/scan/loadingScreen.js';
import { ALLY_NAMES, createGameData, ENEMY_NAMES } from '../../factories/bundle.js';
import { createLine, createLoadingLines, createRowLines, transformLines } from '../../factories/scanLines.js';
import { cameraPoses } from './cameraPoses.js';

const ALLY_IDS = ['ahri', 'garen', 'jinx', 'thresh', 'zed'];
const ENEMY_IDS = ['malphite', 'sion', 'leona', 'lux', 'soraka'];
const EMPTY_ROW = [null, null, null, null, null];
const BOTH_TEAMS = { topRow: ALLY_IDS, bottomRow: ENEMY_IDS };
const NO_TEAMS = { topRow: EMPTY_ROW, bottomRow: EMPTY_ROW };
const CHAMPION_PLAYER_NAMES = { topPlayerNames: ENEMY_NAMES, bottomPlayerNames: ALLY_NAMES };

const gameData = createGameData();

const parseLines = (lines) => parseLoadingScreen(lines, gameData);

describe('parseLoadingScreen', () => {
  it('reads the labels at any camera pose, although every player name is a champion name', () => {
    const lines = createLoadingLines(ALLY_NAMES, ENEMY_NAMES, CHAMPION_PLAYER_NAMES);

    fc.assert(
      fc.property(cameraPoses, (pose) => {
        expect(parseLines(transformLines(lines, pose))).toEqual(BOTH_TEAMS);
      }),
      { seed: 1 },
    );
  });

  it('allows the same champion twice', () => {
    expect(parseLines(createLoadingLines(ALLY_NAMES, ALLY_NAMES))).toEqual({ topRow: ALLY_IDS, bottomRow: ALLY_IDS });
  });

  it('leaves null in the column of an illegible label', () => {
    const lines = createLoadingLines(['Ahri', 'Gxrxn', 'Jinx', 'Thresh', 'Zed'], ENEMY_NAMES);

    expect(parseLines(lines).topRow).toEqual(['ahri', null, 'jinx', 'thresh', 'zed']);
  });

  it('locates the first column by its player names when both of its labels are missing', () => {
    const lines = createLoadingLines(ALLY_NAMES.with(0, null), ENEMY_NAMES.with(0, null));

    expect(parseLines(lines).topRow).toEqual([null, 'garen', 'jinx', 'thresh', 'zed']);
  });

  it('does not replace missing labels with the player names below them', () => {
    const lines = createLoadingLines([null, 'Garen', null, null, 'Zed'], ENEMY_NAMES, CHAMPION_PLAYER_NAMES);

    expect(parseLines(lines).topRow).toEqual([null, 'garen', null, null, 'zed']);
  });

  it.each([
    ['top', [EMPTY_ROW, ENEMY_NAMES], { topRow: EMPTY_ROW, bottomRow: ENEMY_IDS }],
    ['bottom', [ALLY_NAMES, EMPTY_ROW], { topRow: ALLY_IDS, bottomRow: EMPTY_ROW }],
  ])('does not replace a missing %s label row with its player names', (_, labelRows, expected) => {
    expect(parseLines(createLoadingLines(...labelRows, CHAMPION_PLAYER_NAMES))).toEqual(expected);
  });

  it('reads bottom labels whose player names are outside the frame', () => {
    expect(parseLines(createLoadingLines(ALLY_NAMES, ENEMY_NAMES, { bottomPlayerNames: EMPTY_ROW }))).toEqual(
      BOTH_TEAMS,
    );
  });

  it('leaves labels that were merged into one line unresolved', () => {
    const mergedLine = createLine('Ahri Garen Jinx', 879, 559, { characterWidth: 56, height: 28 });
    const lines = createLoadingLines([null, null, null, 'Thresh', 'Zed'], ENEMY_NAMES, CHAMPION_PLAYER_NAMES);

    expect(parseLines([mergedLine, ...lines]).topRow).toEqual([null, null, null, 'thresh', 'zed']);
  });

  it.each([60, 105, 210, 700, 1100])('reads a printed sheet whose rows are %i px apart', (rowDistance) => {
    const lines = [...createRowLines(ALLY_NAMES, 200), ...createRowLines(ENEMY_NAMES, 200 + rowDistance)];

    expect(parseLines(lines)).toEqual(BOTH_TEAMS);
  });

  it('reads four columns when the fifth is outside the frame', () => {
    const lines = createLoadingLines(ALLY_NAMES, ENEMY_NAMES).filter(({ box }) => box.x < 1900);

    expect(parseLines(lines).bottomRow).toEqual(['malphite', 'sion', 'leona', 'lux', null]);
  });

  it('resolves nothing when only one team is in the frame', () => {
    expect(parseLines(createLoadingLines(ALLY_NAMES, EMPTY_ROW, { bottomPlayerNames: EMPTY_ROW }))).toEqual(NO_TEAMS);
  });

  it('does not take two rows of player names for a printed sheet', () => {
    const playerNames = ['Lux', 'Garen1', 'Lazy Zed', 'mossy42', 'Best Jinx'];

    expect(parseLines([...createRowLines(playerNames, 664), ...createRowLines(playerNames, 1363)])).toEqual(NO_TEAMS);
  });

  it('resolves nothing on a scoreboard, which lists the teams in two columns', () => {
    const lines = [ALLY_NAMES, ENEMY_NAMES].flatMap((names, teamIndex) =>
      names.map((name, rowIndex) => createLine(name, 500 + 700 * teamIndex, 300 + 80 * rowIndex)),
    );

    expect(parseLines(lines)).toEqual(NO_TEAMS);
  });
});
