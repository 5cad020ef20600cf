import { DeleteIcon } from '../../theme/icons';
import BottomSheet from './BottomSheet';
import Button from './Button';
import IconCircle from './IconCircle';

/** Confirms a destructive action. `onClose` runs for both answers. */
const ConfirmSheet = ({ isVisible, title, message, confirmLabel, onConfirm, onClose }) => {
  const handleConfirm = () => {
    // A Modal stays on screen while it fades out, where a double tap would confirm twice.
    if (!isVisible) return;
    onClose();
    onConfirm();
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      illustration={<IconCircle icon={DeleteIcon} size={56} fill="dangerTint" color="danger" />}
      title={title}
      message={message}
      onDismiss={onClose}
    >
      <Button variant="danger" label={confirmLabel} onPress={handleConfirm} />
      <Button variant="outline" label="Cancel" onPress={onClose} />
    </BottomSheet>
  );
};

export default ConfirmSheet;
