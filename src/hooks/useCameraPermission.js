import { useAdapters } from '../context/AdaptersContext';

export const useCameraPermission = () => {
  const { camera } = useAdapters();
  return { ...camera.usePermission(), openSettings: camera.openSettings };
};
