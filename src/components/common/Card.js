import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '../../hooks/useThemeColors';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/layout';

const Card = ({ isHighlighted, borderColor = isHighlighted ? 'accent' : 'cardBorder', style, children }) => {
  const colors = useThemeColors();
  return (
    <View style={[styles.card, { borderColor: colors[borderColor] }, style]}>
      {isHighlighted && (
        <LinearGradient
          colors={colors.accentGradient}
          start={[0.2, 0]}
          end={[0.6, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
};

export default Card;

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
