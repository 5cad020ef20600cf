import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useGameDataSync } from '../../hooks/useGameDataSync';
import { useTrackEvent } from '../../hooks/useTrackEvent';
import { useAnalyticsEnabled } from '../../queries/useAnalyticsEnabled';
import { useGameDataStore } from '../../store/gameDataStore';
import { FONT_ASSETS } from '../../theme/typography';

/** Holds the splash screen until the fonts, the database and the stored game data have loaded. */
const StartupGate = ({ children }) => {
  useGameDataSync();
  const trackEvent = useTrackEvent();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { isSuccess: areSettingsLoaded } = useAnalyticsEnabled();
  const hasLoadedStoredData = useGameDataStore((state) => state.hasLoadedStoredData);
  const isReady = (areFontsLoaded || fontError !== null) && areSettingsLoaded && hasLoadedStoredData;

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    trackEvent('app_opened');
  }, [isReady, trackEvent]);

  return isReady ? children : null;
};

export default StartupGate;
