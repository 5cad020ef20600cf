import { getTeamThreats } from '../../domain/advice/enemyTags';
import { useGameData } from '../../hooks/useGameData';
import { formatEnemyTagCount } from '../../utils/labels';
import Badge from '../common/Badge';
import ChampionHeading from './ChampionHeading';

/** The player's champion beside the most notable traits of the opponents. */
const MatchupHeading = ({ roster }) => {
  const threats = getTeamThreats(roster.enemyIds, useGameData());
  return (
    <ChampionHeading championId={roster.myChampionId}>
      {threats.map((threat) => (
        <Badge key={threat.enemyTag} label={`vs ${formatEnemyTagCount(threat)}`} />
      ))}
    </ChampionHeading>
  );
};

export default MatchupHeading;
