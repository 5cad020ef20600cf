import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useActiveMatch } from '../queries/useActiveMatch';
import { withMatch } from './withMatch';

/** Like `withMatch`, and returns to Home once the match has ended: Back can leave End match before its write finishes. */
export const withActiveMatch = (MatchScreen) => {
  const ScreenWithMatch = withMatch(MatchScreen);

  const ScreenWithActiveMatch = ({ navigation, route }) => {
    const isFocused = useIsFocused();
    const hasMatchEnded = useActiveMatch().data === null;

    useEffect(() => {
      if (isFocused && hasMatchEnded) navigation.popToTop();
    }, [isFocused, hasMatchEnded, navigation]);

    return <ScreenWithMatch navigation={navigation} route={route} />;
  };
  return ScreenWithActiveMatch;
};
