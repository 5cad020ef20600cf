import CameraView from '../camera/CameraView';
import { setSwitch, showNotice, useSwitch } from '../devStore';

const SETTINGS_NOTICE = { tone: 'accent', message: 'A phone opens its settings here. Set the permission to Granted.' };

const requestPermission = async () => setSwitch('cameraPermission', 'granted');

const usePermission = () => ({ status: useSwitch('cameraPermission'), requestPermission });

export const camera = {
  CameraView,
  usePermission,
  openSettings: () => showNotice(SETTINGS_NOTICE),
};
