import { buildReason } from '../../pipeline/reasons.js';
import { formatReason } from '../../src/domain/advice/reason.js';
import { bundle, gameData, readJson } from './publishedGameData.js';

const listLines = (augmentId, reason) => [
  formatReason(reason),
  ...gameData.getModifiers(augmentId).map(({ reasonFragment }) => formatReason(reason, reasonFragment)),
];

const lines = bundle.ratings.flatMap(({ augmentId, reason }) => listLines(augmentId, reason));

it('names the champion in every reason', () => {
  const hasChampionName = ({ championId, reason }) => reason.includes(gameData.getChampion(championId).name);

  expect(bundle.ratings.find((rating) => !hasChampionName(rating))).toBeUndefined();
});

it('calls an augment weak exactly when its base score is below 45', () => {
  expect(bundle.ratings.find(({ baseScore, reason }) => /weak on /i.test(reason) !== baseScore < 45)).toBeUndefined();
});

it('shows no win rate or other figure', () => {
  expect(lines.find((line) => /\d|%|\bwin/i.test(line))).toBeUndefined();
});

it('fits every effect and fragment in 110 characters with the longest verdict and champion name', () => {
  const [championName] = bundle.champions.map(({ name }) => name).sort((first, second) => second.length - first.length);

  const longestLines = readJson('pipeline/tables/augmentEffects.json').flatMap(({ id, effect }) =>
    listLines(id, buildReason({ championName, baseScore: 40, rank: 100, effect })),
  );

  expect(longestLines.filter((line) => line.length > 110)).toEqual([]);
});
