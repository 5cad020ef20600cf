import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ColorSchemeContext } from '../../context/ColorSchemeContext';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { THEME_COLORS } from '../../theme/colors';
import { LockIcon } from '../../theme/icons';
import { GUTTER, ROW, SPACING, SPREAD_ROW } from '../../theme/layout';
import AppIcon from '../common/AppIcon';
import AppText from '../common/AppText';
import Button from '../common/Button';
import CameraGate from './CameraGate';
import Viewfinder from './Viewfinder';

/** The frame of both scan screens: the viewfinder, and a panel with `status`, the children and manual entry. */
const ScanLayout = ({ title, cameraSession, hint, highlights, status, onChooseManually, children }) => {
  const isLandscape = useIsLandscape();
  return (
    <CameraGate title={title} cameraSession={cameraSession} onChooseManually={onChooseManually}>
      <ColorSchemeContext value="dark">
        <StatusBar style="light" />
        <View style={[styles.screen, isLandscape && styles.landscapeScreen]}>
          <Viewfinder title={title} cameraViewProps={cameraSession.viewProps} hint={hint} highlights={highlights} />
          <SafeAreaView
            edges={isLandscape ? ['top', 'right', 'bottom'] : ['bottom']}
            style={isLandscape ? styles.sidePanel : styles.bottomPanel}
          >
            <ScrollView bounces={false} contentContainerStyle={styles.panelContent}>
              <View style={SPREAD_ROW}>
                <AppText variant="heading">{status}</AppText>
                <View style={styles.privacyNote}>
                  <AppIcon icon={LockIcon} size={14} color="textSecondary" />
                  <AppText variant="footnote" color="textSecondary">
                    Nothing is saved or sent
                  </AppText>
                </View>
              </View>
              {children}
              <Button variant="outline" label="Choose by hand" onPress={onChooseManually} />
            </ScrollView>
          </SafeAreaView>
        </View>
      </ColorSchemeContext>
    </CameraGate>
  );
};

export default ScanLayout;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: THEME_COLORS.dark.background },
  landscapeScreen: { flexDirection: 'row' },
  bottomPanel: { maxHeight: '50%' },
  sidePanel: { width: '42%' },
  panelContent: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.md,
    padding: GUTTER,
    paddingBottom: SPACING.md,
  },
  privacyNote: { ...ROW, gap: SPACING.xs, maxWidth: '100%' },
});
