import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useAdapters } from '../context/AdaptersContext';
import { useIsForeground } from './useIsForeground';
import { useTrackEvent } from './useTrackEvent';

/** Runs the camera while the screen is focused and the app is in the foreground. `mode` is 'photo' or 'stream'. */
export const useCameraSession = (mode) => {
  const { textRecognizer } = useAdapters();
  const trackEvent = useTrackEvent();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const cameraRef = useRef(null);
  const [status, setStatus] = useState('starting');

  const isActive = isFocused && isForeground;
  if (!isActive && status !== 'starting') setStatus('starting');

  const handleReady = useCallback(() => setStatus('ready'), []);

  const handleError = useCallback(() => {
    setStatus('failed');
    trackEvent('app_error', { source: 'camera' });
  }, [trackEvent]);

  // The image is dropped here: callers receive its text and its geometry only.
  const readFrame = useCallback(async () => {
    const frame = await cameraRef.current.captureFrame();
    const lines = await textRecognizer.recognize(frame).catch((error) => {
      trackEvent('app_error', { source: 'recognizer' });
      throw error;
    });
    const { width, height, previewRotationDegrees } = frame;
    return {
      lines,
      geometry: {
        frame: { width, height, previewRotationDegrees },
        textRotationDegrees: lines[0]?.rotationDegrees ?? 0,
      },
    };
  }, [textRecognizer, trackEvent]);

  return {
    isReady: status === 'ready',
    hasFailed: status === 'failed',
    viewProps: { ref: cameraRef, mode, isActive, onReady: handleReady, onError: handleError },
    readFrame,
    markFailed: handleError,
    restartCamera: () => setStatus('starting'),
  };
};
