import { useKeepAwake } from 'expo-keep-awake';
import { isMatchStale } from '../../domain/match/staleness';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useActiveMatch } from '../../queries/useActiveMatch';

const KeepAwake = () => {
  useKeepAwake('match', { suppressDeactivateWarnings: true });
  return null;
};

/** Keeps the screen on during a match. A stale match lets it sleep again. */
const MatchKeepAwake = () => {
  const { data: activeMatch } = useActiveMatch();
  const nowMs = useCurrentTime();
  return activeMatch && !isMatchStale(activeMatch, nowMs) ? <KeepAwake /> : null;
};

export default MatchKeepAwake;
