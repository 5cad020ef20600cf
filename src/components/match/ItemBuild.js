import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '../../hooks/useThemeColors';
import { CoinsIcon } from '../../theme/icons';
import { SPACING } from '../../theme/layout';
import AppText from '../common/AppText';
import CornerBrackets from '../common/CornerBrackets';
import EmptyState from '../common/EmptyState';
import ItemRow from './ItemRow';

const StageMarker = ({ level }) => (
  <CornerBrackets size={8} radius={1} strokeWidth={1} color="textSecondary" style={styles.marker}>
    {level === 0 ? (
      <AppText variant="tile">Start</AppText>
    ) : (
      <>
        <AppText variant="tile" color="textSecondary">
          Level
        </AppText>
        <AppText variant="heading">{level}</AppText>
      </>
    )}
  </CornerBrackets>
);

const ItemBuild = ({ stages }) => {
  const colors = useThemeColors();
  if (stages.length === 0) {
    return (
      <EmptyState icon={CoinsIcon} title="No build yet" message="This patch has no item data for your champion." />
    );
  }
  return (
    <View style={styles.build}>
      {stages.map((stage) => (
        <View key={stage.level} style={styles.stage}>
          <View style={styles.timeline}>
            <StageMarker level={stage.level} />
            {stage !== stages.at(-1) && <View style={[styles.connector, { backgroundColor: colors.cardBorder }]} />}
          </View>
          <View style={styles.items}>
            {stage.items.map((buildItem, index) => (
              <ItemRow key={index} buildItem={buildItem} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
};

export default ItemBuild;

const styles = StyleSheet.create({
  build: { marginTop: SPACING.xs },
  stage: { flexDirection: 'row', gap: SPACING.md },
  timeline: { alignItems: 'center' },
  marker: { minWidth: 46, minHeight: 46, padding: SPACING.xs },
  connector: { flex: 1, width: 1, marginVertical: SPACING.xs },
  items: { flex: 1, gap: SPACING.sm, paddingBottom: SPACING.xl },
});
