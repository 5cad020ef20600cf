import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { ROUTES } from '../navigation/routes';
import { useSaveOffer } from '../queries/mutations/useSaveOffer';
import { useTrackEvent } from './useTrackEvent';

/** A mutation that stores an offer and opens its Pick Result. `source` is 'scan' or 'manual'. */
export const useSubmitOffer = ({ match, roundIndex, isCorrection, source }) => {
  const navigation = useNavigation();
  const trackEvent = useTrackEvent();

  const handleSaved = (savedRoundIndex) => {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    trackEvent('offer_ranked', { source });
    // popTo returns to an open Pick Result or replaces this screen, so Back never reaches a finished scan.
    navigation.popTo(ROUTES.pickResult, { matchId: match.id, roundIndex: savedRoundIndex });
  };

  return useSaveOffer({ match, roundIndex, isCorrection, onSuccess: handleSaved });
};
