import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAdapters } from '../../context/AdaptersContext';
import { projectBoxToPreview } from '../../domain/preview/projection';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useThemeColors } from '../../hooks/useThemeColors';
import { RADIUS, SPACING } from '../../theme/layout';
import AppText from '../common/AppText';
import CornerBrackets from '../common/CornerBrackets';
import ScreenHeader from '../common/ScreenHeader';
import { getGuideSize } from './guideSize';

const HIGHLIGHT_PADDING = 5;

const getHighlightLayout = ({ box, geometry }, previewSize) => {
  const { x, y, width, height } = projectBoxToPreview(box, { ...geometry, previewSize });
  return {
    left: x - HIGHLIGHT_PADDING,
    top: y - HIGHLIGHT_PADDING,
    width: width + 2 * HIGHLIGHT_PADDING,
    height: height + 2 * HIGHLIGHT_PADDING,
  };
};

const Viewfinder = ({ title, cameraViewProps, hint, highlights = [] }) => {
  const colors = useThemeColors();
  const { CameraView } = useAdapters().camera;
  const [previewSize, setPreviewSize] = useState({ width: 0, height: 0 });
  useAnnouncement(hint.text);

  return (
    <View style={styles.viewfinder} onLayout={(event) => setPreviewSize(event.nativeEvent.layout)}>
      <CameraView {...cameraViewProps} style={StyleSheet.absoluteFill} />
      <View style={styles.overlay}>
        <CornerBrackets size={28} radius={12} strokeWidth={3} style={getGuideSize(previewSize)} />
        {highlights.map((highlight, index) => (
          <Animated.View
            key={index}
            testID="card-highlight"
            entering={ZoomIn.duration(150)}
            style={[styles.highlight, { borderColor: colors.accent }, getHighlightLayout(highlight, previewSize)]}
          />
        ))}
      </View>
      <LinearGradient colors={[colors.scrim, colors.transparent]}>
        <SafeAreaView edges={['top', 'left']}>
          <ScreenHeader title={title} />
        </SafeAreaView>
      </LinearGradient>
      <View style={[styles.hint, { backgroundColor: colors.scrim }]}>
        <AppText variant="captionStrong" color={hint.color} isCentered>
          {hint.text}
        </AppText>
      </View>
    </View>
  );
};

export default Viewfinder;

const styles = StyleSheet.create({
  viewfinder: { flex: 1, justifyContent: 'space-between', overflow: 'hidden' },
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  highlight: { position: 'absolute', borderWidth: 2, borderRadius: SPACING.sm },
  hint: {
    alignSelf: 'center',
    margin: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
});
