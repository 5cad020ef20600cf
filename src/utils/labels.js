import { getRowIndex } from '../domain/match/roster.js';
import { UPDATE_FAILURE } from '../domain/updateStatus.js';
import { formatCount } from './text.js';

const ENEMY_TAG_NOUNS = {
  tank: 'tank',
  healer: 'healer',
  shielder: 'shielder',
  poke: 'poke champ',
  burst: 'burst champ',
  'crowd-control': 'CC champ',
  dive: 'diver',
  'auto-attacker': 'auto-attacker',
  magic: 'AP champ',
  physical: 'AD champ',
};

const POSITION_LABELS_BY_OFFER_SIZE = {
  3: ['Left', 'Middle', 'Right'],
  4: ['Far left', 'Second', 'Third', 'Far right'],
};

export const UPDATE_FAILURE_MESSAGES = {
  [UPDATE_FAILURE.network]: 'Check your connection and try again.',
  [UPDATE_FAILURE.invalidData]: 'The download was damaged. If your Wi-Fi has a sign-in page, sign in and try again.',
  [UPDATE_FAILURE.unsupportedSchema]: 'This patch needs a newer version of Snappick.',
  [UPDATE_FAILURE.storage]: 'Free up some space on your phone and try again.',
};

export const RESULT_LABELS = { win: 'Win', loss: 'Loss' };

/** A newer bundle can carry a tag that this release has no noun for. */
export const formatEnemyTagCount = ({ enemyTag, enemyCount }) =>
  formatCount(enemyCount, ENEMY_TAG_NOUNS[enemyTag] ?? 'opponent');

export const getPositionLabel = ({ index, offerSize }) => POSITION_LABELS_BY_OFFER_SIZE[offerSize][index];

export const getRoundLabel = (roundIndex) => `Round ${roundIndex + 1}`;

export const getLineupRowLabel = ({ myIndex }, rowIndex) => {
  if (myIndex === null) return rowIndex === 0 ? 'Top row' : 'Bottom row';
  return getRowIndex(myIndex) === rowIndex ? 'Your team' : 'Opponents';
};
