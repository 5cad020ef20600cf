import { StyleSheet, View } from 'react-native';
import { useChampion } from '../../hooks/useChampion';
import { SPACING, SPREAD_ROW, WRAPPING_ROW } from '../../theme/layout';
import { getNameVariant } from '../../theme/typography';
import ChampionPortrait from '../artwork/ChampionPortrait';
import AppText from '../common/AppText';
import SectionLabel from '../common/SectionLabel';

/** The player's champion, with badges as children. */
const ChampionHeading = ({ championId, children }) => {
  const { name } = useChampion(championId);
  return (
    <View style={styles.heading}>
      <View style={styles.champion}>
        <ChampionPortrait championId={championId} size={54} />
        <View style={styles.name}>
          <SectionLabel>You</SectionLabel>
          <AppText variant={getNameVariant(name)}>{name}</AppText>
        </View>
      </View>
      <View style={styles.badges}>{children}</View>
    </View>
  );
};

export default ChampionHeading;

const styles = StyleSheet.create({
  heading: { ...SPREAD_ROW, rowGap: SPACING.md },
  champion: { ...WRAPPING_ROW, columnGap: SPACING.md, maxWidth: '100%' },
  name: { maxWidth: '100%' },
  badges: { maxWidth: '100%', gap: SPACING.xs },
});
