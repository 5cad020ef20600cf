import fc from 'fast-check';
import { parseAugmentOffer } from '../../../src/domain/scan/augmentOffer.js';
import { createAugment, createGameData } from '../../factories/bundle.js';
import { createBodyLine, createLine, createOfferLines, transformLines } from '../../factories/scanLines.js';
import { cameraPoses } from './cameraPoses.js';

const PLAIN_NAMES = ['Deft', 'Erosion', 'Zealot', 'Goredrink', 'POWER', 'THRASH'];
const NESTED_NAMES = ['Recursion', 'Infinite Recursion', 'Stats!', 'Stats on Stats!', 'Stats on Stats on Stats!'];
// The centres of the three cards of `createOfferLines`. Their titles are at y = 434.
const CARD_XS = [592, 960, 1328];

const gameData = createGameData({ augments: [...PLAIN_NAMES, ...NESTED_NAMES].map((name) => createAugment(name)) });

const parseIds = (lines) => parseAugmentOffer(lines, gameData).map((slot) => slot.augmentId);

/** Returns the id read for the middle card of an offer. */
const parseMiddleId = (title, ...extraLines) =>
  parseIds([...createOfferLines(['Deft', title, 'Zealot']), ...extraLines])[1];

describe('parseAugmentOffer', () => {
  describe('slots', () => {
    it('returns the id and box of each title from left to right', () => {
      expect(parseAugmentOffer(createOfferLines(['Deft', 'Erosion', 'Zealot']), gameData)).toEqual([
        { augmentId: 'deft', box: { x: 568, y: 420, width: 48, height: 28 } },
        { augmentId: 'erosion', box: { x: 918, y: 420, width: 84, height: 28 } },
        { augmentId: 'zealot', box: { x: 1292, y: 420, width: 72, height: 28 } },
      ]);
    });

    it.each([
      {
        kind: 'four titles',
        titles: ['Deft', 'Erosion', 'Zealot', 'Goredrink'],
        ids: ['deft', 'erosion', 'zealot', 'goredrink'],
      },
      {
        kind: 'an illegible fourth title',
        titles: ['Deft', 'Erosion', 'Zealot', 'Gxrxdxnk'],
        ids: ['deft', 'erosion', 'zealot', null],
      },
      {
        kind: 'a missing first title of four',
        titles: [null, 'Deft', 'Erosion', 'Zealot'],
        ids: [null, 'deft', 'erosion', 'zealot'],
      },
      { kind: 'two missing titles', titles: ['Deft', null, null, 'Zealot'], ids: ['deft', null, null, 'zealot'] },
      { kind: 'one legible title', titles: ['Xqzzt', 'Erosion', 'Wvvkj'], ids: [null, 'erosion', null] },
    ])('returns one slot per card for $kind at any camera pose', ({ titles, ids }) => {
      fc.assert(
        fc.property(cameraPoses, (pose) => {
          expect(parseIds(transformLines(createOfferLines(titles), pose))).toEqual(ids);
        }),
        { seed: 1 },
      );
    });

    it('returns a blank slot with an estimated box for a gap between two cards', () => {
      const [, middleSlot] = parseAugmentOffer(
        [createLine('Deft', 592, 434), createLine('Zealot', 1328, 434)],
        gameData,
      );

      expect(middleSlot).toEqual({ augmentId: null, box: { x: 936, y: 420, width: 48, height: 28 }, isBlank: true });
    });

    it('leaves both readings of a duplicate title unresolved', () => {
      expect(parseIds(createOfferLines(['Deft', 'Erosion', 'Deft']))).toEqual([null, 'erosion', null]);
    });

    it.each([
      ['a number at card spacing', createLine('1400', 1696, 434)],
      ['a word off the card spacing', createLine('Build next', 1610, 434)],
      ['a player name below the title row', createBodyLine('mossy42', 1696, 520)],
    ])('adds no slot for %s', (_, line) => {
      expect(parseIds([...createOfferLines(['Deft', 'Erosion', 'Zealot']), line])).toHaveLength(3);
    });

    it('returns one slot for a lone title', () => {
      expect(parseIds([createLine('Goredrink', 960, 434)])).toEqual(['goredrink']);
    });
  });

  describe('titles', () => {
    it('joins a title that wraps upward', () => {
      expect(parseMiddleId('Recursion', createLine('Infinite', 960, 405))).toBe('infiniterecursion');
    });

    it('joins a wrapped title whose lines each match another name', () => {
      expect(parseMiddleId('Stats!', createLine('Stats on Stats on', 960, 405))).toBe('statsonstatsonstats');
    });

    it('joins a title that was split between two words', () => {
      expect(parseMiddleId(null, createLine('Infinite', 900, 434), createLine('Recursion', 1014, 434))).toBe(
        'infiniterecursion',
      );
    });

    it('reads a name that is part of a longer name when it stands alone', () => {
      expect(parseMiddleId('Recursion')).toBe('recursion');
    });

    it('leaves a wrapped title with an illegible first line unresolved', () => {
      expect(parseMiddleId('Recursion', createLine('Xqzzwvkj', 960, 405))).toBeNull();
    });

    it('leaves the exact start of a longer name unresolved', () => {
      expect(parseMiddleId('Stats on Stats on')).toBeNull();
    });

    it('reads a title with a "Quest:" prefix that the bundle lacks', () => {
      expect(parseMiddleId('Quest: Erosion')).toBe('erosion');
    });

    it('does not read a champion name as a similar augment', () => {
      expect(parseMiddleId('Thresh')).toBeNull();
    });

    it.each(['Power.', 'Power'])('does not replace a missing title with the description line "%s"', (text) => {
      expect(parseMiddleId(null, createBodyLine(text, 960, 531))).toBeNull();
    });

    it("reads titles below another program's overlay", () => {
      const overlayLines = CARD_XS.map((centerX) => createLine('Ranked 12 of 40', centerX, 400));

      expect(parseMiddleId('Erosion', ...overlayLines)).toBe('erosion');
    });
  });

  describe('other screens', () => {
    it.each([
      ['no lines', []],
      ['cards that are not augments', createOfferLines(['Armor Shard', 'Might Shard', 'Haste Shard'])],
      ['a short name alone, as on a shop tab', [createLine('Stats', 300, 100)]],
      [
        'a vertical list of augments',
        ['Deft', 'Erosion', 'Zealot'].map((name, index) => createLine(name, 600, 300 + 150 * index)),
      ],
      [
        'sentences that end in names',
        ['Power.', 'stats.', 'Erosion.'].map((text, index) => createBodyLine(text, CARD_XS[index], 531)),
      ],
      ['five names in a row', createOfferLines(PLAIN_NAMES.slice(0, 5))],
    ])('returns no slots for %s', (_, lines) => {
      expect(parseIds(lines)).toEqual([]);
    });
  });
});
