import { formatEnemyTagCount } from '../../utils/labels';
import Badge from '../common/Badge';
import Card from '../common/Card';
import ChampionHeading from './ChampionHeading';
import TeamRow from './TeamRow';

const MatchupCard = ({ roster, threats }) => (
  <Card>
    <ChampionHeading championId={roster.myChampionId}>
      {threats.map((threat) => (
        <Badge key={threat.enemyTag} label={`vs ${formatEnemyTagCount(threat)}`} />
      ))}
    </ChampionHeading>
    <TeamRow label="Against" championIds={roster.enemyIds} />
  </Card>
);

export default MatchupCard;
