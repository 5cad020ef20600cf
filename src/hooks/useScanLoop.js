import { useEffect, useEffectEvent } from 'react';

const READ_INTERVAL_MS = 500;
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

/** Reads a frame as soon as the camera is ready, then about twice a second, with one read in flight. */
export const useScanLoop = ({ cameraSession, isEnabled, onRead }) => {
  const { isReady, readFrame, markFailed } = cameraSession;
  const handleRead = useEffectEvent(onRead);

  useEffect(() => {
    if (!isReady || !isEnabled) return undefined;
    let isCancelled = false;
    let failureCount = 0;
    let timeoutId;

    const readNextFrame = async () => {
      const nextReadTimeMs = Date.now() + READ_INTERVAL_MS;
      const reading = await readFrame().catch(() => null);
      if (isCancelled) return;

      failureCount = reading ? 0 : failureCount + 1;
      if (reading) handleRead(reading);
      if (failureCount === MAX_CONSECUTIVE_FAILURE_COUNT) markFailed();
      else timeoutId = setTimeout(readNextFrame, Math.max(0, nextReadTimeMs - Date.now()));
    };

    readNextFrame();
    return () => {
      isCancelled = true;
      clearTimeout(timeoutId);
    };
  }, [isReady, isEnabled, readFrame, markFailed]);
};
