import { useChampion } from '../../hooks/useChampion';
import { formatDay } from '../../utils/dates';
import { RESULT_LABELS } from '../../utils/labels';
import ChampionPortrait from '../artwork/ChampionPortrait';
import ListRow from '../common/ListRow';
import ResultBadge from './ResultBadge';

const formatFollowedCount = ({ followedRoundCount, countedRoundCount }) =>
  countedRoundCount === 0 ? 'no picks marked' : `followed top pick ${followedRoundCount}/${countedRoundCount}`;

const HistoryRow = ({ game, onPress }) => {
  const { name } = useChampion(game.myChampionId);
  const subtitle = `${formatDay(game.createdAt)} · ${formatFollowedCount(game)}`;
  return (
    <ListRow
      aria-label={`${name}, ${RESULT_LABELS[game.result]}, ${subtitle}`}
      leading={<ChampionPortrait championId={game.myChampionId} />}
      title={name}
      subtitle={subtitle}
      trailing={<ResultBadge result={game.result} />}
      onPress={onPress}
    />
  );
};

export default HistoryRow;
