import { useEffect, useState } from 'react';

/** True once `isRunning` has stayed true for `durationMs`. */
export const useHasElapsed = (durationMs, isRunning) => {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!isRunning) return undefined;
    const timeoutId = setTimeout(() => setHasElapsed(true), durationMs);
    return () => {
      clearTimeout(timeoutId);
      setHasElapsed(false);
    };
  }, [durationMs, isRunning]);

  return hasElapsed;
};
