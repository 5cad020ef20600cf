import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useThemeColors } from '../../hooks/useThemeColors';
import { RADIUS, ROW, SPACING, SPREAD_ROW } from '../../theme/layout';
import AppIcon from './AppIcon';
import AppPressable from './AppPressable';
import AppText from './AppText';

const TONE_FILLS = { accent: 'accentTint', warning: 'warningTint', danger: 'dangerTint' };

const Banner = ({ icon, tone, message, onRetry }) => {
  const colors = useThemeColors();
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { backgroundColor: colors[TONE_FILLS[tone]] }]}>
      <AppIcon icon={icon} color={tone} />
      <View style={styles.content}>
        <AppText variant="smallStrong" color={tone} style={styles.message}>
          {message}
        </AppText>
        {onRetry && (
          <AppPressable onPress={onRetry} style={styles.action}>
            <AppText variant="smallStrong" style={styles.actionLabel}>
              Retry
            </AppText>
          </AppPressable>
        )}
      </View>
    </View>
  );
};

export default Banner;

const styles = StyleSheet.create({
  banner: { ...ROW, paddingHorizontal: SPACING.md, borderRadius: RADIUS.button },
  content: { ...SPREAD_ROW, flex: 1, rowGap: 0 },
  message: { paddingVertical: SPACING.md },
  action: { alignItems: 'center', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
