import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useAdapters } from '../context/AdaptersContext';
import { useIsForeground } from './useIsForeground';
import { useTrackEvent } from './useTrackEvent';

/** On Android, a camera that another app holds reports neither a start nor an error. */
const START_TIMEOUT_MS = 8000;

/** Runs the camera while the screen is focused and the app is in the foreground. `mode` is 'photo' or 'stream'. */
export const useCameraSession = (mode) => {
  const { camera, textRecognizer } = useAdapters();
  const trackEvent = useTrackEvent();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { status: permissionStatus, requestPermission } = camera.usePermission();
  const cameraRef = useRef(null);
  const [status, setStatus] = useState('starting');

  const isActive = isFocused && isForeground;
  // A photo from a stopped camera is a native exception on iOS, so it needs a new `onReady`. A stream read just waits.
  const needsRestart = status === 'failed' || (status === 'ready' && mode === 'photo');
  if (!isActive && needsRestart) setStatus('starting');

  const handleReady = useCallback(() => setStatus('ready'), []);

  const handleError = useCallback(() => {
    setStatus('failed');
    trackEvent('app_error', { source: 'camera' });
  }, [trackEvent]);

  const isStarting = isActive && permissionStatus === 'granted' && status === 'starting';
  useEffect(() => {
    if (!isStarting) return undefined;
    const timeoutId = setTimeout(handleError, START_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isStarting, handleError]);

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
    isReady: isActive && status === 'ready',
    hasFailed: status === 'failed',
    viewProps: { ref: cameraRef, mode, isActive, onReady: handleReady, onError: handleError },
    permissionStatus,
    requestPermission,
    openSettings: camera.openSettings,
    readFrame,
    markFailed: handleError,
    restartCamera: () => setStatus('starting'),
  };
};
