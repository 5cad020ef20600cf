import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import ConfirmSheet from './ConfirmSheet';

/** Asks before a form with changes is left. A form leaves through `popTo` after saving, which is not questioned. */
const UnsavedChangesGuard = ({ hasChanges, message }) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (action.type === 'POP_TO') navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title="Discard your changes?"
      message={message}
      confirmLabel="Discard"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
};

export default UnsavedChangesGuard;
