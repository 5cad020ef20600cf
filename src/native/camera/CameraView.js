import { useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import { normalizeRotation } from '../../domain/preview/rotation';
import { usePhotoCapture } from './usePhotoCapture';
import { useStreamCapture } from './useStreamCapture';

/**
 * Frames follow the device and the preview follows the interface, so they differ under rotation lock. VisionCamera
 * names a phone turned clockwise 'right' on iOS and 'left' on Android, which inverts the sign of `uiRotationDegrees`.
 */
const getPreviewRotation = (uiRotationDegrees) =>
  normalizeRotation(Platform.OS === 'android' ? -uiRotationDegrees : uiRotationDegrees);

const BackCamera = ({ ref, output, captureImage, isActive, onReady, onError, style }) => {
  const previewRotationRef = useRef(0);
  const pendingFrameRef = useRef(null);

  useImperativeHandle(ref, () => ({
    /** Concurrent callers share one capture. */
    captureFrame: () => {
      const previewRotationDegrees = previewRotationRef.current;
      pendingFrameRef.current ??= captureImage()
        .then((image) => ({ ...image, previewRotationDegrees }))
        .finally(() => {
          pendingFrameRef.current = null;
        });
      return pendingFrameRef.current;
    },
  }));

  const handleUIRotationChanged = (uiRotationDegrees) => {
    previewRotationRef.current = getPreviewRotation(uiRotationDegrees);
  };

  return (
    <Camera
      // A position reports a missing camera through `onError`. `useCameraDevice` cannot tell missing from loading.
      device="back"
      outputs={[output]}
      isActive={isActive}
      orientationSource="device"
      resizeMode="cover"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={onReady}
      onError={onError}
      onUIRotationChanged={handleUIRotationChanged}
      style={style}
    />
  );
};

const PhotoCamera = (props) => <BackCamera {...props} {...usePhotoCapture()} />;

const StreamCamera = (props) => <BackCamera {...props} {...useStreamCapture()} />;

/** Mount one at a time: on Android, mounting or unmounting a camera unbinds every other one. */
const CameraView = ({ mode, ...props }) =>
  mode === 'photo' ? <PhotoCamera {...props} /> : <StreamCamera {...props} />;

export default CameraView;
