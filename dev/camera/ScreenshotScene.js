import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useImperativeHandle, useRef } from 'react';
import { devTools } from '../devTools';

const ScreenshotScene = ({ ref, screenshot }) => {
  const wasCapturedRef = useRef(false);

  useImperativeHandle(ref, () => ({
    captureScene: () => {
      wasCapturedRef.current = true;
      return { uri: screenshot.uri };
    },
  }));

  // A screenshot serves one scan, so it is removed when the screen that captured it loses focus.
  useFocusEffect(
    useCallback(
      () => () => {
        if (wasCapturedRef.current) devTools.removeScreenshot();
      },
      [],
    ),
  );

  return <img src={screenshot.uri} alt={screenshot.fileName} />;
};

export default ScreenshotScene;
