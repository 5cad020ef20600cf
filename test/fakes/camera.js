import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { create } from 'zustand';

export const FRAME_BASE64 = 'ZnJhbWUtcGl4ZWxz';

const FRAME = { uri: `data:image/jpeg;base64,${FRAME_BASE64}`, width: 1920, height: 1080, previewRotationDegrees: 0 };

/**
 * The camera adapter and its controls. `startResult` is what the view reports when it is activated: 'ready', 'error'
 * or 'none'. `isRunning` is true while an active view is mounted.
 */
export const createFakeCamera = () => {
  const usePermissionStore = create(() => ({ status: 'granted' }));
  const setRunning = (isRunning) => Object.assign(camera, { isRunning });

  const CameraView = ({ ref, mode, isActive, onReady, onError }) => {
    useImperativeHandle(ref, () => ({ captureFrame: () => camera.captureFrame(mode) }));

    const reportStart = useEffectEvent(() => {
      if (camera.startResult === 'ready') onReady();
      if (camera.startResult === 'error') onError(new Error('No camera device'));
    });

    useEffect(() => {
      if (!isActive) return undefined;
      setRunning(true);
      reportStart();
      return () => setRunning(false);
    }, [isActive]);

    return null;
  };

  const camera = {
    CameraView,
    usePermission: () => ({ ...usePermissionStore(), requestPermission: camera.requestPermission }),
    openSettings: jest.fn(),
    requestPermission: jest.fn(),
    captureFrame: jest.fn(async () => FRAME),
    setPermission: (status) => usePermissionStore.setState({ status }),
    startResult: 'ready',
    isRunning: false,
  };
  return camera;
};
