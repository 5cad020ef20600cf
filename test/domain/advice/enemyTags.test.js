import { countEnemyTags, getTeamThreats } from '../../../src/domain/advice/enemyTags.js';
import { CHAMPION_TAGS } from '../../../src/domain/bundleFormat.js';
import { createGameData } from '../../factories/bundle.js';
import { createRoster } from '../../factories/roster.js';

describe('countEnemyTags', () => {
  const gameData = createGameData({ tags: { sion: ['tank', 'physical'], leona: ['tank'] } });
  const countTags = (enemyIds) => Object.fromEntries(countEnemyTags(enemyIds, gameData));

  it('counts the opponents who carry each tag', () => {
    expect(countTags(['sion', 'leona'])).toEqual({ tank: 2, physical: 1 });
  });

  it('counts a champion that appears twice as two opponents', () => {
    expect(countTags(['leona', 'leona'])).toEqual({ tank: 2 });
  });

  it('ignores an opponent that the bundle lacks', () => {
    expect(countTags(['retired', 'leona'])).toEqual({ tank: 1 });
  });
});

describe('getTeamThreats', () => {
  /** `enemyCounts` maps tags to the number of opponents who carry them. */
  const getThreats = (enemyCounts) => {
    const { enemyIds } = createRoster();
    const getTags = (enemyIndex) => Object.keys(enemyCounts).filter((tag) => enemyIndex < enemyCounts[tag]);
    const championTags = enemyIds.map((championId, enemyIndex) => ({ championId, tags: getTags(enemyIndex) }));
    return getTeamThreats(enemyIds, createGameData({ championTags }));
  };

  it('returns nothing for a balanced team', () => {
    expect(getThreats({ tank: 1, healer: 1, burst: 2, 'crowd-control': 2, magic: 3, physical: 2 })).toEqual([]);
  });

  it('reports a damage type from 4 opponents', () => {
    expect(getThreats({ physical: 4 })).toEqual([{ enemyTag: 'physical', enemyCount: 4 }]);
  });

  it('keeps the two tags that are furthest above their minimum count', () => {
    expect(getThreats({ magic: 4, tank: 3, poke: 5 })).toEqual([
      { enemyTag: 'poke', enemyCount: 5 },
      { enemyTag: 'tank', enemyCount: 3 },
    ]);
  });

  it('prefers tanks and healers in a tie', () => {
    const threats = getThreats({ magic: 4, burst: 3, healer: 2, tank: 2 });

    expect(threats.map(({ enemyTag }) => enemyTag)).toEqual(['tank', 'healer']);
  });

  it.each(CHAMPION_TAGS)('reports %s when every opponent carries it', (enemyTag) => {
    expect(getThreats({ [enemyTag]: 5 })).toEqual([{ enemyTag, enemyCount: 5 }]);
  });
});
