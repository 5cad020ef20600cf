import { useState } from 'react';
import { View } from 'react-native';
import { convertLineupToRoster } from '../../domain/match/roster';
import { countFilledSlots, fillSlot, findEmptySlotIndex } from '../../domain/match/slots';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { SPREAD_ROW } from '../../theme/layout';
import { formatCount } from '../../utils/text';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import LabeledDivider from '../common/LabeledDivider';
import SaveErrorBanner from '../common/SaveErrorBanner';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import SplitRow from '../common/SplitRow';
import UnsavedChangesGuard from '../common/UnsavedChangesGuard';
import MatchupHeading from '../match/MatchupHeading';
import ChampionPicker from './ChampionPicker';
import LineupRow from './LineupRow';

/** Returns what the player must do before the form can be submitted, or `null`. */
const getMissingStep = ({ championIds, myIndex }) => {
  const emptySlotCount = championIds.length - countFilledSlots(championIds);
  if (emptySlotCount > 0) return `Add ${formatCount(emptySlotCount, 'more champion')} to start`;
  return myIndex === null ? 'Tap your champion to start' : null;
};

/** The first tap on the player's own champion is not worth a confirmation, so it is not an edit. */
const hasEdits = (lineup, initialLineup) =>
  lineup.championIds.some((championId, index) => championId !== initialLineup.championIds[index]) ||
  (initialLineup.myIndex !== null && lineup.myIndex !== initialLineup.myIndex);

/** `saveRoster` is a mutation that takes `{ myChampionId, allyIds, enemyIds }`. */
const RosterForm = ({ title, initialLineup, submitLabel, saveRoster, secondaryButton }) => {
  const isLandscape = useIsLandscape();
  const [lineup, setLineup] = useState(initialLineup);
  const [editedIndex, setEditedIndex] = useState(null);
  const missingStep = getMissingStep(lineup);

  const updateLineup = (changes) => {
    setLineup({ ...lineup, ...changes });
    saveRoster.clearError();
  };

  const handleSelectChampion = (championId) => {
    const championIds = fillSlot(lineup.championIds, editedIndex, championId);
    updateLineup({ championIds });
    setEditedIndex(findEmptySlotIndex(championIds, editedIndex));
  };

  const rowProps = { lineup, onSelectMe: (myIndex) => updateLineup({ myIndex }), onEdit: setEditedIndex };

  const footer = (
    <>
      <SaveErrorBanner mutation={saveRoster} />
      <SplitRow>
        {secondaryButton}
        <Button
          label={submitLabel}
          disabled={missingStep !== null}
          onPress={() => saveRoster.mutate(convertLineupToRoster(lineup))}
        />
      </SplitRow>
    </>
  );

  return (
    <>
      <Screen header={<ScreenHeader title={title} />} footer={footer} note={missingStep}>
        <View style={isLandscape && SPREAD_ROW}>
          <AppText variant="headline" role="heading">
            Which one is you?
          </AppText>
          <AppText variant="small" color="textSecondary">
            Tap your portrait. Tap a name to fix it.
          </AppText>
        </View>
        <LineupRow rowIndex={0} {...rowProps} />
        {!isLandscape && (
          <LabeledDivider>
            <AppText variant="heading">VS</AppText>
          </LabeledDivider>
        )}
        <LineupRow rowIndex={1} {...rowProps} />
        {missingStep === null && (
          <Card isHighlighted>
            <MatchupHeading roster={convertLineupToRoster(lineup)} />
          </Card>
        )}
      </Screen>
      {editedIndex !== null && (
        <ChampionPicker
          lineup={lineup}
          editedIndex={editedIndex}
          onSelect={handleSelectChampion}
          onClose={() => setEditedIndex(null)}
        />
      )}
      <UnsavedChangesGuard
        hasChanges={hasEdits(lineup, initialLineup)}
        message="The champions you chose here aren't saved yet."
      />
    </>
  );
};

export default RosterForm;
