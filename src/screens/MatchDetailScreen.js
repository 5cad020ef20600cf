import { useState } from 'react';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import ConfirmSheet from '../components/common/ConfirmSheet';
import EmptyState from '../components/common/EmptyState';
import IconButton from '../components/common/IconButton';
import SaveErrorBanner from '../components/common/SaveErrorBanner';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import Section from '../components/common/Section';
import SegmentedControl from '../components/common/SegmentedControl';
import ResultBadge from '../components/history/ResultBadge';
import RoundCard from '../components/history/RoundCard';
import ChampionHeading from '../components/match/ChampionHeading';
import TeamRow from '../components/match/TeamRow';
import { findFailedMutation } from '../queries/mutations/findFailedMutation';
import { useDeleteMatch } from '../queries/mutations/useDeleteMatch';
import { useUpdateResult } from '../queries/mutations/useUpdateResult';
import { DeleteIcon, SparklesIcon } from '../theme/icons';
import { formatDayAndTime } from '../utils/dates';
import { RESULT_LABELS } from '../utils/labels';

const MatchDetailScreen = ({ navigation, match }) => {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const updateResult = useUpdateResult();
  const deleteMatch = useDeleteMatch({ onSuccess: () => navigation.goBack() });

  const deleteButton = <IconButton icon={DeleteIcon} label="Delete match" onPress={() => setIsSheetVisible(true)} />;
  const failedMutation = findFailedMutation(deleteMatch, updateResult);

  return (
    <Screen
      header={<ScreenHeader title="Match" action={deleteButton} />}
      footer={failedMutation && <SaveErrorBanner mutation={failedMutation} />}
    >
      <Card>
        <ChampionHeading championId={match.myChampionId}>
          <ResultBadge result={match.result} />
        </ChampionHeading>
        <AppText variant="caption" color="textSecondary">
          {formatDayAndTime(match.createdAt)} · Patch {match.patch}
        </AppText>
        <TeamRow label="With" championIds={match.allyIds} />
        <TeamRow label="Against" championIds={match.enemyIds} />
      </Card>
      <Section title="Result">
        <SegmentedControl
          labels={RESULT_LABELS}
          selectedValue={match.result}
          onChange={(result) => updateResult.mutate({ matchId: match.id, result })}
        />
      </Section>
      {match.rounds.map((round) => (
        <RoundCard key={round.id} round={round} />
      ))}
      {match.rounds.length === 0 && (
        <EmptyState icon={SparklesIcon} title="No rounds" message="You didn't scan any augments in this match." />
      )}
      <ConfirmSheet
        isVisible={isSheetVisible}
        title="Delete this match?"
        message="It's removed from your history and your win rates. This can't be undone."
        confirmLabel="Delete"
        onConfirm={() => deleteMatch.mutate(match.id)}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
};

export default MatchDetailScreen;
