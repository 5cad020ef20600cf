import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useThemeColors } from '../../hooks/useThemeColors';
import { RADIUS, SPACING } from '../../theme/layout';
import AppPressable from '../common/AppPressable';

const ShutterButton = ({ isReady, isBusy, onPress }) => {
  const colors = useThemeColors();
  return (
    <AppPressable
      aria-label="Take photo"
      aria-busy={isBusy}
      disabled={!isReady || isBusy}
      onPress={onPress}
      style={[styles.ring, { borderColor: colors.accent }]}
    >
      <View style={[styles.disc, { backgroundColor: isReady ? colors.text : colors.cardBorder }]}>
        {isBusy && <ActivityIndicator color={colors.background} />}
      </View>
    </AppPressable>
  );
};

export default ShutterButton;

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', padding: SPACING.xs, borderWidth: 3, borderRadius: RADIUS.pill },
  disc: { alignItems: 'center', justifyContent: 'center', width: 66, height: 66, borderRadius: RADIUS.pill },
});
