import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AugmentIconRow from '../components/artwork/AugmentIconRow';
import ChampionPortrait from '../components/artwork/ChampionPortrait';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import ConfirmSheet from '../components/common/ConfirmSheet';
import CornerBrackets from '../components/common/CornerBrackets';
import SaveErrorBanner from '../components/common/SaveErrorBanner';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import HelpPromptSheet from '../components/match/HelpPromptSheet';
import ResultButtons from '../components/match/ResultButtons';
import { getChosenAugmentIds } from '../domain/match/offers';
import { useChampion } from '../hooks/useChampion';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useTrackEvent } from '../hooks/useTrackEvent';
import { ROUTES } from '../navigation/routes';
import { findFailedMutation } from '../queries/mutations/findFailedMutation';
import { useDeleteMatch } from '../queries/mutations/useDeleteMatch';
import { useFinishMatch } from '../queries/mutations/useFinishMatch';
import { useSaveHelpAnswer } from '../queries/mutations/useSaveHelpAnswer';
import { SPACING } from '../theme/layout';
import { formatCount } from '../utils/text';

const EndMatchScreen = ({ navigation, route, match }) => {
  const champion = useChampion(match.myChampionId);
  const isLandscape = useIsLandscape();
  const trackEvent = useTrackEvent();
  const [visibleSheet, setVisibleSheet] = useState(null);

  const leaveMatch = () => {
    setVisibleSheet(null);
    const [homeRoute] = navigation.getState().routes;
    const routes = route.params.startsNewMatch ? [homeRoute, { name: ROUTES.loadingScan }] : [homeRoute];
    navigation.reset({ index: routes.length - 1, routes });
  };

  const handleFinished = ({ shouldShowHelpPrompt }) => (shouldShowHelpPrompt ? setVisibleSheet('help') : leaveMatch());

  const handleAnswerSaved = (_, answer) => {
    trackEvent('help_prompt_answered', { answer });
    leaveMatch();
  };

  const finishMatch = useFinishMatch({ onSuccess: handleFinished });
  const saveHelpAnswer = useSaveHelpAnswer({ onSuccess: handleAnswerSaved });
  const deleteMatch = useDeleteMatch({ onSuccess: leaveMatch });
  const failedMutation = findFailedMutation(deleteMatch, finishMatch);

  const footer = (
    <>
      {failedMutation && <SaveErrorBanner mutation={failedMutation} />}
      <ResultButtons
        savedResult={match.result}
        onSelect={(result) => finishMatch.mutate({ matchId: match.id, result })}
      />
      <Button variant="plain" label="Discard match" onPress={() => setVisibleSheet('discard')} />
    </>
  );

  return (
    <Screen header={<ScreenHeader title="End match" />} footer={footer}>
      <View style={styles.summary}>
        {!isLandscape && (
          <CornerBrackets size={22} radius={10} style={styles.portrait}>
            <ChampionPortrait championId={match.myChampionId} size={112} />
          </CornerBrackets>
        )}
        <AppText variant="headline" role="heading" isCentered>
          How did it go?
        </AppText>
        <AppText color="textSecondary" isCentered>
          {champion.name} · {formatCount(match.rounds.length, 'round')}
        </AppText>
        <AugmentIconRow augmentIds={getChosenAugmentIds(match.rounds)} />
      </View>
      <HelpPromptSheet
        isVisible={visibleSheet === 'help'}
        topAugmentIds={match.rounds.map((round) => round.topId)}
        saveAnswer={saveHelpAnswer}
        onDismiss={leaveMatch}
      />
      <ConfirmSheet
        isVisible={visibleSheet === 'discard'}
        title="Discard this match?"
        message="Good for a remake. The match and its rounds are deleted and won't count in your history."
        confirmLabel="Discard"
        onConfirm={() => deleteMatch.mutate(match.id)}
        onClose={() => setVisibleSheet(null)}
      />
    </Screen>
  );
};

export default EndMatchScreen;

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  portrait: { marginBottom: SPACING.md, padding: SPACING.lg },
});
