import { useFonts } from 'expo-font';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../src/components/common/AppText';
import { useThemeColors } from '../../src/hooks/useThemeColors';
import { RADIUS, SPACING } from '../../src/theme/layout';
import { FONT_ASSETS } from '../../src/theme/typography';
import DevPanel from './DevPanel';

const PHONE_SIZE = { width: 390, height: 844 };
const BEZEL_WIDTH = 6;
const IFRAME_STYLE = { flex: 1, border: 0 };

/** Shows the app beside the panel. In an iframe, the app's window dimensions and modals are those of a phone. */
const DesktopFrame = () => {
  const colors = useThemeColors();
  const [devTools, setDevTools] = useState(null);
  useFonts(FONT_ASSETS);

  const handleLoad = (event) => setDevTools(event.target.contentWindow.devTools);

  return (
    <View style={[styles.page, { backgroundColor: colors.surface }]}>
      <View style={[styles.column, styles.phone, { borderColor: colors.cardBorder }]}>
        <iframe title="Snappick" src={window.location.href} onLoad={handleLoad} style={IFRAME_STYLE} />
      </View>
      <View testID="dev-tools" style={[styles.column, styles.panel, { backgroundColor: colors.background }]}>
        <ScrollView contentContainerStyle={styles.panelContent}>
          <AppText variant="title" role="heading">
            Dev tools
          </AppText>
          {devTools && <DevPanel devTools={devTools} />}
        </ScrollView>
      </View>
    </View>
  );
};

export default DesktopFrame;

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 40, padding: SPACING.md },
  column: {
    width: PHONE_SIZE.width + 2 * BEZEL_WIDTH,
    height: '100%',
    maxHeight: PHONE_SIZE.height + 2 * BEZEL_WIDTH,
    overflow: 'hidden',
  },
  phone: { borderWidth: BEZEL_WIDTH, borderRadius: 34 },
  panel: { borderRadius: RADIUS.card },
  panelContent: { gap: SPACING.md, padding: SPACING.xl },
});
