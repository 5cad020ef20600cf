import { StyleSheet, View } from 'react-native';
import { getRowSlotIndexes } from '../../domain/match/roster';
import { getLineupRowLabel } from '../../utils/labels';
import Section from '../common/Section';
import ChampionTile from './ChampionTile';

const LineupRow = ({ lineup, rowIndex, onSelectMe, onEdit }) => (
  <Section title={getLineupRowLabel(lineup, rowIndex)}>
    <View style={styles.tiles}>
      {getRowSlotIndexes(rowIndex).map((slotIndex) => (
        <ChampionTile
          key={slotIndex}
          slotIndex={slotIndex}
          championId={lineup.championIds[slotIndex]}
          isMe={slotIndex === lineup.myIndex}
          onSelectMe={() => onSelectMe(slotIndex)}
          onEdit={() => onEdit(slotIndex)}
        />
      ))}
    </View>
  </Section>
);

export default LineupRow;

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
});
