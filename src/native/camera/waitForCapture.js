/**
 * Awaits a native photo or image. A stopped camera never answers, so this rejects after `timeoutMs`, and disposes a
 * capture that arrives later.
 */
export const waitForCapture = (capturePromise, timeoutMs) =>
  new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      reject(new Error(`Camera capture timed out after ${timeoutMs} ms`));
      capturePromise.then((lateCapture) => lateCapture.dispose(), reject);
    }, timeoutMs);

    capturePromise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
