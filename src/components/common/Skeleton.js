import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '../../hooks/useThemeColors';
import { RADIUS, ROW, SPACING } from '../../theme/layout';

const ROW_COUNT = 5;

/** The loading state of Home, History and the match screens, which all have a card above a list. */
const Skeleton = () => {
  const fillStyle = { backgroundColor: useThemeColors().surface };
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.container}>
      <View style={[styles.card, fillStyle]} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={ROW}>
          <View style={[styles.artwork, fillStyle]} />
          <View style={styles.lines}>
            <View style={[styles.titleLine, fillStyle]} />
            <View style={[styles.subtitleLine, fillStyle]} />
          </View>
        </View>
      ))}
    </View>
  );
};

export default Skeleton;

const styles = StyleSheet.create({
  container: { gap: SPACING.xl },
  card: { height: 200, borderRadius: RADIUS.card },
  artwork: { width: 46, height: 46, borderRadius: RADIUS.button },
  lines: { flex: 1, gap: SPACING.sm },
  titleLine: { width: '45%', height: 14, borderRadius: RADIUS.pill },
  subtitleLine: { width: '75%', height: 10, borderRadius: RADIUS.pill },
});
