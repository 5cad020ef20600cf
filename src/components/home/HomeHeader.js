import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '../../hooks/useThemeColors';
import { BORDER_WIDTH, RADIUS, ROW, SPACING, SPREAD_ROW } from '../../theme/layout';
import AppText from '../common/AppText';
import CornerBrackets from '../common/CornerBrackets';

const HomeHeader = ({ version }) => {
  const colors = useThemeColors();
  return (
    <View style={styles.header}>
      <View style={styles.brand}>
        <View style={[styles.logo, { backgroundColor: colors.text }]}>
          <CornerBrackets size={8} radius={2} color="background" style={styles.logoBrackets}>
            <View style={[styles.logoCard, { backgroundColor: colors.accentFill }]} />
          </CornerBrackets>
        </View>
        <View style={styles.name}>
          <AppText variant="title" role="heading">
            Snappick
          </AppText>
          <AppText variant="caption" color="textSecondary">
            Mayhem augment advisor
          </AppText>
        </View>
      </View>
      {version && (
        <View style={[styles.stamp, { borderColor: colors.accent }]}>
          <AppText variant="stamp" color="accent">
            Patch {version}
          </AppText>
        </View>
      )}
    </View>
  );
};

export default HomeHeader;

const styles = StyleSheet.create({
  header: { ...SPREAD_ROW, rowGap: SPACING.lg, marginVertical: SPACING.sm },
  brand: { ...ROW, maxWidth: '100%' },
  logo: { padding: SPACING.sm, borderRadius: RADIUS.button },
  logoBrackets: { width: 28, height: 28 },
  logoCard: { width: 10, height: 15, borderRadius: 3 },
  name: { flexShrink: 1 },
  stamp: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderRadius: SPACING.sm,
    transform: [{ rotate: '-6deg' }],
  },
});
