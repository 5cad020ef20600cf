import { StyleSheet, View } from 'react-native';
import { useChampion } from '../../hooks/useChampion';
import { SPACING } from '../../theme/layout';
import { wrapWords } from '../../utils/text';
import ChampionPortrait from '../artwork/ChampionPortrait';
import AppText from '../common/AppText';
import LabeledDivider from '../common/LabeledDivider';
import SectionLabel from '../common/SectionLabel';

const NAME_LINE_LENGTH = 8;

const TeamMember = ({ championId }) => {
  const { name } = useChampion(championId);
  return (
    <View style={styles.member}>
      <ChampionPortrait championId={championId} size={48} />
      <AppText variant="tile" isCentered>
        {wrapWords(name, NAME_LINE_LENGTH)}
      </AppText>
    </View>
  );
};

const TeamRow = ({ label, championIds }) => (
  <>
    <LabeledDivider>
      <SectionLabel>{label}</SectionLabel>
    </LabeledDivider>
    <View style={styles.row}>
      {championIds.map((championId, index) => (
        <TeamMember key={index} championId={championId} />
      ))}
    </View>
  </>
);

export default TeamRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
    rowGap: SPACING.sm,
    marginHorizontal: -SPACING.sm,
  },
  member: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs },
});
