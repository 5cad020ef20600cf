import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const REFRESH_INTERVAL_MS = 30_000;

/** The epoch time in milliseconds, refreshed on an interval and on return from the background. */
export const useCurrentTime = () => {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const refreshTime = () => setNowMs(Date.now());
    const intervalId = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, []);

  return nowMs;
};
