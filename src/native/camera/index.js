import { Linking } from 'react-native';
import CameraView from './CameraView';
import { usePermission } from './usePermission';

export const camera = { CameraView, usePermission, openSettings: () => Linking.openSettings() };
