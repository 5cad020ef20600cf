import { Pressable, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppText from '../../src/components/common/AppText';
import BottomSheet from '../../src/components/common/BottomSheet';
import Button from '../../src/components/common/Button';
import { useThemeColors } from '../../src/hooks/useThemeColors';
import { GUTTER, SPACING } from '../../src/theme/layout';
import { useDevStore } from '../devStore';
import { devTools } from '../devTools';
import DevPanel from './DevPanel';

const openSheet = () => useDevStore.setState({ isSheetOpen: true, notice: null });
const closeSheet = () => useDevStore.setState({ isSheetOpen: false });

/** The handle fits in the app's side gutter, so it covers no content. */
const DevToolsSheet = () => {
  const colors = useThemeColors();
  const { isSheetOpen, screenshot } = useDevStore();
  return (
    <SafeAreaProvider style={styles.anchor}>
      <Pressable
        testID="dev-tools"
        role="button"
        aria-label="Dev tools"
        onPress={openSheet}
        style={[styles.handle, { backgroundColor: screenshot ? colors.accentFill : colors.surface }]}
      >
        <AppText variant="tile" color={screenshot ? 'onAccentFill' : 'textSecondary'} style={styles.label}>
          {screenshot ? 'Screenshot ready' : 'Dev tools'}
        </AppText>
      </Pressable>
      <BottomSheet
        isVisible={isSheetOpen}
        title="Dev tools"
        message="Stand-ins for the phone's camera and the data host."
        onDismiss={closeSheet}
      >
        <DevPanel devTools={devTools} />
        <Button variant="plain" label="Close dev tools" onPress={closeSheet} />
      </BottomSheet>
    </SafeAreaProvider>
  );
};

export default DevToolsSheet;

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: '10%', right: 0 },
  handle: { paddingVertical: SPACING.md, borderTopLeftRadius: SPACING.sm, borderBottomLeftRadius: SPACING.sm },
  label: { writingMode: 'vertical-rl', fontSize: 10, lineHeight: GUTTER - 2, letterSpacing: 0.4 },
});
