import { readdirSync, readFileSync } from 'node:fs';
import { validateBundle } from '../../pipeline/bundleValidation.js';
import { computeSha256 } from '../../pipeline/checksum.js';
import { buildMatchupModifiers } from '../../pipeline/matchupModifiers.js';
import { createSourceReader } from '../../pipeline/sourceReader.js';
import { AUGMENT_TIERS } from '../../src/domain/bundleFormat.js';
import { bundle, findAugment, findChampion, gameData, readJson } from './publishedGameData.js';

it('has a manifest that names the only bundle by its checksum', () => {
  const manifests = readdirSync('server/public/bundles').map((fileName) => {
    const sha256 = computeSha256(readFileSync(`server/public/bundles/${fileName}`));
    return { version: bundle.version, checksum: `sha256:${sha256}`, bundleUrl: `/bundles/${sha256}.json` };
  });

  expect(manifests).toEqual([readJson('server/public/manifest.json')]);
});

it('passes validation', () => {
  expect(() => validateBundle(bundle)).not.toThrow();
});

it.each(AUGMENT_TIERS)('rates at least 20 %s augments for every champion', (tier) => {
  const countRatings = ({ id }) =>
    gameData.getRatings(id).filter(({ augmentId }) => gameData.getAugment(augmentId).tier === tier).length;

  expect(bundle.champions.filter((champion) => countRatings(champion) < 20)).toEqual([]);
});

it('has the row counts of patch 26.24', () => {
  expect({
    version: bundle.version,
    championCount: bundle.champions.length,
    skinCount: bundle.champions.flatMap(({ aliases }) => aliases).length,
    augmentCount: bundle.augments.length,
    ratingCount: bundle.ratings.length,
  }).toEqual({ version: '26.24', championCount: 173, skinCount: 1976, augmentCount: 326, ratingCount: 23_603 });
});

it("has a skin name without the champion's name as an alias", () => {
  expect(findChampion('Teemo').aliases).toContain('Beemo');
});

it('has the Arena name of an augment as an alias', () => {
  expect(findAugment('Steel Your Heart').aliases).toEqual(['Quest: Steel Your Heart']);
});

describe('is rebuilt after an edit of', () => {
  it('championTags.json', () => {
    const tableTags = readJson('pipeline/tables/championTags.json').map(({ id, tags }) => [id, new Set(tags)]);
    const publishedTags = bundle.championTags.map(({ championId, tags }) => [championId, new Set(tags)]);

    expect(Object.fromEntries(publishedTags)).toEqual(Object.fromEntries(tableTags));
  });

  it('matchupModifiers.json', () => {
    const readTable = createSourceReader('pipeline/tables');

    expect(bundle.matchupModifiers).toEqual(buildMatchupModifiers({ augments: bundle.augments, readTable }));
  });

  it('augmentEffects.json', () => {
    const effects = new Map(readJson('pipeline/tables/augmentEffects.json').map(({ id, effect }) => [id, effect]));

    expect(bundle.ratings.find(({ augmentId, reason }) => !reason.endsWith(effects.get(augmentId)))).toBeUndefined();
  });
});
