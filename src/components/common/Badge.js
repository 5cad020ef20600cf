import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '../../hooks/useThemeColors';
import { RADIUS, SPACING } from '../../theme/layout';
import AppText from './AppText';

const VARIANT_COLORS = {
  neutral: { fill: 'transparent', border: 'cardBorder', content: 'text' },
  filled: { fill: 'accentFill', border: 'accentFill', content: 'onAccentFill' },
  warning: { fill: 'transparent', border: 'warning', content: 'warning' },
  positive: { fill: 'accentTint', border: 'accentTint', content: 'accent' },
  negative: { fill: 'dangerTint', border: 'dangerTint', content: 'danger' },
};

const Badge = ({ label, variant = 'neutral' }) => {
  const colors = useThemeColors();
  const { fill, border, content } = VARIANT_COLORS[variant];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
      <AppText variant="captionStrong" color={content} isCentered>
        {label}
      </AppText>
    </View>
  );
};

export default Badge;

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
