import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getGuideSize } from '../../src/components/scan/guideSize';
import { useDatabase } from '../../src/queries/useDatabase';
import { useDevStore, useSwitch } from '../devStore';
import { countPlayedMatches } from '../samples/history.mjs';
import { SCENE_SIZE } from '../samples/sceneLayout.mjs';
import LoadingScene from './LoadingScene';
import OfferScene from './OfferScene';
import { SCENE_COLORS } from './sceneStyle';
import ScreenshotScene from './ScreenshotScene';

const SAMPLE_SCENES = { photo: LoadingScene, stream: OfferScene };

const getSceneScale = (sceneSize, viewSize) => {
  const guideSize = getGuideSize(viewSize);
  return Math.min(guideSize.width / sceneSize.width, guideSize.height / sceneSize.height);
};

/** A frame covers the whole view, in the scene's units. `sceneOrigin` is the scene's top left corner in the frame. */
const getFrameGeometry = (sceneSize, viewSize) => {
  const scale = getSceneScale(sceneSize, viewSize);
  const width = viewSize.width / scale;
  const height = viewSize.height / scale;
  const sceneOrigin = { x: (width - sceneSize.width) / 2, y: (height - sceneSize.height) / 2 };
  return { width, height, previewRotationDegrees: 0, sceneOrigin };
};

const usePlayedMatchCount = () => {
  const database = useDatabase();
  return useQuery({ queryKey: ['playedMatchCount'], queryFn: () => countPlayedMatches(database) }).data;
};

/** Fits a scene into the app's guide frame. A scene's `captureScene()` returns `{ sampleLines }` or `{ uri }`. */
const CameraView = ({ ref, mode, isActive, onReady, onError, style }) => {
  const isCameraMissing = useSwitch('isCameraMissing');
  const screenshot = useDevStore((state) => state.screenshot);
  const [viewSize, setViewSize] = useState(null);
  const sceneRef = useRef(null);
  const matchIndex = usePlayedMatchCount();
  const hasLoaded = viewSize !== null && matchIndex !== undefined;
  const Scene = screenshot ? ScreenshotScene : SAMPLE_SCENES[mode];
  const { width, height } = screenshot ?? SCENE_SIZE;
  const sceneSize = { width, height };

  const reportStatus = useEffectEvent((isMissing) => (isMissing ? onError(new Error('No camera device')) : onReady()));

  useEffect(() => {
    if (isActive && hasLoaded) reportStatus(isCameraMissing);
  }, [isActive, hasLoaded, isCameraMissing]);

  useImperativeHandle(ref, () => ({
    captureFrame: async () => ({ ...sceneRef.current.captureScene(), ...getFrameGeometry(sceneSize, viewSize) }),
  }));

  // A screen below the top of the stack is hidden, and reports an empty layout.
  const handleLayout = ({ nativeEvent: { layout } }) => layout.width > 0 && setViewSize(layout);

  return (
    <View testID="stand-in-camera" onLayout={handleLayout} style={[styles.view, style]}>
      {hasLoaded && !isCameraMissing && (
        <View style={[sceneSize, { transform: [{ scale: getSceneScale(sceneSize, viewSize) }] }]}>
          <Scene ref={sceneRef} screenshot={screenshot} matchIndex={matchIndex} />
        </View>
      )}
    </View>
  );
};

export default CameraView;

const styles = StyleSheet.create({
  view: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundImage: SCENE_COLORS.vignette },
});
