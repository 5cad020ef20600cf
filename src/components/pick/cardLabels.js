import { getPositionLabel } from '../../utils/labels';

export const UNRATED_LABEL = 'No data yet';

export const REROLL_ADVICE_LABELS = {
  keep: 'Keep',
  safeToReroll: 'Safe to reroll',
  worthRerolling: 'Worth a reroll',
  rerollUsed: 'Reroll used',
};

export const getWarningLabels = ({ closeCall, noGoodFit }) =>
  [closeCall && 'Close call', noGoodFit && 'No great fit — best of these'].filter(Boolean);

/** What a screen reader says for a card. */
export const describeCard = (card, augmentName) =>
  [
    card.rank === 1 ? `Top pick: ${augmentName}` : `Rank ${card.rank}: ${augmentName}`,
    `${getPositionLabel(card.position)} card`,
    `${card.score} of 100`,
    !card.isRated && UNRATED_LABEL,
    REROLL_ADVICE_LABELS[card.rerollAdvice],
  ]
    .filter(Boolean)
    .join(', ');
