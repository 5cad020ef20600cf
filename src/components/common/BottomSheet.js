import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { useThemeColors } from '../../hooks/useThemeColors';
import { GUTTER, MIN_TAP_SIZE, RADIUS, SPACING } from '../../theme/layout';
import AppText from './AppText';

/** The second tap of a double tap lands on the backdrop, and must not dismiss the sheet that the first one opened. */
const DOUBLE_TAP_WINDOW_MS = 400;

const BottomSheet = ({ isVisible, illustration, title, message, onDismiss, children }) => {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const isBackdropEnabled = useHasElapsed(DOUBLE_TAP_WINDOW_MS, isVisible);
  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <View style={[styles.overlay, { backgroundColor: colors.scrim, paddingTop: insets.top }]}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          disabled={!isBackdropEnabled}
          onPress={onDismiss}
          style={styles.backdrop}
        />
        <Animated.View entering={FadeInDown.duration(200)} style={[styles.sheet, { backgroundColor: colors.sheet }]}>
          <ScrollView
            bounces={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}
          >
            <View style={styles.summary}>
              {illustration}
              <AppText variant="title" role="heading" isCentered style={styles.title}>
                {title}
              </AppText>
              <AppText variant="small" color="textSecondary" isCentered>
                {message}
              </AppText>
            </View>
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    </Modal>
  );
};

export default BottomSheet;

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  backdrop: { flexGrow: 1, minHeight: MIN_TAP_SIZE },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  content: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.xl },
  summary: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.md },
  title: { marginTop: SPACING.xs },
});
