import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { TEAM_SIZE } from '../../domain/gameRules';
import { getRowIndex, getRowSlotIndexes } from '../../domain/match/roster';
import { isOnlySlotLeft } from '../../domain/match/slots';
import { useGameData } from '../../hooks/useGameData';
import { useThemeColors } from '../../hooks/useThemeColors';
import { BORDER_WIDTH, ROW, SPACING, SPREAD_ROW } from '../../theme/layout';
import { getLineupRowLabel } from '../../utils/labels';
import { capitalizeWord } from '../../utils/text';
import ChampionPortrait from '../artwork/ChampionPortrait';
import AppText from '../common/AppText';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import SearchList from '../common/SearchList';

const getRowProps = (champion) => ({
  leading: <ChampionPortrait championId={champion.id} />,
  subtitle: capitalizeWord(champion.championClass),
});

const RowProgress = ({ lineup, editedIndex }) => {
  const colors = useThemeColors();
  const rowIndex = getRowIndex(editedIndex);
  return (
    <View style={SPREAD_ROW}>
      <AppText variant="smallStrong">
        {getLineupRowLabel(lineup, rowIndex)} · {(editedIndex % TEAM_SIZE) + 1} of {TEAM_SIZE}
      </AppText>
      <View style={styles.slots}>
        {getRowSlotIndexes(rowIndex).map((slotIndex) => (
          <View
            key={slotIndex}
            style={[styles.slot, { borderColor: slotIndex === editedIndex ? colors.accent : colors.divider }]}
          >
            {lineup.championIds[slotIndex] && <ChampionPortrait championId={lineup.championIds[slotIndex]} size={28} />}
          </View>
        ))}
      </View>
    </View>
  );
};

/** Render it outside any ScrollView, which would take the first tap on a result to dismiss the keyboard. */
const ChampionPicker = ({ lineup, editedIndex, onSelect, onClose }) => {
  const gameData = useGameData();
  return (
    <Modal animationType="fade" supportedOrientations={['portrait', 'landscape']} onRequestClose={onClose}>
      {/* A Modal is a separate native root, so it needs its own safe area provider. */}
      <SafeAreaProvider>
        <Screen header={<ScreenHeader title="Choose a champion" onClose={onClose} />} hasOwnScroll>
          <SearchList
            entities={gameData.champions}
            label="Search champions"
            header={<RowProgress lineup={lineup} editedIndex={editedIndex} />}
            autoFocus
            isLastSelection={isOnlySlotLeft(lineup.championIds, editedIndex)}
            getRowProps={getRowProps}
            onSelect={onSelect}
          />
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
};

export default ChampionPicker;

const styles = StyleSheet.create({
  slots: { ...ROW, gap: SPACING.xs },
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 35,
    height: 35,
    borderWidth: BORDER_WIDTH,
    borderRadius: 11,
  },
});
