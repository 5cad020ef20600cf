import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import Skeleton from '../components/common/Skeleton';
import { useMatch } from '../queries/useMatch';

/** Loads the match of `route.params.matchId` and passes it to the screen as `match`. */
export const withMatch = (MatchScreen) => {
  const ScreenWithMatch = (screenProps) => {
    const { data: match } = useMatch(screenProps.route.params.matchId);
    if (match) return <MatchScreen {...screenProps} match={match} />;
    return (
      <Screen header={<ScreenHeader title="Match" />}>
        <Skeleton />
      </Screen>
    );
  };
  return ScreenWithMatch;
};
