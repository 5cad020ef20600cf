import { useState } from 'react';
import { useCameraPermission } from 'react-native-vision-camera';

const getStatus = ({ hasPermission, canRequestPermission }, wasRequestDenied) => {
  if (hasPermission) return 'granted';
  return canRequestPermission && !wasRequestDenied ? 'undetermined' : 'denied';
};

/** VisionCamera reads the permission again whenever the app returns to the foreground. */
export const usePermission = () => {
  const permission = useCameraPermission();
  // Android still reports 'not-determined' after a first denial, because it allows a second request.
  const [wasRequestDenied, setWasRequestDenied] = useState(false);

  const requestPermission = async () => {
    const isGranted = await permission.requestPermission();
    setWasRequestDenied(!isGranted);
  };

  return { status: getStatus(permission, wasRequestDenied), requestPermission };
};
