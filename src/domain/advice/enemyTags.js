const MAX_THREAT_COUNT = 2;

/** Opponents who must carry a tag for it to be notable: the more common the tag, the more. Key order breaks ties. */
const THREAT_MIN_ENEMY_COUNTS = {
  tank: 2,
  healer: 2,
  'crowd-control': 3,
  poke: 3,
  burst: 3,
  dive: 3,
  'auto-attacker': 3,
  shielder: 2,
  magic: 4,
  physical: 4,
};

/** Maps each tag that an opponent carries to the number of opponents who carry it. */
export const countEnemyTags = (enemyIds, gameData) => {
  const enemyCounts = new Map();
  for (const enemyTag of enemyIds.flatMap((enemyId) => gameData.getChampionTags(enemyId))) {
    enemyCounts.set(enemyTag, (enemyCounts.get(enemyTag) ?? 0) + 1);
  }
  return enemyCounts;
};

const getExcessCount = ({ enemyTag, enemyCount }) => enemyCount - THREAT_MIN_ENEMY_COUNTS[enemyTag];

/** Returns the opponents' most notable tags, the one furthest above its minimum count first. */
export const getTeamThreats = (enemyIds, gameData) => {
  const enemyCounts = countEnemyTags(enemyIds, gameData);
  return Object.keys(THREAT_MIN_ENEMY_COUNTS)
    .map((enemyTag) => ({ enemyTag, enemyCount: enemyCounts.get(enemyTag) ?? 0 }))
    .filter((threat) => getExcessCount(threat) >= 0)
    .sort((first, second) => getExcessCount(second) - getExcessCount(first))
    .slice(0, MAX_THREAT_COUNT);
};
