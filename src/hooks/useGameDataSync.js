import { useEffect } from 'react';
import { AppState } from 'react-native';
import { isUpdateCheckDue } from '../store/gameDataStore';
import { useCheckForUpdate } from './useCheckForUpdate';

/** Loads the stored data, and checks for an update on launch and on return to the foreground. Mount it once. */
export const useGameDataSync = () => {
  const checkForUpdate = useCheckForUpdate();

  useEffect(() => {
    checkForUpdate();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' && isUpdateCheckDue()) checkForUpdate();
    });
    return () => subscription.remove();
  }, [checkForUpdate]);
};
