import { screen } from '@testing-library/react-native';
import { getActiveMatch } from '../../src/database/matches';
import { FOLLOWED_ROUND, UNMARKED_ROUND } from '../factories/storedMatch';
import { device, publishBundle } from '../support/device';
import {
  enterOffer,
  getButton,
  getTopPick,
  listOfferSlots,
  listPickCards,
  listTexts,
  openMatchHub,
  openPickResult,
  scanOffer,
  scanReroll,
  selectFromList,
  submitQuery,
  tapControl,
  tapPickCard,
  typeQuery,
} from '../support/player';

const listRerollAdvice = () =>
  listPickCards().map((label) => label.match(/Keep|[\w ]+ reroll|Reroll used/)?.[0].trim());

describe('the ranking', () => {
  it('adds the opponents to the score, the breakdown and the reason, which takes the largest total', async () => {
    publishBundle({
      tags: { malphite: ['tank'], sion: ['tank'], leona: ['tank'], soraka: ['healer'], lux: ['poke'] },
      matchupModifiers: [
        { augmentId: 'erosion', enemyTag: 'healer', delta: 5, reasonFragment: 'it outpaces their healing' },
        { augmentId: 'erosion', enemyTag: 'tank', delta: 3, reasonFragment: 'it shreds their tanks' },
        { augmentId: 'erosion', enemyTag: 'poke', delta: -1, reasonFragment: 'they outrange it' },
      ],
    });
    await openMatchHub();

    await scanOffer();

    expect(getTopPick()).toHaveAccessibleName(/Erosion, Right card, 73 of 100/);
    expect(getTopPick()).toHaveTextContent(/Champion fit 60.*3 tanks \+9.*1 healer \+5.*1 poke champ −1/);
    expect(screen.getByText('Reason for erosion, and it shreds their tanks.')).toBeOnTheScreen();
  });

  it('caps the sum of the deltas at 30', async () => {
    publishBundle({
      tags: { malphite: ['tank'], sion: ['tank'], leona: ['tank'] },
      matchupModifiers: [{ augmentId: 'erosion', enemyTag: 'tank', delta: 15, reasonFragment: 'it shreds' }],
    });
    await openMatchHub();

    await scanOffer();

    expect(getTopPick()).toHaveAccessibleName(/Erosion, Right card, 90 of 100/);
  });

  it('scores an unrated augment 50 and says that it has no data', async () => {
    await openMatchHub();

    await scanOffer(['Zealot', 'Dual Wield', 'Soul Siphon']);

    expect(getTopPick()).toHaveAccessibleName(/Soul Siphon, Right card, 50 of 100/);
    expect(listTexts(/^No data/)).toEqual(['No data yet', 'No data for Jinx yet.']);
  });

  it('shows both badges when both apply', async () => {
    publishBundle({ baseScores: { deft: 44, erosion: 42, zealot: 20 } });
    await openMatchHub();

    await scanOffer();

    expect(listTexts(/Close call|No great fit/)).toEqual(['Close call', 'No great fit — best of these']);
  });
});

describe('the choice', () => {
  it('moves to the card that was tapped last', async () => {
    await openPickResult(FOLLOWED_ROUND);

    await tapPickCard('Zealot');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/Zealot/);
  });

  it('can be marked later by reopening the round from Match Hub', async () => {
    await openMatchHub({ rounds: [UNMARKED_ROUND, FOLLOWED_ROUND] });

    await tapControl('Round 1 · Pick not marked');
    await tapPickCard('Erosion');
    await tapControl('Done');

    expect(getButton('Round 1 · Your own pick')).toHaveTextContent(/Erosion.*60/);
  });
});

describe('reroll advice', () => {
  it('keeps the top card and marks the others as safe to reroll', async () => {
    await openPickResult();

    expect(listRerollAdvice()).toEqual(['Keep', 'Safe to reroll', 'Safe to reroll']);
  });

  it('marks the position that was rerolled as used', async () => {
    await openPickResult();

    await scanReroll(['Dual Wield', 'Deft', 'Erosion']);

    expect(listRerollAdvice()).toEqual(['Keep', 'Safe to reroll', 'Reroll used']);
  });

  it('advises rerolling a weak top card once the others are spent', async () => {
    await openPickResult({ offered: ['giantslayer', 'erosion', 'soulsiphon'] });

    await scanReroll(['Giant Slayer', 'Zealot', 'Dual Wield']);

    expect(listRerollAdvice()).toEqual(['Worth a reroll', 'Reroll used', 'Reroll used']);
  });

  it('is absent, with the Rerolled button, from an earlier round', async () => {
    await openMatchHub({ rounds: [FOLLOWED_ROUND, FOLLOWED_ROUND] });

    await tapControl(/Round 1/);

    expect(listPickCards()).toHaveLength(3);
    expect(listTexts(/Keep|reroll/i)).toEqual([]);
  });
});

describe('fixing a misread card', () => {
  beforeEach(async () => {
    await openPickResult(FOLLOWED_ROUND);
    await tapControl('Fix a misread card');
  });

  it('rewrites the round, keeps the choice and spends no reroll', async () => {
    await tapControl('Right card: Erosion', 'tab');
    await enterOffer(['Goredrink']);

    expect(getTopPick()).toHaveAccessibleName(/Goredrink, Right card/);
    expect(await getActiveMatch(device.database)).toMatchObject({
      rounds: [{ chosenId: 'deft', supersededOffers: [] }],
    });
  });

  it('adds a fourth card that was outside the frame', async () => {
    await tapControl('Add a fourth card');
    expect(getButton('Show pick')).toBeDisabled();

    await enterOffer(['Goredrink']);
    expect(getTopPick()).toHaveAccessibleName(/Goredrink, Far right card/);
  });

  it('removes the fourth card again', async () => {
    await tapControl('Add a fourth card');

    await tapControl('Remove the fourth card');

    expect(listOfferSlots()).toHaveLength(3);
    expect(getButton('Show pick')).toBeEnabled();
  });

  it.each([
    ['its row', () => selectFromList(['Deft'])],
    ["the keyboard's Go key", () => submitQuery('deft')],
  ])('does not add an offered augment a second time through %s', async (_, selectDeft) => {
    await selectDeft();
    await typeQuery('');

    expect(listOfferSlots()).toEqual(['Left card: Zealot', 'Middle card: Deft', 'Right card: Erosion']);
  });
});
