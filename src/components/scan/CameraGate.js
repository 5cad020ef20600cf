import { CameraIcon, CameraOffIcon } from '../../theme/icons';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import SplitRow from '../common/SplitRow';

const NOTICES = {
  undetermined: {
    icon: CameraIcon,
    title: 'Scan with your camera',
    message: 'Camera frames are read on this phone and are never stored or sent.',
    actionLabel: 'Continue',
  },
  denied: {
    icon: CameraOffIcon,
    title: 'Camera access is off',
    message: 'Turn it on in Settings to scan. Frames are read on this phone and never stored.',
    actionLabel: 'Open Settings',
  },
  failed: {
    icon: CameraOffIcon,
    title: "Can't use the camera",
    message: 'Another app may be using it. You can play the whole match by hand too.',
    actionLabel: 'Try again',
  },
};

/** Renders its children when the camera is allowed and working, and otherwise the way forward. */
const CameraGate = ({ title, cameraSession, onChooseManually, children }) => {
  const { permissionStatus, hasFailed, requestPermission, openSettings, restartCamera } = cameraSession;
  if (permissionStatus === 'granted' && !hasFailed) return children;

  const noticeKey = permissionStatus === 'granted' ? 'failed' : permissionStatus;
  const { actionLabel, ...notice } = NOTICES[noticeKey];
  const actions = { undetermined: requestPermission, denied: openSettings, failed: restartCamera };
  const footer = (
    <SplitRow>
      <Button variant="outline" label="Choose by hand" onPress={onChooseManually} />
      <Button label={actionLabel} onPress={() => actions[noticeKey]()} />
    </SplitRow>
  );

  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer}>
      <EmptyState {...notice} />
    </Screen>
  );
};

export default CameraGate;
